// What the log, the news and the recap make of each kind of fact.
import { inWords } from '../../../../scripts/inWords';
import { gameOf } from '../../../../test/games';
import { BUNDLED_ROLES } from '../../../data/catalog';
import { listedHeadline, logFor, phaseTitle, recapOf, resumeGame, storyFor, viewFor } from '../..';
import {
  accuser,
  ANN,
  BO,
  changeRole,
  CY,
  DI,
  ED,
  join,
  kill,
  knight,
  out,
  played,
  playedBy,
  playedUnder,
  playOn,
  remove,
  revive,
  sendHome,
  swap,
  texts,
} from '../../__tests__/helpers';

const POINTING = { voting: 'plurality' };
/** The log from the heading of the first day on. */
function dayLog(game, viewer) {
  const lines = texts(game.log(viewer));
  return lines.slice(lines.indexOf('Day 1') + 1);
}
const recap = ({ game }, style) => inWords(recapOf(game, style)).flatMap(({ lines }) => texts(lines));
const story = ({ game }, player) => texts(inWords(storyFor(game, 'moderator', player)));

function counted(roles, hands, ...names) {
  const game = played(roles, {}, ['accuse', 'Di']);
  game.choose('tally');
  game.countHands(hands);
  return game.pick(...names);
}

describe('the log', () => {
  test('has a night: who woke, what they did and learned, and how it came out', () => {
    const game = played('werewolf seer bodyguard', { bodyguard: 'Di', werewolf: 'Di', seer: 'Ann' });
    expect(texts(game.log())).toEqual([
      'Night 1',
      'Cy woke at the Bodyguard call.',
      'Cy, the Bodyguard, guarded Di.',
      'Ann woke at the Werewolves call.',
      'The werewolves attacked Di.',
      'Bo woke at the Seer call.',
      'Bo, the Seer, was told, “Ann is a wolf.”',
      'Dawn 1',
      'The werewolves attacked Di. Cy, the Bodyguard, stood guard.',
      'Nobody died.',
      'Day 1',
    ]);
    expect(texts(game.log('table'))).toEqual(['Night 1', 'Dawn 1', 'Nobody died.', 'Day 1']);
  });

  test('tells of a call that woke nobody, and of no tap on a shoulder', () => {
    const game = played('werewolf seer mummer time-bandit', { werewolf: 'Bo', mummer: 'Ed' }, out('Di'), {});
    expect(texts(game.log())).toContain('Nobody woke at the Seer call.');
    expect(texts(game.log()).join()).not.toContain('was told');
    const robbed = played('werewolf robber seer', { robber: 'Cy' });
    expect(texts(robbed.log()).filter((text) => text.includes('was told'))).toEqual([
      'Bo, the Robber, was told, “Bo is the Seer.”',
    ]);
  });

  test.each([
    [[sendHome(CY)], ['Cy went home.']],
    [[remove(CY)], ['The moderator eliminated Cy.']],
    [[join('villager')], ['Zed joined the game.']],
    [[{ type: 'rename', player: CY, name: 'Cyrus' }], ['Cy is now called Cyrus.']],
    [
      ['Cyrus', 'Cy'].map((name) => ({ type: 'rename', player: CY, name })),
      ['Cy is now called Cyrus.', 'Cyrus is now called Cy.'],
    ],
    [[{ type: 'changeChairs', player: CY, other: ED }], ['Cy and Ed changed chairs.']],
    [[{ type: 'dayClockRanOut' }], ['The day clock ran out.']],
    [
      [4, null].map((doubleUntil) => ({ type: 'setPace', doubleUntil })),
      [
        expect.stringContaining('while more than 4 of you'),
        'The game is about to go back to its usual pace.',
      ],
    ],
    [[['accuse', 'Cy']], ['Cy was accused.']],
    [[['accuse', 'Cy'], accuser(DI), accuser(ED)], ['Ed accused Cy.']],
    [[['accuse', 'Cy'], accuser(DI), accuser(null)], ['Cy was accused.']],
    [
      [['accuse', 'Cy'], ['spare'], ['accuse', 'Di'], accuser(ED)],
      ['Cy was accused.', 'Cy was spared.', 'Ed accused Di.'],
    ],
  ])('tells the table and the moderator alike of %j', (steps, lines) => {
    const game = played('werewolf', {}, ...steps);
    expect([dayLog(game, 'table'), dayLog(game)]).toEqual([lines, lines]);
  });

  test('has the last count for each player, in each round of pointing', () => {
    const game = playedUnder(POINTING, 'werewolf', {}, ['point']).pick('Cy', 'Ann').pick('Di', 'Ed', 'Flo');
    game.pick('Cy', 'Ann', 'Bo').pick('Ed').pick().pick('Cy', 'Gus');
    expect(dayLog(game, 'table')).toEqual([
      'Ed and Flo pointed at Di.',
      'Ann and Bo pointed at Cy.',
      'Nobody pointed at Ed.',
      'Cy and Di tied, and went to a runoff.',
      'Gus pointed at Cy.',
    ]);
  });

  test('names the hands of a bare count to the moderator alone', () => {
    const game = counted('werewolf mayor', 2, 'Bo');
    expect(dayLog(game)[1]).toBe('The vote on Di was 3 to 6. The count includes Bo.');
    expect(dayLog(game, 'table')).toEqual(['Di was accused.', 'Di was spared.']);
    expect([2, 0].map((hands) => dayLog(counted('werewolf', hands))[1])).toEqual([
      'The vote on Di was 2 to 6.',
      'The vote on Di was 0 to 8.',
    ]);
  });

  test('keeps from the table who stopped a vote, and who overturned one', () => {
    expect(dayLog(played('werewolf prince', {}, ['eliminate', 'Bo']), 'table')).toEqual([]);
    const game = played('werewolf magistrate', {}, ['accuse', 'Di'], ['spare'], ['overturn']);
    expect(dayLog(game)).toContain('Bo, the Magistrate, overturned the vote.');
    expect(dayLog(game, 'table').join()).not.toContain('Bo');
    expect(game.secrets).toEqual([]);
  });

  test('gives the table a night’s dead as it heard them', () => {
    const game = gameOf('werewolf huntress').upTo('werewolf').pick('Cy').pick('Di');
    playOn(game, revive(DI), sendHome(ED), []);
    expect(texts(game.log('table'))).toEqual([
      'Night 1',
      'Dawn 1',
      'Ed went home.',
      'Cy did not live through the night.',
      'Day 1',
    ]);
  });

  test('drops for the table a vote that was taken back unheard, however the game goes on', () => {
    const game = played('werewolf', {}, ['eliminate', 'Cy'], revive(CY), {});
    expect(dayLog(game, 'table')).toEqual(['Night 2']);
  });

  test('draws a change in the color of the new card, or else of the card that changed sides', () => {
    const change = (game) => game.log().find(({ text }) => text.includes('is now'));
    expect(
      change(played('werewolf doppelganger minion', { doppelganger: 'Cy', werewolf: 'Cy' })),
    ).toMatchObject({
      text: 'Bo, the Doppelgänger, is now the Minion.',
      team: 'werewolf',
    });
    expect(change(played('werewolf cursed', kill('Bo')))).toMatchObject({
      text: 'Bo, the Cursed, is now a wolf.',
      team: 'village',
    });
  });

  test('has the cards that a roll call found, and why a game ended with no win', () => {
    const game = gameOf('werewolf', { mode: 'rollCall' }).upTo('rollCall').pick('Cy');
    expect(texts(game.log())).toEqual(['Night 1', 'Cy is a Werewolf.']);
    expect(dayLog(played('werewolf', {}, {}, {}, {}, {}, ['draw'])).at(-1)).toBe(
      'After two rounds with no death, the game is a draw. Nobody wins.',
    );
  });

  test('keeps the words of a game from format 1, with today’s names', () => {
    const { game } = played('werewolf', {}, sendHome(CY), { type: 'rename', player: CY, name: 'Cyrus' });
    const text = { key: 'log.literal', args: { literal: ['Then ', CY, ' left.'] }, audience: 'table' };
    const events = game.events.map((event) =>
      event.fact.kind === 'died'
        ? { ...event, fact: { ...event.fact, literal: { text, outcome: null } } }
        : event,
    );
    expect(inWords(logFor(resumeGame({ ...game, events }), 'table')).at(-2)).toMatchObject({
      text: 'Then Cyrus left.',
      icon: 'exit-run',
    });
  });
});

