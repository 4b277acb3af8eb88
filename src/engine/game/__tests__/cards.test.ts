// The details of each step's card: its progress, its labels, its advice, and what it keeps from the table.
import { tableSetup } from '../../../../scripts/tableSetup';
import { gameOf } from '../../../../test/games';
import { ENGLISH } from '../../../data/messages/en';
import { ENGLISH_GRAMMAR } from '../../../data/messages/en/grammar';
import { EMPTY_DRAFT, viewFor } from '../..';
import {
  BO,
  callsTonight,
  changeRole,
  CY,
  DI,
  kill,
  knight,
  out,
  played,
  playedUnder,
  playOn,
  remove,
  sendHome,
  swap,
  texts,
} from '../../__tests__/helpers';
import { renderer } from '../../messages';

const pointing = (roles, night = {}) => playedUnder({ voting: 'plurality' }, roles, night, ['point']);

describe('the opening', () => {
  test('has the table count off if even one seat has no name', () => {
    const { seats } = tableSetup(['werewolf', ...Array(4).fill('villager')], {}, ['Ann', 'Bo', 'Cy', 'Di']);
    const lastLine = (changes) => gameOf('werewolf', { players: 5, ...changes }).prompt.say.at(-1);
    expect([{ seats }, {}, { mode: 'noCards' }].map(lastLine)).toEqual([
      'Count off clockwise, starting here with one, and remember your number.',
      'Now look at your card, and show it to nobody.',
      'Remember your card, and keep it to yourself.',
    ]);
  });

  test('lists the cards by team, and never by seat', () => {
    for (const roles of ['werewolf tanner witch minion hunter', 'hunter minion witch tanner werewolf']) {
      const listed = gameOf(roles).tableBoard.rolesInPlay.map(({ role }) => role.id);
      expect(listed).toEqual(['hunter', 'villager', 'witch', 'minion', 'werewolf', 'tanner']);
    }
  });

  test('can be skipped without losing the news', () => {
    expect(played('werewolf', sendHome(CY), ['skip']).prompt.say[0]).toBe('Cy has gone home.');
  });
});

describe('a call', () => {
  test('counts its place among tonight’s, and labels passing by whether there is a choice', () => {
    const game = gameOf('werewolf beholder seer').upTo('call');
    expect([game.prompt, game.pick().prompt]).toMatchObject([
      { progress: { step: 1, of: 3 }, confirmLabel: 'Next', options: [] },
      { progress: { step: 2, of: 3 }, confirmLabel: 'No choice', options: [], seconds: null },
    ]);
  });

  test('is timed for the pack alone, once a Time Bandit has died at night', () => {
    const game = played('werewolf time-bandit seer', kill('Bo'), {}).upTo('werewolf');
    expect([game.prompt.seconds, game.pick().prompt.seconds]).toEqual([5, null]);
  });

  test('keeps the eyes of one role open between its calls, and not Cupid’s for the lovers', () => {
    const game = playedUnder({ witchUses: 'one-each' }, 'werewolf witch cupid').upTo('cupid');
    expect(game.prompt.sayAfter).toBe('Cupid, close your eyes.');
    expect(game.upTo('witch').prompt.sayAfter).toBeNull();
    expect(game.pick().prompt.say[0]).toBe('To use your poison, point to its victim.');
  });

  test('that nobody answers suggests a pause of 3 to 8 seconds, and the same taps', () => {
    for (const seed of [1, 2, 3, 4, 5]) {
      const game = playOn(gameOf('werewolf seer', { seed }), sendHome(BO)).upTo('seer');
      expect(game.prompt).toMatchObject({ pretend: true, decoy: true });
      expect(game.secrets[0]).toMatch(/^Pretend: nobody will wake\. Wait about [3-8] seconds, and tap as if/);
    }
  });

  test('is a decoy when the table knows why it fails, and is played along with when not', () => {
    const sick = (reveal) => playedUnder({ reveal }, 'werewolf diseased', kill('Bo'), {}).upTo('werewolf');
    expect([sick('role').prompt.decoy, sick('none').prompt.decoy]).toEqual([true, false]);
    expect(sick('none').secrets).toEqual([
      'Ann wakes. The wolves are too sick to kill tonight. Play along, and signal nothing.',
    ]);
  });

  test('goes straight to the holder who can still act', () => {
    const game = played('werewolf huntress huntress', { huntress: 'Flo' }, {}).upTo('huntress');
    expect([game.prompt.decoy, game.tile('Cy').barred]).toEqual([false, 'Cy must pick someone else.']);
  });

  test('warns on the first night of a card whose name is part of another’s', () => {
    const warns = (game, id) =>
      game.upTo(id).prompt.say[0].startsWith('This next call is for the card that says just');
    expect(warns(played('werewolf seer aura-seer'), 'seer')).toBe(true);
    expect(warns(played('werewolf the-count count-dracula'), 'the-count')).toBe(true);
    expect(warns(played('werewolf seer aura-seer'), 'aura-seer')).toBe(false);
    expect(warns(played('werewolf seer aura-seer', {}, {}), 'seer')).toBe(false);
  });

  test('comes in an order that owes nothing to the seats, when two custom roles wake alike', () => {
    const customRoles = ['Ant', 'Bee', 'Cat'].map((name) => ({
      ...knight({ name, power: 'mark' }),
      id: name,
    }));
    for (const roles of ['Ant Bee Cat', 'Cat Ant Bee', 'Bee Cat Ant'])
      expect(callsTonight(gameOf(`werewolf ${roles}`, { customRoles }))).toEqual([
        'Werewolves',
        'Ant',
        'Bee',
        'Cat',
      ]);
  });

  test('is a role’s own, though another has the same power', () => {
    const game = gameOf('werewolf empath evil-empath seer');
    const awake = (id) => game.upTo(id).board.tiles.flatMap((tile) => (tile.awake ? tile.name : []));
    expect(['empath', 'evil-empath'].map(awake)).toEqual([['Bo'], ['Cy']]);
  });

  test('goes on to its second holder after a correction, and is not reopened for a new one', () => {
    const game = gameOf('werewolf seer seer').upTo('seer').pick('Ann');
    game.send(changeRole(DI, 'mayor'));
    expect([game.prompt.title, game.tile('Cy').awake]).toEqual(['Seer', true]);
    const witch = playedUnder({ witchUses: 'one-each' }, 'werewolf witch').upTo('witch').pick();
    witch.send(swap(BO, CY));
    expect(witch.pick('Di').out).toEqual(['Di']);
  });

  test('is skipped only once the table knows every holder to be gone', () => {
    const called = (roles, ...steps) =>
      callsTonight(playedUnder({ callDeadRoles: false }, `werewolf ${roles}`, {}, ...steps)).includes('Seer');
    expect(called('seer', out('Bo'))).toBe(false);
    expect(called('seer', {}, sendHome(BO))).toBe(true);
    expect(called('seer seer', out('Bo'))).toBe(true);
    expect(called('seer seer', changeRole(CY, 'villager'), out('Bo'))).toBe(true);
  });

  test('of a card that is corrected in before the first is made in its place', () => {
    const game = gameOf('werewolf seer').upTo('nightfall');
    game.send(changeRole(CY, 'bodyguard'));
    expect(callsTonight(game)).toEqual(['Bodyguard', 'Werewolves', 'Seer']);
  });
});

