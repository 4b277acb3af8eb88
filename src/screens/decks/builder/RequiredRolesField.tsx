import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, LinkRow, Notice, Pill, Sheet } from '../../../components/kit';
import { RolePicker } from '../../../components/roles';
import { countCards, signed, type Collection } from '../../../engine/deck';
import { useBuilder } from '../../../stores/builder';
import { space } from '../../../theme';
import { cardList } from './cardList';

interface Props {
  roleIds: readonly string[];
  collection: Collection;
  error: string | null;
  warning: string | null;
}

export function RequiredRolesField({ roleIds, collection, error, warning }: Props): ReactElement {
  const change = useBuilder((builder) => builder.change);
  const pin = useBuilder((builder) => builder.pin);
  const playerCount = useBuilder((builder) => builder.draft.playerCount);
  const [picking, setPicking] = useState(false);
  const cards = countCards(roleIds, collection.index);
  const close = (): void => setPicking(false);
  return (
    <View style={(error ?? warning) !== null && styles.withNotice}>
      <LinkRow
        label="Required roles"
        hint={cardList(cards)}
        value={cards.length === 0 ? 'None' : undefined}
        onPress={() => setPicking(true)}
      />
      {!picking && <Notice text={error ?? warning} tone={error ? 'error' : 'warning'} />}
      <Sheet
        fill
        open={picking}
        title="Required roles"
        subtitle={`${roleIds.length} chosen for ${playerCount} players`}
        onClose={close}
        actions={cards.length > 0 && <Pill label="Clear" onPress={() => change({ requiredRoleIds: [] })} />}
        footer={
          <>
            <Notice text={error} />
            <Button label="Done" onPress={close} />
          </>
        }
      >
        <RolePicker
          roles={collection.offered}
          counts={Object.fromEntries(cards.map(({ role, count }) => [role.id, count]))}
          onCount={(role, count) => pin(role.id, count)}
          detailOf={(role) => signed(role.weight)}
        />
      </Sheet>
    </View>
  );
}

const styles = StyleSheet.create({ withNotice: { paddingBottom: space.md } });
