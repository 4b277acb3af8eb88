import { WEREWOLF_ID } from '../../data/catalog';
import { attack } from '../game/attacks';
import type { GameContext, GameSnapshot, RoleContext } from '../game/context';
import type { Attack } from '../game/facts';
import { amountOf, runPlayerMoment } from '../game/listeners';
import { addMark } from '../game/marking';
import { paceBonus } from '../game/pace';
import { holderOf, neighbors } from '../game/players';
import type { Bar, Call, Power } from '../game/powers';
import type { PlayerId } from '../game/record';
import { now } from '../game/time';
import { undecided } from '../marks/pack';
import { aloud, privately, type Message, type PlainKey } from '../messages/message';
import { each } from './attack';

function freePicks(game: GameContext): number {
  return amountOf(game, 'packVictims', 1) + paceBonus(game);
}

/** The pack's free picks come first; one beyond them must sit beside the first victim. */
const sideVictimBar: Bar = ({ game }, player, picked) => {
  const [first, ...rest] = picked;
  if (first === undefined || picked.length < freePicks(game)) return null;
  const beside = [...rest, player].some((victim) => neighbors(game, first).includes(victim));
  return beside ? null : privately('barred.sideVictim', { target: first });
};

const PACK_CALL: Call = {
  name: 'pack',
  sharedAs: WEREWOLF_ID,
  together: true,
  say: aloud('werewolf.call'),
  signs: ['signs.agree'],
  sayInTruce: 'call.knowPack',
  hint: 'hint.agree',
  choices: [
    {
      id: 'kill',
      label: 'choice.attack',
      lethal: true,
      targets: {
        self: true,
        count: ({ game }) => freePicks(game) + amountOf(game, 'sideVictims', 0),
        bar: sideVictimBar,
      },
      act: each((actor, target) => {
        attack(actor, target, privately('log.werewolf.attacked', { target }), { kind: 'pack' });
        runPlayerMoment(actor.game, 'hunted', target);
      }),
    },
  ],
  pass: (actor) => addMark(actor, undecided, actor.self, { until: now(actor.game) }),
};

export const hunts: Power = { call: PACK_CALL, innate: true };

/** A sign that the pack needs only with this role in the deck. */
export function teachesPack(sign: PlainKey): Power {
  return { innate: true, teaches: { roleId: WEREWOLF_ID, sign } };
}

export function huntsWhen(wakes: (actor: RoleContext) => boolean): Power {
  return { ...hunts, wakes };
}

export const huntsOnceTurned = huntsWhen((actor) => holderOf(actor).wolf);

export function packAttacks(game: GameSnapshot): Attack[] {
  return game.state.attacks.filter(({ kind }) => kind === 'pack');
}

export function withoutPackVictim({ game }: RoleContext): Message | null {
  return packAttacks(game).length === 0 ? privately('idle.noVictim') : null;
}

export function packAttackBeside(game: GameSnapshot, player: PlayerId): Attack | undefined {
  return packAttacks(game).find(({ target }) => neighbors(game, target).includes(player));
}

export const besidePackVictim: Bar = ({ game }, player) =>
  packAttackBeside(game, player) ? null : privately('barred.notBesideVictim', { player });