describe('a roll call', () => {
  const rollCall = (roles) => gameOf(roles, { mode: 'rollCall' }).upTo('rollCall');

  test('counts the shows of hands apart from the calls', () => {
    const game = rollCall('werewolf seer hunter mayor prince');
    const steps = ['Ann', 'Bo', 'Cy', 'Di'].map((name) => [game.prompt.progress, game.pick(name)][0]);
    expect(steps.map(({ step, of }) => `${step}/${of}`)).toEqual(['1/3', '2/3', '3/3', '1/2']);
  });

  test('says what skipping a card does, and how many would be skipped', () => {
    const game = rollCall('werewolf werewolf hunter');
    expect(game.secrets).toEqual([
      'Tap the player with this card. Whoever holds a skipped card counts as a Villager until you change their role.',
    ]);
    game.pick().tap('Ann');
    expect(game.prompt.confirmLabel).toBe('Skip 1 card');
    game.tap('Bo');
    expect(game.prompt.confirmLabel).toBe('Next');
  });

  test('makes Villagers of the rest, though its last card is skipped', () => {
    const game = rollCall('werewolf seer').pick('Ann').pick();
    expect(game.tile('Bo')).toMatchObject({ role: null, team: null, wolf: false, gainedRoles: [] });
    expect(game.pick().tile('Bo').role.id).toBe('villager');
  });
});

