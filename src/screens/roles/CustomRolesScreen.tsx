import type { ReactElement } from 'react';
import { Button, EmptyState, IconButton, RowsCard, Screen } from '../../components/kit';
import { RoleRow } from '../../components/roles';
import { signed } from '../../engine/deck';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useCustomRoles } from '../../stores/customRoles';

export function CustomRolesScreen(): ReactElement {
  const navigation = useAppNavigation();
  const roles = useCustomRoles((store) => store.roles);
  return (
    <Screen
      title="Custom roles"
      back
      footer={<Button label="New role" onPress={() => navigation.navigate('CustomRole')} />}
    >
      {roles.length === 0 ? (
        <EmptyState
          icon="feather"
          title="No custom roles yet"
          message="Invent a role, give it a spare card, and play it like any other."
        />
      ) : (
        <RowsCard>
          {roles.map((role) => (
            <RoleRow key={role.id} role={role} detail={signed(role.weight)} showDescription>
              <IconButton
                bare
                icon="pencil"
                label={`Edit ${role.name}`}
                onPress={() => navigation.navigate('CustomRole', { roleId: role.id })}
              />
            </RoleRow>
          ))}
        </RowsCard>
      )}
    </Screen>
  );
}
