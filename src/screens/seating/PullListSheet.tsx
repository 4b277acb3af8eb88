import type { ReactElement } from 'react';
import { Button, CheckMark, Sheet } from '../../components/kit';
import { RoleLine } from '../../components/roles';
import { countCards } from '../../engine/deck';
import { useRoleIndex } from '../../stores/customRoles';
import { useSeating } from '../../stores/seating';
import { SheetList } from './SheetList';
import { SpareCardNote } from './SpareCardNote';

function tick(roleId: string): void {
  useSeating.getState().change(({ pulled, ...seating }) => ({
    ...seating,
    pulled: pulled.includes(roleId) ? pulled.filter((id) => id !== roleId) : [...pulled, roleId],
  }));
}

/** The cards to take from the box before the deal. */
export function PullListSheet({ onClose }: { onClose: () => void }): ReactElement | null {
  const seating = useSeating((store) => store.seating);
  const index = useRoleIndex();
  if (!seating) return null;

  const { roleIds, pulled, seed } = seating;
  const found = roleIds.filter((id) => pulled.includes(id)).length;
  return (
    <Sheet
      fill
      title="Pull list"
      subtitle={`${found} of ${roleIds.length} cards taken from the box`}
      onClose={onClose}
      footer={<Button label="Done" tone={found === roleIds.length ? 'done' : 'quiet'} onPress={onClose} />}
    >
      <SheetList
        items={countCards(roleIds, index)}
        keyOf={({ role }) => role.id}
        renderRow={({ role, count }) => (
          <RoleLine
            role={role}
            count={count}
            checked={pulled.includes(role.id)}
            onPress={() => tick(role.id)}
          >
            <CheckMark checked={pulled.includes(role.id)} />
          </RoleLine>
        )}
      />
      <SpareCardNote roleIds={roleIds} seed={seed} />
    </Sheet>
  );
}
