import { useMemo, type ReactElement } from 'react';
import { Sheet } from '../../../components/kit';
import { RolePicker } from '../../../components/roles';
import { offeredRoles } from '../../../engine/catalog';
import { countCards } from '../../../engine/deck';
import { inNameOrder, t } from '../../../services/words';
import { closeSheet, openSheet } from '../../../stores/board';
import { useSettings } from '../../../stores/settings';
import type { PlayerProps } from './types';

export function ChangeRoleSheet({ game: { setup, roles }, tile }: PlayerProps): ReactElement {
  const ownedSetIds = useSettings((settings) => settings.ownedSetIds);
  const deckFirst = useMemo(
    () => [
      ...countCards(setup.roleIds, roles).map(({ role }) => role),
      ...inNameOrder(offeredRoles(ownedSetIds, setup.customRoles)).filter(
        ({ id }) => !setup.roleIds.includes(id),
      ),
    ],
    [setup, roles, ownedSetIds],
  );
  return (
    <Sheet
      fill
      title={t('board.changeRole')}
      subtitle={t('board.whichCard', { name: tile.name })}
      onClose={closeSheet}
    >
      <RolePicker
        roles={deckFirst}
        selectedId={(tile.dealtRole ?? tile.role)?.id}
        detailOf={({ id }) => (setup.roleIds.includes(id) ? t('board.inDeck') : undefined)}
        onPick={({ id }) =>
          openSheet({ kind: 'correction', correction: { type: 'changeRole', player: tile.id, roleId: id } })
        }
      />
    </Sheet>
  );
}
