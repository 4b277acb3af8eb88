import { viewFor } from '../../src/engine';
import { voters } from '../../src/engine/game/players';
import { commandsOf } from './corrections';
import { readChoices, type PhasePlan, type WrittenCorrection } from './format';
import type { Moderator } from './moderator';

/** One written choice: a name, an option, a yes or no, or an option with a name. */
interface Entry {
  roleId: string;
  optionId?: string;
  value: string | boolean;
}

function entriesOf(plan: PhasePlan): Entry[] {
  return Object.entries(readChoices(plan)).flatMap(([roleId, choices]) =>
    choices.flatMap((choice): Entry[] =>
      typeof choice === 'object'
        ? Object.entries(choice).flatMap(([optionId, names]) =>
            names.map((value) => ({ roleId, optionId, value })),
          )
        : [{ roleId, value: choice }],
    ),
  );
}

function take(entries: Entry[], fits: (entry: Entry) => boolean): Entry | undefined {
  const index = entries.findIndex(fits);
  return index < 0 ? undefined : entries.splice(index, 1)[0];
}

/** Answers the open prompt from its role's entries, or with no choice. */
function answerFrom(moderator: Moderator, entries: Entry[]): void {
  const { role, decoy, options, pick } = moderator.prompt;
  const offered = moderator.offerIds();
  let room = decoy ? 0 : (pick?.count ?? Math.min(1, options.length));
  for (; room > 0; room--) {
    const entry = take(
      entries,
      ({ roleId, optionId }) => roleId === role?.id && (!optionId || offered.includes(optionId)),
    );
    if (!entry || entry.value === false) break;
    if (entry.optionId) moderator.choose(entry.optionId);
    if (pick) moderator.tap(String(entry.value));
    else moderator.choose(entry.value === true ? (options[0]?.id ?? null) : entry.value);
  }
  // Half of a pair is no choice.
  if (moderator.prompt.unfinished) moderator.choose(null);
  moderator.answer();
}

function answerTriggers(moderator: Moderator, entries: Entry[]): void {
  while (moderator.board.prompt?.kind === 'trigger') answerFrom(moderator, entries);
}

function voteOut(moderator: Moderator, names: string[] = [], entries: Entry[]): void {
  for (const name of names) {
    moderator.answer('eliminate', name);
    answerTriggers(moderator, entries);
  }
}

function makeCorrections(moderator: Moderator, mend: WrittenCorrection[] = [], entries: Entry[]): void {
  for (const correction of mend) {
    if (correction.eliminate && moderator.board.phase === 'dawn') throw new Error('there is no vote at dawn');
    voteOut(moderator, correction.eliminate, entries);
    for (const command of commandsOf(moderator, correction)) {
      moderator.correct(command);
      answerTriggers(moderator, entries);
    }
  }
}

function playNight(moderator: Moderator, mend: WrittenCorrection[] | undefined, entries: Entry[]): void {
  const playUntil = (kind: 'dawn' | 'day'): void => {
    while (moderator.board.prompt && moderator.prompt.kind !== kind) answerFrom(moderator, entries);
  };
  playUntil('dawn');
  makeCorrections(moderator, mend, entries);
  playUntil('day');
}

function playDay(moderator: Moderator, day: NonNullable<PhasePlan['day']>, entries: Entry[]): void {
  const act = (optionId?: string, ...names: string[]): void => {
    moderator.answer(optionId, ...names);
    answerTriggers(moderator, entries);
  };
  const onTrial = (): boolean => moderator.board.prompt?.kind === 'defense';
  const raise = (hands: string[]): void => {
    moderator.choose('tally');
    moderator.countHands(hands.length);
    const voting = voters(moderator.game);
    act(undefined, ...hands.filter((name) => voting.includes(moderator.idOf(name))));
  };
  const point = (fingers: Record<string, string[]>): void => {
    if (!moderator.board.day?.pointing) act('point');
    for (const [target, pointing] of Object.entries(fingers)) act(undefined, target, ...pointing);
    act();
  };

  if (day.clock) moderator.send({ type: 'dayClockRanOut' });
  for (const entry of [...entries]) {
    const power = moderator.board.prompt?.options.find(({ id }) => id.split('@')[0] === entry.roleId);
    if (power && take(entries, (other) => other === entry)) act(power.id, String(entry.value));
  }
  for (const name of day.accuse ?? []) {
    act('accuse', name);
    if (onTrial()) act('spare');
  }
  for (const { on, hands } of day.vote ?? []) {
    act('accuse', on);
    if (onTrial() && moderator.offerIds().includes('point')) point({ [on]: hands });
    else raise(hands);
  }
  day.point?.forEach(point);
  voteOut(moderator, day.eliminate, entries);
  makeCorrections(moderator, day.mend, entries);
  if (moderator.board.prompt) act('end-day');
}

/** Plays one night or day. Throws when a choice is refused, or is left over. */
export function playPhase(moderator: Moderator, plan: PhasePlan): void {
  const { night, day } = plan;
  const { phase } = viewFor(moderator.game, 'moderator');
  const wanted = day ? 'day' : 'night';
  if (phase !== wanted) throw new Error(`expected ${wanted}, actual ${phase}`);

  const entries = entriesOf(plan);
  if (day) playDay(moderator, day, entries);
  else playNight(moderator, night?.mend, entries);

  const [unused] = entries;
  if (unused) throw new Error(`no prompt took ${unused.roleId}: ${String(unused.value)}`);
}