test('a player’s story has what was learned of them, and no count that equals their number', () => {
  const game = played('werewolf illuminati seer', { seer: 'Di' });
  expect(story(game, DI)).toEqual(['Cy, the Seer, was told, “Di is not a wolf.”']);
  expect(story(game, ANN)).toEqual([expect.stringContaining('“Ann is a Werewolf. Cy is the Seer.')]);
  expect(story(counted('werewolf', CY), CY)).toEqual([]);
});

describe('the news', () => {
  const stays = (game) => game.prompt.say.filter((line) => line.includes('stays'));

  test('has a vote that spared, and one that was overturned', () => {
    expect(played('werewolf', {}, ['accuse', 'Di'], ['spare']).prompt.say[0]).toBe('Di is spared.');
    expect(
      played('werewolf magistrate', {}, ['eliminate', 'Di'], ['overturn']).prompt.say.slice(0, 2),
    ).toEqual(['The vote is overturned.', 'Di stays in the game.']);
  });

  test('at dawn has the rescue that the table heard, and not the one that it slept through', () => {
    const game = gameOf('werewolf huntress bodyguard reanimator')
      .upTo('bodyguard')
      .pick('Ed')
      .pick('Ed')
      .pick('Flo');
    game.answer('revive');
    expect(stays(game.upTo('dawn'))).toEqual(['Flo stays in the game.']);
  });

  test('at dawn does not give away a Grave Robber who was asked in silence', () => {
    expect(stays(gameOf('werewolf grave-robber').upTo('werewolf').pick('Bo').pick('Di'))).toEqual([]);
  });

  test('by day has a shot that failed, and no attack that nobody saw aimed', () => {
    const shielded = (id) => played(`werewolf werewolf priest ${id}`, { priest: 'Ed' }, ['eliminate', 'Di']);
    expect(stays(shielded('hunter').pick('Ed'))).toEqual(['Ed stays in the game.']);
    expect(stays(shielded('mad-bomber'))).toEqual([]);
    expect(stays(playOn(shielded('mad-destroyer'), ['left']))).toEqual([]);
  });

  test('puts a wrong card right once, and only for a player who is still out', () => {
    const game = played(
      'werewolf seer mayor',
      kill('Bo'),
      swap(BO, CY),
      changeRole(BO, 'lycan'),
      join('villager'),
    );
    const apology = () => game.prompt.say.filter((line) => line.includes('Bo'));
    expect(apology()).toEqual(['I had the wrong card for Bo.', 'Bo was the Lycan.']);
    game.send(revive(BO));
    expect(apology()).toEqual(['Bo is back in the game.']);
  });

  test('is marked to be read aloud, and the moderator’s notes are not', () => {
    const { say, notes } = viewFor(gameOf('werewolf').upTo('dawn').game, 'moderator').prompt;
    expect([say[0].aloud, notes[0].text.aloud]).toEqual([true, undefined]);
    const { ending } = viewFor(played('werewolf', {}, out('Ann')).game, 'moderator');
    expect([...ending.say, ...ending.story].filter(({ aloud }) => !aloud)).toEqual([]);
  });
});

