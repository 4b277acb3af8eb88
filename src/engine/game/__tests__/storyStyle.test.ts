import { inWords } from '../../../../scripts/inWords';
import { botAnswer } from '../../../../scripts/playtest/bot';
import { gameOf } from '../../../../test/games';
import { recapOf, resumeGame, viewFor } from '../..';
import { ROLES } from '../../../data/catalog';
import { story } from '../../../data/messages/en/story';
import { seededRandom } from '../../random';

const WAYS = 8;
const topicOf = (key) => key.replace(/^story\.|\.\d$/g, '');
const keysOf = ({ key, args }) => (key === 'grammar.paragraph' ? args.parts.flatMap(keysOf) : [key]);

function beatsOf({ game }) {
  const { prompt, ending } = viewFor(game, 'moderator');
  return (prompt ?? ending).story.map(keysOf);
}

const shapeOf = (game) => beatsOf(game).map((keys) => keys.map(topicOf).join(' '));

test('each thing is said in eight ways, and none before the end hints at a cause, a role, a team or a gender', () => {
  const lines = Object.entries(story).filter(([key]) => key.startsWith('story.'));
  for (const topic of new Set(lines.map(([key]) => topicOf(key)))) {
    const ways = lines.filter(([key]) => topicOf(key) === topic).map(([, text]) => text);
    expect([topic, new Set(ways).size, new Set(ways.map((text) => text.includes('{player}'))).size]).toEqual([
      topic,
      WAYS,
      1,
    ]);
  }
  const words = [
    'wol(f|ves)',
    'pack',
    'howl',
    'claw',
    'fang',
    'bit(e|ten)',
    'blood',
    'poison',
    'shot',
    's?he',
    'hi[sm]',
    'her',
  ];
  const hint = new RegExp(`\\b(${[...words, ...ROLES.map(({ name }) => name)].join('|')})s?\\b`, 'i');
  expect(lines.filter(([key, text]) => !/\.(end|recap)\./.test(key) && hint.test(text))).toEqual([]);
});

test.each([
  ['role', ' reveal news.role'],
  ['team', ' reveal news.team'],
  ['none', ''],
])('with reveal: %s, each death has its own beat, apart from what the table is to do', (reveal, card) => {
  const game = gameOf('werewolf huntress hunter', { rules: { reveal } })
    .upTo('werewolf')
    .pick('Ed')
    .pick('Di');
  expect(shapeOf(game)).toEqual([
    'sunrise',
    'everyone.openEyes',
    `discovery farewell${card}`,
    `further farewell${card}`,
  ]);
  expect(game.prompt.story.slice(2)).toEqual([
    expect.stringMatching(/\bDi\b/),
    expect.stringMatching(/\bEd\b/),
  ]);
  game.pick().answer('eliminate', 'Cy');
  expect(shapeOf(game)).toEqual([`verdict${card}`, 'hunter.ask']);
  expect(shapeOf(game.pick('Ann'))).toEqual([`sudden farewell${card}`, 'end.village', 'win.proclaim']);
});

test('no line comes again until all eight have been heard, whatever is taken back', () => {
  const openings = new Set();
  let wentRound = 0;
  for (let seed = 0; seed < 8; seed++) {
    const game = gameOf('werewolf werewolf wolf-cub hunter cupid witch mad-bomber prince wise-old-man', {
      players: 30,
      seed,
    });
    const [random, heard] = [seededRandom(seed), {}];
    while (game.game.state.stage !== 'over') {
      const { id, life } = game.game.state.players[9 + random(21)];
      if (random(15) === 0)
        game.send({ type: life === 'alive' ? 'eliminate' : 'revive', player: id, quietly: true });
      if (game.game.state.stage === 'over') break;
      for (const key of beatsOf(game).flat())
        if (key.startsWith('story.')) (heard[topicOf(key)] ??= []).push(key);
      game.send(botAnswer(game.game, random));
    }
    for (const keys of Object.values(heard)) {
      const order = [...new Set(keys)];
      expect(keys).toEqual(keys.map((_, at) => order[at % WAYS]));
      wentRound += Number(keys.length > WAYS);
    }
    openings.add(heard.nightfall[0]);
  }
  expect(wentRound).toBeGreaterThan(8);
  expect(openings.size).toBeGreaterThan(3);
});

test('a card’s words outlast an undo and a restart, and owe nothing to the cause of a death', () => {
  const atDawn = (pack, huntress) =>
    gameOf('werewolf huntress')
      .night({ werewolf: 'Hal' })
      .day()
      .upTo('werewolf')
      .pick(...pack)
      .pick(...huntress);
  const game = atDawn(['Di'], []);
  const words = game.prompt.story;
  expect(atDawn([], ['Di']).prompt.story).toEqual(words);
  game.send({ type: 'undo' });
  expect(game.pick().prompt.story).toEqual(words);
  expect(inWords(viewFor(resumeGame(game.game), 'moderator')).prompt.story).toEqual(words);
});

test('the recap is a tale, with a beginning and an end', () => {
  const { game } = gameOf('werewolf seer lycan cursed')
    .night({ werewolf: 'Di', seer: 'Cy' })
    .day({ accuse: 'Cy', eliminate: 'Ann' })
    .night({ werewolf: 'Bo' })
    .day({ eliminate: 'Di' });
  const told = inWords(recapOf(game, 'story')).map(
    ({ title, lines }) =>
      `${title}: ${lines.flatMap(({ text, outcome }) => [text, outcome ?? []].flat()).join(' ')}`,
  );
  expect(told).toEqual([
    'Once upon a time: There was a village of 8 souls, at the edge of a dark wood. But Ann was secretly a wolf.',
    expect.stringMatching(
      /^Night 1: .+ Bo, the Seer, looked at Cy, and saw a wolf\. But appearances were deceiving\..* Di became a wolf\./,
    ),
    expect.stringMatching(/^Day 1: .+Cy.+ The village voted Ann out\. .*Ann/),
    expect.stringMatching(/^Night 2: .+ The werewolves attacked Bo\. .*Bo/),
    expect.stringMatching(/^Day 2: /),
    'The end: And so ends our tale, after 2 nights. The village wins.',
  ]);
  expect(told.join()).not.toMatch(/ dies\.| lives\.|was accused/);
});

test('the recap tells findings, and what the board said of the night ahead, in the past tense', () => {
  const { game } = gameOf('werewolf wolf-cub sorceress mystic-seer seer the-count illuminati', {
    players: 12,
  })
    .night({ sorceress: 'Ed', 'mystic-seer': 'Ann' })
    .day({ eliminate: 'Bo' });
  expect(inWords(recapOf(game, 'story')).flatMap(({ lines }) => lines.map(({ text }) => text))).toEqual(
    expect.arrayContaining([
      'Cy, the Sorceress, looked at Ed, and found the Seer.',
      'Di, the Mystic Seer, learned that Ann was a Werewolf.',
      'Flo, the Count, counted 0 wolves to the left, and 2 to the right.',
      'Gus, the Illuminati, learned who everyone was.',
      'Losing Bo, the Wolf Cub, gave the pack two victims for the next night.',
    ]),
  );
});
