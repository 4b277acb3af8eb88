// Bot games over every role, put into words in each language and both styles.
import { botMeddling } from '../../scripts/playtest/bot';
import { dealt, randomRules } from '../../scripts/playtest/deal';
import { tableAnswer } from '../../scripts/playtest/tableBot';
import { PLAYED_AT } from '../../scripts/tableSetup';
import { leftInEnglish } from '../../scripts/words/faults';
import { LANGUAGE_IDS, languageIn } from '../../scripts/words/folders';
import { BUNDLED_ROLES, ROLES } from '../../src/data/catalog';
import { ENGLISH } from '../../src/data/messages/en';
import { logFor, play, recapOf, roleScript, startGame, viewFor } from '../../src/engine';
import { startProblem } from '../../src/engine/deck';
import { openContext } from '../../src/engine/game/context';
import { openPrompt } from '../../src/engine/game/flow';
import { inEnglish, renderer } from '../../src/engine/messages/render';
import { momentsOf } from '../../src/engine/moments';
import { seededRandom } from '../../src/engine/random';
import { showingsFor } from '../../src/engine/view/showings';
import { NEW_ROLE_IDS } from './newRoles';

const CAST = ROLES.filter(({ id }) => !NEW_ROLE_IDS.includes(id));
const GAMES = 28;
/** The bot's players are a word and a number. */
const PLAYER = /\b[A-Z][a-z]+ \d+\b/;

const written = (phrase) => JSON.stringify(phrase, (_, part) => (part?.setIds ? `<${part.id}>` : part));

function phrasesIn(view) {
  if (typeof view !== 'object' || view === null || 'setIds' in view) return [];
  return view.key in ENGLISH ? [view] : Object.values(view).flatMap(phrasesIn);
}

const [said, spoken, logged] = [new Map(), new Map(), new Map()];
const note = (kept, ...views) => phrasesIn(views).forEach((phrase) => kept.set(written(phrase), phrase));

function playGame(seed) {
  const random = seededRandom(seed);
  const share = CAST.filter((_, at) => at % GAMES === seed).map(({ id }) => id);
  const deck = [...new Set([...share, 'seer', 'werewolf'])];
  while (deck.length < 10 || startProblem(deck, BUNDLED_ROLES)) deck.push('villager');
  const changes = { rules: randomRules(random), mode: seed % 4 === 0 ? 'rollCall' : 'quick' };
  const setup = dealt(deck, seed, random, changes);
  let game = startGame({ ...setup, spareRoleId: setup.spareRoleId && 'villager' });
  for (let prompt; (prompt = openPrompt(openContext(game)));) {
    const meddling = random(16) === 0 && botMeddling(game, random);
    const meddles = meddling && !NEW_ROLE_IDS.some((id) => JSON.stringify(meddling).includes(id));
    for (const command of meddles ? [meddling] : tableAnswer(game, prompt, random)) {
      const board = viewFor(game, 'moderator');
      note(said, board, showingsFor(game, 'moderator'));
      note(spoken, board.prompt.say, board.prompt.story, board.prompt.sayAfter);
      game = play(game, command, PLAYED_AT).game;
    }
  }
  const { ending } = viewFor(game, 'moderator');
  const log = logFor(game, 'moderator');
  note(said, ending, log, logFor(game, 'table'), recapOf(game), recapOf(game, 'story'), momentsOf(game));
  note(spoken, ending.say, ending.story);
  note(logged, log);
}

beforeAll(() => {
  for (let seed = 0; seed < GAMES; seed++) playGame(seed);
  note(said, CAST.map(roleScript));
});

test('all that is read out is marked for the table’s language, and no line of the log is', () => {
  expect(Math.min(spoken.size, logged.size)).toBeGreaterThan(500);
  expect([...spoken.values()].filter(({ aloud }) => !aloud).map(written)).toEqual([]);
  expect([...logged.values()].filter(({ aloud }) => aloud).map(written)).toEqual([]);
});

/** Finds the roles that a text names, but for the three that are also plain words for a side. */
function roleFinder(render) {
  const names = CAST.map((role) => [role.id, render({ key: 'grammar.bareRole', args: { role } })]);
  const ids = new Map(names.map(([id, name]) => [name, id]));
  const longestFirst = [...ids.keys()].sort((a, b) => b.length - a.length);
  const anyName = longestFirst.map((name) => name.replace(/[.()]/g, '\\$&')).join('|');
  const pattern = new RegExp(`(?<!\\p{sc=Latin})(${anyName})(?!\\p{sc=Latin})`, 'gu');
  return (text) =>
    (text.match(pattern) ?? [])
      .map((name) => ids.get(name))
      .filter((id) => !['villager', 'werewolf', 'vampire'].includes(id));
}

describe.each(LANGUAGE_IDS)('in %s,', (id) => {
  test('a game has no raw key, gap or English left over', () => {
    const render = renderer(languageIn(id));
    const faulty = [...said.values()].filter((phrase) => {
      const text = render(phrase);
      const typed = phrase.args?.text ?? '';
      const left = id !== 'en' && leftInEnglish(text, inEnglish(phrase).replace(typed, ''));
      const printed = left && CAST.some(({ name }) => name.includes(left));
      return /^\s*$|[{}]|undefined|NaN|\[object|[a-z]{3}\.[a-z]{2}/.test(text) || (left && !printed);
    });
    expect(faulty.map((phrase) => `${phrase.key}: ${render(phrase)}`)).toEqual([]);
  });

  test.each(['quick', 'noCards'])(
    'the cast of a %s deal has the printed names only if cards are held',
    (mode) => {
      const deck = ['seer', 'werewolf', 'villager', 'villager', 'villager'];
      const welcome = startGame(dealt(deck, 1, seededRandom(1), { mode }));
      const { game } = play(
        welcome,
        { type: 'answer', promptId: viewFor(welcome, 'moderator').prompt.id },
        PLAYED_AT,
      );
      const cast = viewFor(game, 'moderator')
        .prompt.say.map(renderer(languageIn(id)))
        .join(' ');
      expect(cast.includes('Seer')).toBe(id === 'en' || mode === 'quick');
    },
  );

  // The secrecy test compares phrases, and so holds in any language whose words add nothing to them.
  test('what is said of a player, or told as a story, names no role that the English keeps hidden', () => {
    const render = renderer(languageIn(id));
    const [rolesIn, rolesInEnglish] = [roleFinder(render), roleFinder(inEnglish)];
    const leaks = [...spoken].flatMap(([source, phrase]) => {
      if (!PLAYER.test(source) && !phrase.key.startsWith('story.')) return [];
      const isOpen = (role) =>
        source.includes(`<${role}>`) || rolesInEnglish(inEnglish(phrase)).includes(role);
      return rolesIn(render(phrase)).every(isOpen) ? [] : `${phrase.key}: ${render(phrase)}`;
    });
    expect(leaks).toEqual([]);
  });
});
