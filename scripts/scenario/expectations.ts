import { isDeepStrictEqual } from 'node:util';
import type { PlayerId } from '../../src/engine';
import type { Fact, FactOf } from '../../src/engine/game/facts';
import type { GameEvent } from '../../src/engine/game/record';
import type { Expectations } from './format';
import type { Board, Moderator } from './moderator';

function isInOrder(wanted: readonly string[], made: readonly string[]): boolean {
  let from = 0;
  return wanted.every((id) => (from = made.indexOf(id, from) + 1) > 0);
}

function spoken({ prompt, ending }: Board): string[] {
  return [(prompt ?? ending)?.say.join(' ') ?? '', prompt?.sayAfter ?? ''];
}

function hints({ prompt }: Board): string[] {
  return [
    ...(prompt?.notes.map(({ text, outcome }) => `${text} ${outcome ?? ''}`.trim()) ?? []),
    ...(prompt?.gestures.map(({ gesture, meaning }) => `${gesture}: ${meaning}`) ?? []),
  ];
}

/** A signal as a scenario writes it. One for a player who is tapped awake is written as that player. */
function writtenForm({ player, signal }: FactOf<'told'>): boolean | string | PlayerId[] {
  switch (signal.kind) {
    case 'yesOrNo':
      return signal.yes;
    case 'noise':
      return signal.made;
    case 'role':
      return signal.roleId;
    case 'everyRole':
      return signal.cards.map((card) => card.player);
    case 'players':
      return signal.players;
    case 'numbers':
      return `${signal.left} left, ${signal.right} right`;
    case 'side':
      return signal.side;
    case 'noAnswer':
      return 'dead';
    case 'youAre':
    case 'follow':
      return [player];
  }
}

/** Going home is no death, and neither is one that Revive took back. */
function deadOf(facts: readonly Fact[]): PlayerId[] {
  const dead = new Set<PlayerId>();
  for (const fact of facts) {
    if (fact.kind === 'died' && fact.life === 'dead') dead.add(fact.player);
    if (fact.kind === 'revived') dead.delete(fact.player);
  }
  return [...dead];
}

/** Each expectation that a phase's boards and events do not meet. */
export function unmet(
  moderator: Moderator,
  expected: Expectations,
  boards: readonly Board[],
  events: readonly GameEvent[],
): string[] {
  const failures: string[] = [];
  const check = (
    key: string,
    wanted: unknown,
    actual: unknown,
    holds = isDeepStrictEqual(wanted, actual),
  ): void => {
    if (wanted !== undefined && !holds)
      failures.push(`${key}: expected ${JSON.stringify(wanted)}, actual ${JSON.stringify(actual)}`);
  };
  const known = (names?: string[]): string[] | undefined =>
    names && moderator.namesOf(names.map((name) => moderator.idOf(name)));
  const among = (key: 'pretend' | 'uncalled', ids: string[], present: boolean): void =>
    check(
      key,
      expected[key],
      ids,
      expected[key]?.every((id) => ids.includes(id) === present),
    );
  const within = (
    key: 'said' | 'unsaid' | 'hinted' | 'unhinted',
    source: typeof spoken,
    present: boolean,
  ): void => {
    const lines = [...new Set(boards.flatMap(source))];
    check(
      key,
      expected[key],
      lines,
      expected[key]?.every((text) => lines.some((line) => line.includes(text)) === present),
    );
  };

  const { board, game } = moderator;
  const facts = events.map(({ fact }) => fact);
  const opened = boards.filter(({ prompt }, index) => prompt?.id !== boards[index - 1]?.prompt?.id);
  const promptsOf = (id: string): Board[] => opened.filter(({ prompt }) => prompt?.role?.id === id);
  const calls = opened.flatMap(({ prompt }) =>
    prompt?.kind === 'call' && prompt.role ? { ...prompt, id: prompt.role.id } : [],
  );
  const called = calls.map(({ id }) => id);

  /** The entries for roles that had a prompt. Any other fails, as nothing tested it. */
  const prompted = <Value>(key: string, byRole: Record<string, Value> = {}): [string, Value][] =>
    Object.entries(byRole).filter(([id]) => {
      if (promptsOf(id).length === 0) failures.push(`${key} ${id}: that role had no prompt`);
      return promptsOf(id).length > 0;
    });
  const living = board.tiles.filter(({ life }) => life === 'alive').map(({ id }) => id);

  check('deaths', known(expected.deaths), moderator.namesOf(deadOf(facts)));
  check('alive', known(expected.alive), moderator.namesOf(living));
  check('calls', expected.calls, called, isInOrder(expected.calls ?? [], called));
  among('uncalled', called, false);
  among(
    'pretend',
    calls.filter(({ pretend }) => pretend).map(({ id }) => id),
    true,
  );
  for (const [id, names] of prompted('barred', expected.barred)) {
    const open = promptsOf(id).flatMap(({ prompt, tiles }) =>
      prompt?.pick && !prompt.decoy ? tiles.filter((tile) => !tile.barred) : [],
    );
    check(
      `barred ${id}`,
      known(names),
      known(names.filter((name) => !open.some((tile) => tile.name === name))),
    );
  }
  for (const [id, count] of prompted('picks', expected.picks)) {
    const first = promptsOf(id)[0]?.prompt;
    check(`picks ${id}`, count, first?.pick && !first.decoy ? first.pick.count : 0);
  }
  for (const [id, names] of prompted('awake', expected.awake)) {
    check(
      `awake ${id}`,
      known(names),
      known(
        promptsOf(id)[0]
          ?.tiles.filter((tile) => tile.awake)
          .map((tile) => tile.name),
      ),
    );
  }
  for (const [id, answer] of Object.entries(expected.told ?? {})) {
    const values = facts.flatMap((fact) =>
      fact.kind === 'told' && fact.roleId === id ? [writtenForm(fact)] : [],
    );
    const answers = values.map((value) => (Array.isArray(value) ? moderator.namesOf(value) : value));
    const single = Array.isArray(answer) ? [...answer].sort() : answer;
    const inTurn = answers.length > 0 && isDeepStrictEqual(answers, answer);
    check(`told ${id}`, answer, answers, inTurn || answers.some((given) => isDeepStrictEqual(given, single)));
  }
  for (const [name, id] of Object.entries(expected.roles ?? {}))
    check(`roles ${name}`, id, moderator.tile(name)?.role?.id);
  for (const [name, team] of Object.entries(expected.teams ?? {}))
    check(`teams ${name}`, team, moderator.tile(name)?.team);
  within('said', spoken, true);
  within('unsaid', spoken, false);
  within('hinted', hints, true);
  within('unhinted', hints, false);
  check('votesNeeded', expected.votesNeeded, board.day?.votesNeeded);
  check('eliminationsLeft', expected.eliminationsLeft, board.day?.eliminationsLeft);
  const limitMs = board.day?.clockLimitMs;
  check('clockLimit', expected.clockLimit, limitMs && limitMs / 1000);
  check('over', expected.over ?? false, board.phase === 'over');
  const winners = [...(game.state.wins ?? []), ...game.state.banked].flatMap(({ players }) => players);
  check('winners', known(expected.winners), moderator.namesOf([...new Set(winners)]));
  return failures;
}
