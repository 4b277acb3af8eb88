import { privately, type LogMessage, type Message } from '../../messages/message';
import { causeOf, roleContext, type GameContext, type RoleContext } from '../context';
import { thwartsOf } from '../listeners';
import { holdersOf, isStepOf, tonightsCalls, wakersOf, wasCalled, type RoleCall } from '../night';
import type { Call } from '../powers';
import type { PlayerId } from '../record';
import { callScript, onlyMeets, pauseAdvice, type CallScene } from './callScript';
import { decoyOf, offerOf } from './offers';
import type { Answer, Offer, Prompt } from './prompt';
import { wakingPrompt } from './rollCall';
import { choicesInPlay } from './teaching';

/** What one holder can do at a call tonight. */
interface Standing {
  actor: RoleContext;
  offers: Offer[];
  /** Why no choice is taken. */
  idle: Message | null;
  /** Why the choice that is taken comes to nothing. */
  futile: LogMessage | null;
}

function standingOf(game: GameContext, { call, role }: RoleCall, self: PlayerId): Standing {
  const actor = roleContext(game, self, role);
  const offers = choicesInPlay(game, call).map((choice) => offerOf(actor, choice));
  const thwarts = call.certain ? [] : thwartsOf(actor);
  const allBarred = offers.every((offer) => offer.barred) ? offers[0]?.barred : null;
  const idle = call.idle?.(actor) ?? allBarred ?? thwarts.find((thwart) => thwart.known)?.why ?? null;
  return { actor, offers, idle, futile: thwarts[0]?.why ?? null };
}

/** The holders still to choose at this call. Heirs to one role wake together and choose in turn. */
function standingsLeft(game: GameContext, called: RoleCall, wakers = wakersOf(game, called)): Standing[] {
  return wakers
    .slice(0, called.call.together ? 1 : undefined)
    .filter(
      (self) => !game.state.answered.some(({ step }) => step.chooser === self && isStepOf(called, step)),
    )
    .map((self) => standingOf(game, called, self));
}

function unfinishedCall(game: GameContext, calls: readonly RoleCall[]): RoleCall | undefined {
  const lastStep = game.state.answered.findLast(({ step }) => step.kind === 'call')?.step;
  const last = lastStep && calls.find((called) => isStepOf(called, lastStep));
  return last && !last.call.together && standingsLeft(game, last).some(({ idle }) => !idle)
    ? last
    : undefined;
}

export function nextCall(game: GameContext, calls = tonightsCalls(game)): RoleCall | undefined {
  return unfinishedCall(game, calls) ?? calls.find((called) => !wasCalled(game, called));
}

type Play = Pick<Prompt, 'offers' | 'decoy' | 'open' | 'pass'> & Pick<CallScene, 'advice'>;

function decoyPlay(actor: RoleContext, call: Call, why: Message): Play {
  const offers = choicesInPlay(actor.game, call).map((choice) => decoyOf(actor, choice));
  return { decoy: true, offers, advice: () => [why, pauseAdvice(actor.game, offers.length > 0)] };
}

function futilePlay({ actor, offers }: Standing, call: Call, why: LogMessage): Play {
  const act = ({ players }: Answer): void => {
    const inVain = privately(call.together ? 'log.groupInVain' : 'log.inVain', {
      role: actor.role.id,
      targets: players,
    });
    actor.game.record({ kind: 'explained', cause: causeOf(actor), text: [inVain, why] });
  };
  return {
    offers: offers.map((offer) => ({ ...offer, act })),
    advice: () => [why, privately('call.playAlong')],
  };
}

function realPlay({ actor, offers }: Standing, call: Call): Play {
  const advice = (): Message[] => {
    const pick = offers[0]?.pick;
    const several =
      pick && pick.count > 1 && !pick.exact ? [privately('call.upTo', { count: pick.count })] : [];
    return [privately(call.hint), ...several];
  };
  return { offers, advice, open: () => call.show?.(actor), pass: () => call.pass?.(actor) };
}

function playOf(standing: Standing, call: Call): Play {
  if (onlyMeets(standing.actor.game, call))
    return { offers: [], advice: () => [privately('call.truceHint')] };
  if (standing.idle) return decoyPlay(standing.actor, call, standing.idle);
  return standing.futile ? futilePlay(standing, call, standing.futile) : realPlay(standing, call);
}

function pretendStanding(game: GameContext, called: RoleCall): Standing {
  const actor = roleContext(game, holdersOf(game, called)[0]?.self ?? 0, called.role);
  return { actor, offers: [], idle: privately('call.pretend'), futile: null };
}

export function callPrompt(game: GameContext): Prompt | null {
  const calls = tonightsCalls(game);
  const called = nextCall(game, calls);
  if (!called) return null;
  const waking = wakingPrompt(game, called, calls);
  if (waking) return waking;
  const { call, role } = called;
  const wakers = wakersOf(game, called);
  const standings = standingsLeft(game, called, wakers);
  const able = standings.filter(({ idle }) => !idle);
  const standing = able[0] ?? standings[0] ?? pretendStanding(game, called);
  const chooser = standing.actor.self;
  const awake = call.wakers?.(standing.actor) ?? wakers;
  const { advice, offers, decoy, open, pass } = playOf(standing, call);
  return {
    step: { kind: 'call', roleId: role.id, name: call.name ?? null, chooser },
    role,
    script: () =>
      callScript(game, { calls, called, awake, chooser, othersWait: able.length > 1, offers, advice }),
    awake,
    pretend: awake.length === 0,
    offers,
    decoy,
    open,
    pass,
  };
}
