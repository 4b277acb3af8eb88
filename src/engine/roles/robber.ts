import { addMark, spent } from '../game/marking';
import type { Turn } from '../game/powers';
import { each } from '../mechanisms/attack';
import { firstNight, role } from '../mechanisms/calls';
import { become, cardAt } from '../mechanisms/convert';
import { tellNewRole, tellRole } from '../mechanisms/learn';

const USE = 'theft';

function rob(turn: Turn, victim: number): void {
  const own = cardAt(turn.table, turn.self);
  become(turn, cardAt(turn.table, victim));
  become(turn, own, victim);
  addMark({ ...turn, self: victim }, spent, victim, { value: USE });
  tellRole(turn, turn.self);
  tellNewRole(turn, victim);
}

export const robber = role(
  'robber',
  firstNight({
    say: 'Point to the player whose card you will steal. I will tap their shoulder.',
    hint: 'Tap their pick, then swap the two cards.',
    choice: { id: 'rob', label: 'Rob', once: USE, targets: {}, act: each(rob) },
  }),
);
