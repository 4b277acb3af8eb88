import { WEREWOLF_ID } from '../../data/catalog';
import type { Attack } from '../game/facts';
import { amountOf, signalSeat } from '../game/listeners';
import { addMark } from '../game/marking';
import { who } from '../game/phrases';
import type { Bar, Call, Power, Table, Turn } from '../game/powers';
import { neighbors, ownSeat } from '../game/seats';
import { now } from '../game/time';
import { undecided } from '../marks/pack';
import { attack, each } from './attack';

/** The pack's free picks come first; one beyond them must sit beside the first victim. */
const sideVictimBar: Bar = ({ table }, seat, picked) => {
  const [first, ...rest] = picked;
  if (first === undefined || picked.length < amountOf(table, 'packVictims', 1)) return null;
  const beside = [...rest, seat].some((victim) => neighbors(table, first).includes(victim));
  return beside ? null : `The extra victim must sit beside ${who(first)}.`;
};

const PACK_CALL: Call = {
  sharedAs: WEREWOLF_ID,
  title: 'Werewolves',
  together: true,
  say: 'Point to tonight’s victim.',
  sayInTruce: 'Look around, and know your pack.',
  hint: 'Tap the victim once all agree.',
  choices: [
    {
      id: 'kill',
      label: 'Attack',
      lethal: true,
      targets: {
        self: true,
        count: ({ table }) => amountOf(table, 'packVictims', 1) + amountOf(table, 'sideVictims', 0),
        bar: sideVictimBar,
      },
      act: each((turn, seat) => {
        attack(turn, seat, `The werewolves attacked ${who(seat)}.`, 'pack');
        signalSeat(turn.table, 'hunted', seat);
      }),
    },
  ],
  pass: (turn) => addMark(turn, undecided, turn.self, { until: now(turn.table) }),
};

export const hunts: Power = { call: PACK_CALL, innate: true };

export function huntsWhen(wakes: (turn: Turn) => boolean): Power {
  return { ...hunts, wakes };
}

export const huntsOnceTurned = huntsWhen((turn) => ownSeat(turn).wolf);

export function packAttacks(table: Table): Attack[] {
  return table.state.attacks.filter(({ kind }) => kind === 'pack');
}

export function withoutPackVictim({ table }: Turn): string | null {
  return packAttacks(table).length === 0 ? 'The pack has no victim tonight.' : null;
}

export function packAttackBeside(table: Table, seat: number): Attack | undefined {
  return packAttacks(table).find(({ target }) => neighbors(table, target).includes(seat));
}

export const besidePackVictim: Bar = ({ table }, seat) =>
  packAttackBeside(table, seat) ? null : `${who(seat)} does not sit beside the pack’s victim.`;
