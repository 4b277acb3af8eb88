import { botAnswer } from '../../../../scripts/playtest/bot';
import { PLAYED_AT } from '../../../../scripts/tableSetup';
import { casts, tableFor } from '../../../../test/browser/proofs';
import { answerTo } from '../../../../test/quietGame';
import { setupFor } from '../../../../test/storage/samples';
import { play, startGame, viewFor, type Game } from '../../../engine';
import { SCRIPT_STYLES } from '../../../engine/game/narration/teller';
import { seededRandom } from '../../../engine/random';
import { showingsFor } from '../../../engine/view/showings';
import { words } from '../../../services/words';
import { layOutCard } from '../step/cardLayout';
import { typeset } from '../step/pages';
import { scriptOf, type Passage } from '../step/script';
import { layOutTable } from '../table/layout';

const NOTCHED = { width: 362, height: 643 };
const ROOM = { width: 362, height: layOutTable('grid', 20, NOTCHED).cardHeight, mostHeight: 550 };

const speech = (text: string): Passage => ({ kind: 'speech', text, gap: ' ' });
const promptOf = (game: Game) => viewFor(game, 'moderator').prompt!;

function stepOf(game: Game) {
  return {
    board: viewFor(game, 'moderator'),
    prompt: promptOf(game),
    showings: showingsFor(game, 'moderator'),
  };
}

/** Games of 20 that between them hold every role, at each role's step and after each tap on it. */
const ROLE_STEPS = casts(7).flatMap((cast, seed) => {
  const [moments, random]: [Game[], ReturnType<typeof seededRandom>] = [[], seededRandom(seed)];
  let game = startGame(setupFor(tableFor(cast, 20 - tableFor(cast, 0).roles.length)));
  while (promptOf(game)) {
    const command = botAnswer(game, random);
    if (promptOf(game).role && command.type === 'answer') {
      moments.push(game);
      for (const player of command.players ?? [])
        moments.push(
          play(moments.at(-1)!, { type: 'tapPlayer', promptId: command.promptId, player }, PLAYED_AT).game,
        );
    }
    game = play(game, command, PLAYED_AT).game;
  }
  return moments;
});

test.each(SCRIPT_STYLES)('with 20 players under a notch, every role’s step is one page: %s', (style) => {
  const paged = ROLE_STEPS.map(stepOf).filter(
    (step) => typeset(scriptOf(step, style, false), layOutCard(step, ROOM, 1).words).pages.length > 1,
  );
  expect(ROLE_STEPS.length).toBeGreaterThan(500);
  expect(paged.map((step) => scriptOf(step, style, false).map(({ text }) => text))).toEqual([]);
});

test('the Witch’s first call leaves room for the signal in large type', () => {
  let game = startGame(setupFor({ roles: ['werewolf', 'witch', ...Array(18).fill('villager')] }));
  while (promptOf(game).role?.id !== 'witch')
    game = play(game, answerTo(game, undefined, promptOf(game).pick ? [2] : []), PLAYED_AT).game;
  const step = stepOf(game);
  const { pages } = typeset(scriptOf(step, 'story', false), layOutCard(step, ROOM, 1).words);
  expect(pages[0].gestures).toHaveLength(1);
});

test('a role’s step waits for as long as a player can still be picked or an option chosen', () => {
  for (const { board, prompt } of ROLE_STEPS.map(stepOf)) {
    const { pick, options, decision } = prompt;
    const open = pick
      ? pick.picked < pick.count && board.tiles.some(({ picked, barred }) => !picked && !barred)
      : options.some(({ barred }) => !barred) && !options.some(({ chosen }) => chosen);
    expect([words(prompt.title), decision !== null]).toEqual([words(prompt.title), open]);
  }
});

test.each([1, 2])('a long reading takes pages and loses no word, with text at %i times its size', (scale) => {
  const sentences = [`In play: ${'Apprentice Seer, '.repeat(60)}and a Witch.`, 'Night falls.', 'Sleep well.'];
  const { pages } = typeset(sentences.map(speech), { width: 265, height: 160, mostHeight: 300, scale });
  expect(pages.length).toBeGreaterThan(2 * scale);
  expect(pages.map((page) => page.speech).join(' ')).toBe(sentences.join(' '));
});

test('before a day with secrets hidden, dawn says what to watch for', () => {
  let game = startGame(
    setupFor({ roles: ['teenage-werewolf', 'village-idiot', ...Array(5).fill('villager')] }),
  );
  while (promptOf(game).kind !== 'dawn') game = play(game, answerTo(game), PLAYED_AT).game;
  const said = (briefed: boolean) =>
    scriptOf(stepOf(game), 'story', briefed)
      .map(({ text }) => text)
      .join();
  expect(said(true)).toMatch(/must say “wolf”.*must vote to eliminate/);
  expect(said(false)).not.toMatch(/must/);
});

test('the welcome counts the table off only if somebody has no name', () => {
  const roles = ['werewolf', ...Array(4).fill('villager')];
  const welcome = (...names: string[]) =>
    promptOf(startGame(setupFor({ roles, names })))
      .say.map(words)
      .join();
  expect(welcome('Ada', 'Ben', 'Cy', 'Di')).toContain('Count off');
  expect(welcome('Ada', 'Ben', 'Cy', 'Di', 'Ed')).not.toContain('Count off');
});