describe('the recap as a story', () => {
  test('tells each check in the past tense, between a prologue and an epilogue', () => {
    const [first, second] = [
      { seer: 'Di', sorceress: 'Di' },
      { seer: 'Ann', sorceress: 'Bo' },
    ];
    const lines = recap(played('werewolf seer sorceress', first, {}, second, out('Ann')), 'story');
    expect(lines.filter((line) => line.includes('looked at'))).toEqual([
      'Bo, the Seer, looked at Di, and saw no wolf.',
      'Cy, the Sorceress, looked at Di, but did not find the Seer.',
      'Bo, the Seer, looked at Ann, and saw a wolf.',
      'Cy, the Sorceress, looked at Bo, and found the Seer.',
    ]);
    expect([...lines.slice(0, 2), lines.at(-1)]).toEqual([
      'There was a village of 8 souls, at the edge of a dark wood.',
      'But Ann was secretly a wolf.',
      'And so ends our tale, after 2 nights.',
    ]);
  });

  test('has words of its own for a quiet night and a spared player, and keeps a guard', () => {
    const game = played('werewolf bodyguard', { bodyguard: 'Cy' }, { accuse: 'Di' }, { type: 'endEarly' });
    const [, night, day] = inWords(recapOf(game.game, 'story')).map(({ lines }) => texts(lines));
    expect(night).toEqual([expect.any(String), 'Bo, the Bodyguard, guarded Cy.', expect.any(String)]);
    expect(day).toEqual([expect.any(String), expect.stringContaining('Di')]);
    expect(recap(game).filter((line) => ![...night, ...day].includes(line))).toEqual([
      'Nobody died.',
      'Di was accused.',
      'Di was spared.',
    ]);
  });

  test('leaves out the roll call, the fingers, and what it says elsewhere', () => {
    const game = gameOf('werewolf', { mode: 'rollCall', rules: POINTING }).upTo('rollCall').pick('Ann');
    playOn(game, {}, { point: { Ann: ['Bo'] } });
    expect(recap(game, 'story').join()).not.toMatch(/is a Werewolf|pointed at/);
    expect(
      recap(played('werewolf bloody-mary', kill('Bo'), {}, {}, out('Ann')), 'story').join(),
    ).not.toContain('blame');
  });
});

