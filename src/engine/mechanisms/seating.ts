import { wakesTonight } from '../game/night';
import { who } from '../game/phrases';
import type { Bar, Choice, Turn } from '../game/powers';
import { LEFT, livingAround, neighbors, RIGHT, seatAt } from '../game/seats';
import { counted } from '../wording';
import { tell, tellYesOrNo } from './learn';

export const onlyNeighbors: Bar = ({ table, self }, seat) =>
  neighbors(table, self).includes(seat) ? null : `${who(seat)} does not sit beside ${who(self)}.`;

/** The choice between the player's own left and right. */
export function eitherWay(act: (turn: Turn, direction: number) => void): Choice[] {
  return [
    { id: 'left', label: 'Their left', icon: 'rotate-right', act: (turn) => act(turn, LEFT) },
    { id: 'right', label: 'Their right', icon: 'rotate-left', act: (turn) => act(turn, RIGHT) },
  ];
}

/** The circle, cut opposite the player. Someone exactly opposite is on the left. */
export function halves({ table, self }: Turn): { left: number[]; right: number[] } {
  const others = livingAround(table, self, LEFT);
  const cut = Math.ceil(others.length / 2);
  return { left: others.slice(0, cut), right: others.slice(cut) };
}

export function tellWolvesByHalf(turn: Turn): void {
  const { left, right } = halves(turn);
  const wolves = (seats: number[]): number => seats.filter((seat) => seatAt(turn.table, seat).wolf).length;
  const value = `${wolves(left)} left, ${wolves(right)} right`;
  const edge = who(left.at(-1) ?? turn.self);
  const meaning = `${counted(wolves(left), 'wolf', 'wolves')} on their left, as far as ${edge}, and ${wolves(right)} on their right.`;
  tell(turn, { value, icon: 'hand-front-right', gesture: `Fingers: ${value}`, meaning });
}

export function tellIfNeighborWoke(turn: Turn): void {
  const woke = neighbors(turn.table, turn.self).some((seat) => wakesTonight(turn.table, seat));
  tellYesOrNo(turn, woke, `${woke ? 'A' : 'Neither'} neighbor woke tonight.`);
}
