import type { ReactElement } from 'react';
import { Button, CheckMark, Sheet } from '../../components/kit';
import { RoleLine } from '../../components/roles';
import { countCards } from '../../engine/deck';
import { t } from '../../services/words';
import { useSeating, useSetUpCollection } from '../../stores/seating';
import { SheetList } from './SheetList';
import { SpareCardNote } from './SpareCardNote';

/** The cards to take from the box before the deal. */
export function PullListSheet({ onClose }: { onClose: () => void }): ReactElement | null {
  const roleIds = useSeating((store) => store.seating?.roleIds);
  const pulled = useSeating((store) => store.seating?.pulled);
  const { index } = useSetUpCollection();
  if (!roleIds || !pulled) return null;

  const found = roleIds.filter((id) => pulled.includes(id)).length;
  return (
    <Sheet
      fill
      title={t('seating.pullList')}
      subtitle={t('seating.pulled', { found, count: roleIds.length })}
      onClose={onClose}
      footer={
        <Button
          label={t('common.done')}
          tone={found === roleIds.length ? 'done' : 'quiet'}
          onPress={onClose}
        />
      }
    >
      <SheetList
        items={countCards(roleIds, index)}
        keyOf={({ role }) => role.id}
        renderRow={({ role, count }) => (
          <RoleLine
            role={role}
            count={count}
            checked={pulled.includes(role.id)}
            onPress={() => useSeating.getState().togglePulled(role.id)}
          >
            <CheckMark checked={pulled.includes(role.id)} />
          </RoleLine>
        )}
      />
      <SpareCardNote />
    </Sheet>
  );
}
