import { seededRandom } from '../../random';
import type { Line } from '../facts';
import { reminders, thwartsOf } from '../listeners';
import { holdersOf, stepsLeft, tonightsSteps, wakersOf, type Step } from '../night';
import { who, whoAll } from '../phrases';
import type { Call, Table, Turn } from '../powers';
import { holderKey } from '../state';
import { decoyOf, isTruce, offerOf } from './offers';
import type { Offer, Prompt } from './prompt';

const SHORTEST_PAUSE_S = 3;
const PAUSE_SPREAD_S = 6;
/** More wakers than this are only counted: their tiles are lit. */
const MOST_NAMED = 4;

/** What one holder can do at a call tonight. */
interface Standing {
  turn: Turn;
  offers: Offer[];
  /** Why no choice is taken. */
  idle: string | null;
  /** Why the choice that is taken comes to nothing. */
  futile: string | null;
}

function standingOf(table: Table, { call, role }: Step, self: number): Standing {
  const turn = { table, self, role };
  const offers = (call.choices ?? []).map((choice) => offerOf(turn, choice));
  const thwarts = call.certain ? [] : thwartsOf(turn);
  const allBarred = offers.every((offer) => offer.barred) ? offers[0]?.barred : null;
  const idle = call.idle?.(turn) ?? allBarred ?? thwarts.find((thwart) => thwart.known)?.why ?? null;
  return { turn, offers, idle, futile: thwarts[0]?.why ?? null };
}

/** The holders still to choose at this call. Heirs to one role wake together and choose in turn. */
function standingsLeft(table: Table, step: Step): Standing[] {
  return wakersOf(table, step)
    .slice(0, step.call.together ? 1 : undefined)
    .filter((self) => !table.state.steps.includes(holderKey(step.key, self)))
    .map((self) => standingOf(table, step, self));
}

function unfinishedStep(table: Table, steps: readonly Step[]): Step | undefined {
  const lastKey = table.state.steps.at(-1);
  const last = steps.find((step) => step.key === lastKey);
  return last && !last.call.together && standingsLeft(table, last).some(({ idle }) => !idle)
    ? last
    : undefined;
}

export function nextStep(table: Table, steps = tonightsSteps(table)): Step | undefined {
  return unfinishedStep(table, steps) ?? stepsLeft(table, steps)[0];
}

type Play = Pick<Prompt, 'offers' | 'decoy' | 'open' | 'pass'> & { hint: string };

function decoyPlay(turn: Turn, call: Call, why: string): Play {
  const { setup, state } = turn.table;
  const seconds = SHORTEST_PAUSE_S + seededRandom(setup.seed + state.answers)(PAUSE_SPREAD_S);
  const offers = (call.choices ?? []).map((choice) => decoyOf(turn, choice));
  const advice = `Wait about ${seconds} seconds${offers.length > 0 ? ', and tap as if they had chosen' : ''}.`;
  return { decoy: true, offers, hint: `${why} ${advice}` };
}

function futilePlay({ turn, offers }: Standing, title: string, why: string): Play {
  const act = (seats: readonly number[]): void => {
    const text = `${title} ${seats.length > 0 ? `chose ${whoAll(seats)}` : 'acted'} in vain. ${why}`;
    turn.table.record({ kind: 'remark', seat: turn.self, roleId: turn.role.id, text, aside: true });
  };
  return {
    offers: offers.map((offer) => ({ ...offer, act })),
    hint: `${why} Play along, and signal nothing.`,
  };
}

function realPlay({ turn, offers }: Standing, call: Call): Play {
  const pick = offers[0]?.pick;
  const several =
    pick && pick.count > 1 && !pick.exact ? ` Up to ${pick.count} tonight: hold up that many fingers.` : '';
  return { offers, hint: call.hint + several, open: () => call.show?.(turn), pass: () => call.pass?.(turn) };
}

function playOf(standing: Standing, { call, title }: Step): Play {
  if (standing.idle) return decoyPlay(standing.turn, call, standing.idle);
  return standing.futile ? futilePlay(standing, title, standing.futile) : realPlay(standing, call);
}

function pretendStanding(table: Table, step: Step): Standing {
  const turn = { table, self: holdersOf(table, step)[0]?.self ?? 0, role: step.role };
  return { turn, offers: [], idle: 'Pretend: nobody will wake.', futile: null };
}

export function callPrompt(table: Table): Prompt | null {
  const steps = tonightsSteps(table);
  const step = nextStep(table, steps);
  if (!step) return null;
  const { call, role, title, key } = step;
  const index = steps.indexOf(step);

  const standings = standingsLeft(table, step);
  const able = standings.filter(({ idle }) => !idle);
  const standing = able[0] ?? standings[0] ?? pretendStanding(table, step);
  const { turn } = standing;
  const awake = call.audience?.(turn) ?? wakersOf(table, step);
  const onlyMeets = isTruce(table) && call.choices?.every((choice) => choice.lethal);
  const { hint, ...play }: Play = onlyMeets
    ? { offers: [], hint: 'Nobody attacks tonight.' }
    : playOf(standing, step);

  const opener = steps[index - 1]?.title === title ? [] : [`${title}, open your eyes.`];
  const words = onlyMeets ? (call.sayInTruce ?? 'Nobody dies by your hand tonight.') : call.say;
  const continues = table.state.steps.includes(key);
  const staysAwake = able.length > 1 || steps[index + 1]?.title === title;
  const chooser = continues || able.length > 1 ? ` It is ${who(turn.self)}’s turn.` : '';
  const wakers = awake.length > MOST_NAMED ? `${awake.length} players` : whoAll(awake);
  const whoIsAwake = awake.length > 0 ? `${wakers} ${awake.length > 1 ? 'wake' : 'wakes'}.${chooser} ` : '';
  const notes: Line[] = [{ text: whoIsAwake + hint, roleId: role.id }];

  return {
    kind: 'call',
    steps: [holderKey(key, turn.self), key],
    role,
    title,
    icon: role.icon,
    progress: { step: index + 1, of: steps.length },
    say: continues ? [] : [call.lead ?? '', ...opener, words].filter(Boolean),
    ...(!staysAwake && { sayAfter: `${title}, close your eyes.` }),
    notes: call.sharedAs ? [...notes, ...reminders(table, 'hunt')] : notes,
    awake,
    pretend: awake.length === 0,
    text:
      awake.length > 0 ? `${whoAll(awake)} woke at the ${title} call.` : `Nobody woke at the ${title} call.`,
    passLabel: play.offers.length > 0 ? 'No choice' : 'Next',
    ...play,
  };
}