describe('the day', () => {
  test.each([
    ['end-day', [], 'End day'],
    ['draw', [], 'Call a draw'],
    ['assassin@1', ['Cy'], 'Confirm'],
  ])('confirms %s %j as “%s”', (option, names, label) => {
    const game = played('werewolf assassin', {}, {}, {}, {}, {});
    game.choose(option);
    for (const name of names) game.tap(name);
    expect(game.prompt.confirmLabel).toBe(label);
  });

  test.each([
    ['after two whole rounds with no death', [{}, {}, {}, {}, {}], true],
    ['though someone has gone home', [{}, {}, {}, sendHome(CY), {}, {}], true],
    ['two rounds after a night’s death', [kill('Cy'), {}, {}, {}, {}], true],
    ['but not on the second day', [{}, {}, {}], false],
    ['nor within two rounds of a vote', [{}, out('Cy'), {}, {}, {}], false],
  ])('offers a draw %s', (_, steps, offered) => {
    expect(
      played('werewolf', ...steps)
        .prompt.say.join()
        .includes('call it a draw'),
    ).toBe(offered);
  });

  test('says that the voting must go on only after a first verdict', () => {
    const game = played('werewolf innocent', kill('Bo'));
    expect(game.prompt.say.at(-1)).toContain('Talk it over');
    expect(playOn(game, ['eliminate', 'Cy']).prompt.say.at(-1)).toContain('The voting must go on.');
  });

  test('lets nobody accuse a player who is away', () => {
    const game = played('werewolf old-woman', { 'old-woman': 'Cy' });
    game.choose('accuse');
    expect(game.tile('Cy').barred).toBe('Cy is away today.');
  });

  test('warns of the Tanner only when the vote is on him', () => {
    const warned = (game) => game.secrets.join().includes('wins if voted out');
    const chosen = (game, option, name) => {
      game.choose(option);
      game.tap(name);
      return game;
    };
    expect(['Bo', 'Cy'].map((name) => warned(played('werewolf tanner', {}, ['accuse', name])))).toEqual([
      true,
      false,
    ]);
    expect(warned(chosen(played('werewolf tanner', {}), 'accuse', 'Bo'))).toBe(false);
    const most = chosen(pointing('werewolf tanner'), 'most', 'Bo');
    expect([warned(most), most.prompt.confirmLabel, most.prompt.decision]).toEqual([
      true,
      'Eliminate Bo',
      null,
    ]);
  });

  test('reminds of the Mayor once at each kind of vote, and ahead of it at dawn', () => {
    const reminder = [expect.stringContaining('counts twice')];
    const game = gameOf('werewolf mayor ghost').upTo('dawn');
    expect(texts(game.prompt.dayAhead)).toEqual([expect.stringContaining('one letter'), ...reminder]);
    playOn(game, [], ['accuse', 'Di']).choose('eliminate');
    expect([game.secrets, game.prompt.dayAhead]).toEqual([reminder, []]);
    expect(pointing('werewolf mayor').pick('Di', 'Bo').secrets).toEqual(reminder);
  });

  test('shows what a deadly look would do before it is confirmed', () => {
    const game = played('werewolf assassin', {});
    game.choose('assassin@1');
    game.tap('Cy');
    expect(game.secrets.at(-1)).toBe('Bo, the Assassin, caught the eye of Cy.');
  });
});

describe('while everyone points', () => {
  test('a tile shows its count, a finger counts once, and the tallies have no buttons', () => {
    const game = pointing('werewolf').pick('Cy', 'Ann', 'Bo');
    expect([game.tile('Cy').votes, game.tile('Di').votes]).toEqual([2, null]);
    expect(game.prompt.options.map(({ id }) => id)).toEqual(['most', 'end-day']);
    for (const name of ['Di', 'Ed']) game.tap(name);
    expect([game.tile('Ann').barred, game.tile('Ed').handUp]).toEqual(['Ann points at Cy.', true]);
  });

  test('a player who leaves takes their finger and their count along, and the news is read once', () => {
    const game = pointing('werewolf').pick('Cy', 'Ann').pick('Ed', 'Bo', 'Flo').pick('Gus', 'Di');
    playOn(game, sendHome(BO), sendHome(CY), sendHome(DI));
    expect(game.board.day).toMatchObject({
      votesNeeded: null,
      pointing: { runoff: [], counts: [{ accused: 4, hands: 1, voters: [5] }] },
    });
    expect(game.pick('Hal', 'Ann').prompt.say).toEqual(['Keep pointing while I count.']);
  });

  test('fingers that count for nothing spare their target', () => {
    const game = playOn(pointing('werewolf furry'), { type: 'dayClockRanOut' }).pick('Cy', 'Bo');
    expect(game.secrets.at(-1)).toContain('Bo, the Furry, can’t vote to eliminate');
    expect(game.pick().prompt.say[0]).toBe('Cy is spared.');
  });
});

test.each([
  ['nightfall, where a role can change', 'cursed', [{}, {}], /hold the eye/],
  ['the first nightfall', 'cursed', [['skip']], null],
  ['nightfall, where none can', 'seer', [{}, {}], null],
  ['a day on which a bite may wait', 'vampire', [{}], /Record every accusation/],
  ['such a day, though the Vampire is gone', 'vampire', [{}, remove(BO)], /Record every accusation/],
  ['such a day, after its vote', 'vampire', [{}, ['eliminate', 'Cy']], null],
  ['any other day', 'seer', [{}], null],
])('with secrets hidden, the reminder to peek at %s goes by the deck', (_, id, steps, reminder) => {
  const game = played(`werewolf ${id}`, ...steps);
  const { covered, notes } = game.tableBoard.prompt;
  expect([covered, texts(notes)]).toEqual(reminder ? [true, [expect.stringMatching(reminder)]] : [false, []]);
  expect(game.prompt.covered).toBe(false);
});

