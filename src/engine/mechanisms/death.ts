import { WEREWOLF_ID } from '../../data/catalog';
import type { Team } from '../../data/types';
import { ask, attack, isWolfAttack } from '../game/attacks';
import { named, type GameSnapshot, type RoleContext } from '../game/context';
import type { Death } from '../game/facts';
import { addMark } from '../game/marking';
import { holderOf, neighbors, playerOf } from '../game/players';
import type { Bar, Call, Choice, MarkRule, Moment, Power, Question } from '../game/powers';
import { offerOf } from '../game/prompts/offers';
import { nextNight } from '../game/time';
import { sickened } from '../marks/pack';
import {
  aloud,
  privately,
  type KeyWith,
  type LogKey,
  type Message,
  type PlainKey,
  type Speech,
} from '../messages/message';
import { strike } from './attack';
import { everyNight } from './calls';
import { explain } from './remarks';

/** A sentence that begins "Ann, the Ghost,". */
type OwnDeedKey = KeyWith<'actor' | 'role', LogKey>;

/** Going home is not dying: it sets nothing of the leaver's own off. */
export function onOwnDeath(effect: (actor: RoleContext, death: Death) => void): Power {
  return {
    posthumous: true,
    death(actor, dead) {
      const { life, death } = holderOf(actor);
      if (dead === actor.self && life === 'dead' && death) effect(actor, death);
    },
  };
}

/** A death that changes the game for a while, or for good. */
export function leavesBehind(
  mark: MarkRule,
  text: OwnDeedKey,
  until?: (game: GameSnapshot) => number,
): Power {
  return onOwnDeath((actor) => {
    addMark(actor, mark, actor.self, { until: until?.(actor.game) });
    explain(actor, privately(text, named(actor)));
  });
}

interface LastWords extends Partial<Pick<Question, 'hint' | 'guide'>> {
  /** What the holder has to be told in order to choose. */
  detail?(actor: RoleContext): Speech;
}

/** A choice made in the open, on dying. */
export function lastAct(
  address: KeyWith<'actor'>,
  choices: Choice[],
  { hint = 'lastAct.hint', guide = 'lastAct.guide', detail }: LastWords = {},
): Power {
  function say(actor: RoleContext): Speech {
    if (choices.every((choice) => offerOf(actor, choice).barred))
      return aloud('lastAct.nobody', { actor: actor.self });
    const words = aloud(address, { actor: actor.self });
    return detail ? aloud('grammar.paragraph', { parts: [words, detail(actor)] }) : words;
  }
  return {
    ...onOwnDeath((actor) => ask(actor, actor.self)),
    question: { say, address, hint, guide, choices, passLabel: 'button.noChoice' },
  };
}

export const explodes = onOwnDeath((actor) => {
  for (const target of neighbors(actor.game, actor.self)) strike(actor, target, 'log.blewUp');
});

export const sickensWolves = onOwnDeath((actor, death) => {
  if (!isWolfAttack(death)) return;
  addMark(actor, sickened, actor.self, {
    until: nextNight(actor.game),
    value: death.kind === 'pack' ? WEREWOLF_ID : death.cause.roleId,
  });
  explain(actor, privately('log.sickened', named(actor)));
});

/** The team that stands against the one responsible for a death. */
export function opposedTo(blame: Team | null): Team | null {
  if (blame === 'village') return 'werewolf';
  return blame === 'werewolf' ? 'village' : null;
}

export const onlyCulprits: Bar = (actor, player) => {
  const blame = holderOf(actor).death?.blame ?? null;
  return opposedTo(blame) && playerOf(actor.game, player).team === blame
    ? null
    : privately('barred.blameless', { player });
};

/** A nightly call that is answered only from the grave, once a team is to blame. */
export function haunts(say: PlainKey, choice: Choice, shown: Pick<Call, 'signs' | 'show'> = {}): Power {
  const idle = (actor: RoleContext): Message | null => {
    const { life, team } = holderOf(actor);
    if (life === 'alive') return privately('idle.stillAlive');
    return team === 'neutral' ? privately('idle.atRest') : null;
  };
  const wakes = (actor: RoleContext): boolean => holderOf(actor).life !== 'left';
  return {
    ...everyNight({ say, hint: 'hint.pick', idle, choice, ...shown }),
    wakes,
    posthumous: true,
    innate: true,
  };
}

/** A death that nothing stops and nobody is blamed for. */
export function succumb(actor: RoleContext, deed: OwnDeedKey): void {
  attack(actor, actor.self, privately(deed, named(actor)), { kind: 'fate', blame: null });
}

export function diesOnSchedule(
  moment: Moment,
  deed: OwnDeedKey,
  due: (actor: RoleContext) => boolean,
): Power {
  const die = (actor: RoleContext): void => {
    if (due(actor)) succumb(actor, deed);
  };
  return { innate: true, [moment]: die };
}