test('a list has a finished game’s headline from its winner alone', () => {
  const headlines = [['village'], ['solo', 'tanner'], ['solo', 'red-wolf'], ['solo'], [null]].map(
    ([winner, id]) => listedHeadline(winner, BUNDLED_ROLES.get(id)),
  );
  expect(inWords(headlines)).toEqual([
    'The village wins',
    'The Tanner wins',
    'The Red Wolves win',
    'One player wins alone',
    'The game was ended early',
  ]);
  expect(inWords(phaseTitle('setup', 1))).toBe('Night 1');
});

test.each([
  ['werewolf werewolf', {}, 'The werewolves win', 'werewolf'],
  ['vampire vampire', {}, 'The vampires win', 'vampire'],
])('a win for %s has its title and color', (roles, night, title, team) => {
  expect(playedBy(5, roles, night, out('Cy')).board.ending.wins).toMatchObject([{ title, team }]);
});

test.each([
  [{ team: 'village' }, ['side.village']],
  [{ team: 'werewolf' }, ['side.werewolf']],
  [{ team: 'werewolf', hunts: false, power: 'inspect' }, ['side.ally', 'every-night.inspect']],
  [{ power: 'revenge', wakes: 'first-night' }, ['side.village', 'first-night.none', 'revenge']],
])('the table is taught a custom role with %j', (fields, lessons) => {
  const game = playOn(gameOf('werewolf own', { customRoles: [knight(fields)] }), [], ['explain']);
  const { parts } = viewFor(game.game, 'table').prompt.say.at(-1).args;
  expect(parts.map(({ key }) => key)).toEqual(lessons.map((lesson) => `lesson.${lesson}`));
});
