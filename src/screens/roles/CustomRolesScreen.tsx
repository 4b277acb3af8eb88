import type { ReactElement } from 'react';
import { Button, EmptyState, IconButton, RowsCard, Screen } from '../../components/kit';
import { RoleRow } from '../../components/roles';
import { signed } from '../../engine/deck';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { t } from '../../services/words';
import { useCustomRoles } from '../../stores/customRoles';

export function CustomRolesScreen(): ReactElement {
  const navigation = useAppNavigation();
  const roles = useCustomRoles((store) => store.roles);
  return (
    <Screen
      title={t('roleScreens.customRoles')}
      back
      footer={<Button label={t('roleScreens.newRole')} onPress={() => navigation.navigate('CustomRole')} />}
    >
      {roles.length === 0 ? (
        <EmptyState
          icon="feather"
          title={t('roleScreens.noCustomRoles')}
          message={t('roleScreens.noCustomRolesHint')}
        />
      ) : (
        <RowsCard>
          {roles.map((role) => (
            <RoleRow key={role.id} role={role} detail={signed(role.weight)} showDescription>
              <IconButton
                bare
                icon="pencil"
                label={t('roleScreens.edit', { role })}
                onPress={() => navigation.navigate('CustomRole', { roleId: role.id })}
              />
            </RoleRow>
          ))}
        </RowsCard>
      )}
    </Screen>
  );
}