test('the name that is printed on a card is read only to a table that holds cards', () => {
  const render = renderer({ ...ENGLISH_GRAMMAR, messages: ENGLISH, roles: { seer: { name: 'Seherin' } } });
  const cast = (mode) =>
    render(viewFor(gameOf('werewolf seer', { mode }).pick().game, 'table').prompt.say[0]);
  expect(['quick', 'noCards'].map(cast)).toEqual([
    'On the village’s side, we have 6 Villagers and the Seherin (Seer).',
    'On the village’s side, we have 6 Villagers and the Seherin.',
  ]);
});

test('the lovers are told of the tap first, and one who has gone home does not wake', () => {
  const game = playOn(gameOf('werewolf cupid').upTo('cupid').pick('Cy', 'Di'), {
    ...sendHome(CY),
    quietly: true,
  });
  expect([...game.prompt.say.slice(0, 2), game.secrets[0]]).toEqual([
    'If I tap your shoulder now, you are one of the two lovers.',
    'Lovers, open your eyes.',
    expect.stringMatching(/^Di wakes\./),
  ]);
});

test('a role that came late is taught its signs once', () => {
  const game = played('werewolf', {}, changeRole(BO, 'seer'), {});
  const isTaught = () => game.upTo('seer').prompt.say.join().includes('Thumbs up');
  expect(isTaught()).toBe(true);
  game.night().day();
  expect(isTaught()).toBe(false);
});

test.each([
  ['thumb-up', 'Thumbs up', 'seer', [], ['Ann']],
  ['thumb-down', 'Thumbs down', 'seer', [], ['Ed']],
  ['hand-pointing-right', 'Point to Bo', 'beholder', [], []],
  ['cancel', 'Shake your head', 'beholder', [sendHome(BO)], []],
  ['close-thick', 'Cross your arms', 'den-mother', [sendHome(BO)], []],
])('the picture %s goes with “%s”', (icon, gesture, id, steps, names) => {
  const game = played('werewolf seer beholder den-mother', ...steps).upTo(id);
  for (const name of names) game.tap(name);
  expect(game.prompt.gestures).toMatchObject([{ icon, gesture }]);
});

describe('at dawn', () => {
  test('the dying are named by seat, whoever attacked first', () => {
    const game = gameOf('werewolf huntress reanimator').upTo('werewolf').pick('Flo').pick('Di');
    expect([game.prompt.say, game.pick().prompt.say]).toEqual([
      ['The sun rises. Everyone, open your eyes.', 'Di is at death’s door. Show no card yet.'],
      ['Flo is at death’s door. Show no card yet.'],
    ]);
  });

  test('a question in silence comes before the words that wake the table', () => {
    const game = gameOf('werewolf huntress reanimator grave-robber').upTo('werewolf').pick('Bo').pick('Di');
    expect(game.prompt).toMatchObject({ title: 'Grave Robber', say: [] });
  });

  test('a pause for a player who has gone home lights no tile', () => {
    const game = playedUnder({ reveal: 'none' }, 'werewolf reanimator', sendHome(BO))
      .upTo('werewolf')
      .pick('Di');
    expect([game.prompt.title, game.tile('Bo').awake]).toEqual(['Reanimator', false]);
  });
});

test('taps outlast a note, and go with a call or a choice that a correction has closed', () => {
  const game = gameOf('werewolf seer').upTo('werewolf');
  game.tap('Di');
  expect(playOn(game, { type: 'note', player: null, text: 'Hm' }).tile('Di').picked).toBe(true);
  const asked = played('werewolf hunter hunter', {}, remove(BO), remove(CY));
  asked.tap('Ed');
  expect(playOn(asked, changeRole(CY, 'hunter-wolf'), changeRole(BO, 'mayor')).prompt).toMatchObject({
    title: 'Hunter Wolf',
    lastPicked: null,
  });
  const day = played('werewolf assassin', {});
  day.choose('assassin@1');
  expect(playOn(day, sendHome(BO)).game.draft).toEqual(EMPTY_DRAFT);
});

test('a pick is asked for until it is full, and one player is enough for the most votes', () => {
  const game = gameOf('werewolf').upTo('werewolf');
  game.tap('Di');
  expect(game.prompt.decision).toBeNull();
  const vote = pointing('werewolf');
  vote.choose('most');
  expect(vote.prompt.decision.ask).toBe('Tap a player');
  vote.choose('end-day');
  expect(vote.prompt.decision).toBeNull();
});
