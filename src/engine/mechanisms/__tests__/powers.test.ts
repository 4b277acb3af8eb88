// How shared mechanisms behave at their edges: heirs, pauses, and the last two players.
import { gameOf } from '../../../../test/games';
import {
  badgesOn,
  BO,
  callsTonight,
  CY,
  kill,
  knight,
  out,
  played,
  playedBy,
  playedUnder,
  playOn,
  remove,
  sendHome,
  texts,
} from '../../__tests__/helpers';

describe('Frankenstein’s Monster', () => {
  const gained = (game) => game.tile('Bo').gainedRoles.map(({ id }) => id);

  test.each('cursed lycan old-man apprentice-seer spoiler blind-mary wolf-cub tanner hoodlum'.split(' '))(
    'gains nothing of what a %s simply is',
    (id) => expect(gained(played(`werewolf frankensteins-monster ${id}`, {}, out('Cy')))).toEqual([]),
  );

  test('gains an ability once', () => {
    const game = played('werewolf frankensteins-monster seer seer', kill('Cy'), out('Di'));
    expect(gained(game)).toEqual(['seer']);
    expect(game.secrets).toEqual(['Tap Bo’s shoulder, and show that they are now able to act as the Seer.']);
  });
});

test.each([
  ['doppelganger', true],
  ['frankensteins-monster', true],
  ['grave-robber', true],
  ['mayor', false],
])('while a %s lives, a dead Seer is still called: %s', (id, called) => {
  const game = playedUnder({ callDeadRoles: false }, `werewolf seer ${id}`, {});
  playOn(game, { ...remove(BO), quietly: true }, {});
  expect(callsTonight(game).includes('Seer')).toBe(called);
});

describe('a change of role', () => {
  test('that a player saw at their own call needs no tap, and one made before nightfall does', () => {
    expect(played('werewolf robber seer', { robber: 'Cy' }, {}).secrets).toEqual([]);
    const game = played('werewolf seer apprentice-seer', {}, {}, sendHome(BO));
    expect(game.secrets.at(-1)).toBe('Tap Cy’s shoulder, and show that they are now the Seer.');
  });

  test('is shown once, as it stands at nightfall', () => {
    const night = { doppelganger: 'Cy', werewolf: 'Cy' };
    const game = played('werewolf doppelganger apprentice-seer seer', night, out('Di'));
    expect(game.secrets).toEqual(['Tap Bo’s shoulder, and show that they are now the Seer.']);
    expect(game.night().day().secrets).toEqual([]);
  });

  test('into a wolf happens once, and a second bite kills', () => {
    const sasquatch = played('werewolf sasquatch', {}, {});
    expect(sasquatch.secrets.at(-1)).toBe('Tap Bo’s shoulder, and show that they are now a wolf.');
    expect(sasquatch.night().day().secrets).toEqual([]);
    expect(played('werewolf cursed', kill('Bo'), {}, kill('Bo')).out).toEqual(['Bo']);
  });

  test('comes to the Drunk even on a night when no village power works', () => {
    const game = playOn(
      gameOf('werewolf drunk outcast', { spareRoleId: 'mayor' }),
      {},
      {},
      {},
      out('Cy'),
      {},
    );
    expect([game.tile('Bo').role.id, game.tile('Bo').dealtRole.id]).toEqual(['mayor', 'drunk']);
  });
});

describe('the pause for a role that may speak up', () => {
  /** Who is asked, in turn, after this answer. */
  function asked(game, ...answer) {
    const names = [];
    for (game.answer(...answer); game.prompt.kind === 'trigger'; game.answer())
      names.push(...game.board.tiles.filter(({ awake }) => awake).map(({ name }) => name));
    return names;
  }
  const overturned = { eliminate: 'Ed', magistrate: true };

  test.each([
    ['ends once the table has seen the power used', 'magistrate', {}, [overturned], []],
    ['ends once the table has seen the card', 'magistrate', {}, [out('Bo')], []],
    ['goes on while a dead holder’s card is hidden', 'magistrate', { reveal: 'none' }, [out('Bo')], ['Bo']],
    ['ends with a holder who used the power', 'magistrate', { reveal: 'none' }, [overturned, remove(BO)], []],
    ['comes back when there may be an heir', 'magistrate doppelganger', {}, [overturned, remove(BO)], ['Bo']],
    ['waits for that while the holder lives', 'magistrate doppelganger', {}, [overturned], []],
    ['goes to the holder who can act', 'martyr martyr', { reveal: 'none' }, [remove(BO), {}], ['Cy']],
    [
      'comes once when neither can',
      'martyr martyr',
      { reveal: 'none' },
      [remove(BO), remove(CY), {}],
      ['Bo'],
    ],
    ['owes nothing to another role’s', 'hunter martyr', { reveal: 'none' }, [remove(CY), {}], ['Cy']],
  ])('%s', (_, roles, rules, steps, names) => {
    const game = playedUnder(rules, `werewolf ${roles}`, {}, ...steps, {});
    expect(asked(game, 'eliminate', 'Flo')).toEqual(names);
  });

  test('follows a vote to spare only while the Magistrate may still rule', () => {
    expect(asked(played('werewolf magistrate', {}, ['accuse', 'Flo']), 'spare')).toEqual(['Bo']);
    expect(asked(played('werewolf magistrate', {}, overturned, {}, ['accuse', 'Flo']), 'spare')).toEqual([]);
  });

  test('is not made for a Teenage Werewolf whose card has been shown', () => {
    expect(asked(played('werewolf teenage-werewolf', {}, ['eliminate', 'Bo']), 'end-day')).toEqual([]);
  });
});

test.each([
  ['matchmaker', 'seer', true],
  ['matchmaker', 'empath', true],
  ['matchmaker', 'revealer', true],
  ['matchmaker', 'dreamwolf', true],
  ['matchmaker', 'blighted', true],
  ['matchmaker', 'own', true],
  ['nosferatu', 'villager', true],
  ['matchmaker', 'huntress', false],
  ['matchmaker', 'werewolf', false],
])('a %s who is left with a %s has nothing to fear, and wins: %s', (loner, other, wins) => {
  const customRoles = [knight({ power: 'kill', wakes: 'first-night' })];
  const game = playOn(gameOf(`${loner} ${other}`, { players: 3, customRoles }), {}, out('Cy'));
  expect(game.board.ending?.wins[0].players).toEqual(wins ? [0] : undefined);
});

test.each([
  ['blighted', [kill('Bo'), {}, { blighted: 'Cy' }]],
  ['red-wolf', [{ 'red-wolf': 'Cy' }]],
])('the %s’s attack is a wolf’s, which a Tough Guy outlasts by a night', (id, steps) => {
  const game = played(`werewolf ${id} tough-guy`, ...steps);
  expect([game.out, badgesOn(game, 'Cy')]).toEqual([[], ['Wounded']]);
});

test('a Tough Guy who is mauled twice dies of his wounds once, and the wolves are to blame', () => {
  const night = { cupid: ['Cy', 'Ed'], werewolf: 'Cy', 'outsider-wolf': 'Cy' };
  const game = played('werewolf outsider-wolf tough-guy cupid blind-mary', night, {}, {});
  expect(texts(game.log()).filter((text) => text.includes('gave in'))).toHaveLength(2);
  expect([game.out, game.tile('Ed').team]).toEqual([['Cy', 'Ed'], 'village']);
});

test('only the pack’s attack on the Wise Old Man gives the Seer a second check', () => {
  const checks = (attacker) =>
    gameOf('werewolf huntress wise-old-man seer').upTo(attacker).pick('Cy').upTo('seer').prompt.pick.count;
  expect(['werewolf', 'huntress'].map(checks)).toEqual([2, 1]);
});

test('the Dreamwolf sleeps through the dawn at which a wolf dies, and hunts from the next night', () => {
  const game = played('werewolf dreamwolf huntress werewolf', { huntress: 'Di' }, {});
  expect(game.upTo('werewolf').tile('Bo').awake).toBe(true);
  const both = playedUnder({ doubleUntil: 4 }, 'werewolf dreamwolf werewolf', kill(['Cy', 'Bo']));
  expect(both.out).toEqual(['Cy']);
  const early = played('werewolf dreamwolf werewolf', sendHome(CY));
  expect(early.upTo('werewolf').tile('Bo').awake).toBe(true);
});

test('a death by day that was no vote leaves the Starving Wolf hungry', () => {
  const night = { werewolf: 'Flo', 'starving-wolf': 'Gus' };
  const game = playedBy(10, 'werewolf starving-wolf assassin', {}, { assassin: 'Di' }, night);
  expect(game.out).toEqual(['Di', 'Flo', 'Gus']);
});

test('a Tough Girl who is left with a Vampire has faced down no wolf', () => {
  const game = playedBy(3, 'vampire tough-girl ghost', {});
  expect(game.board.ending.winner).toBe('vampire');
});

test('two Spoilers both steal the win, and two who win alike share one', () => {
  const winners = (game) => game.board.ending.wins.map(({ players }) => game.namesOf(players));
  expect(winners(played('werewolf spoiler spoiler', {}, out('Ann')))).toEqual([['Bo'], ['Cy']]);
  expect(winners(playedBy(5, 'red-wolf red-wolf', {}, out('Cy')))).toEqual([['Ann', 'Bo']]);
});

test('each role’s first-night choice is its own, and a Blob that chose no way does not spread', () => {
  const game = played('werewolf nostradamus the-blob', { nostradamus: 'village', 'the-blob': 'left' });
  expect(badgesOn(game, 'Di')).toEqual(['Absorbed']);
  expect(played('werewolf the-blob', {}).board.tiles.flatMap(({ badges }) => badges)).toEqual([]);
});

test('two ties are two: a death takes only those who are tied to it', () => {
  const night = { necromancer: ['Di', 'Ed'], matchmaker: ['Flo', 'Gus'], werewolf: 'Di' };
  const game = played('werewolf necromancer matchmaker', night);
  expect(game.out).toEqual(['Di', 'Ed']);
  expect(texts(game.log()).filter((text) => text.includes('together'))).toEqual([
    'Bo, the Necromancer, bound Di and Ed together.',
    'Cy, the Matchmaker, tied Flo and Gus together.',
  ]);
});

test('dawn reminds the moderator once of all who were bitten and still live', () => {
  const game = gameOf('werewolf werewolf werewolf vampire nosferatu', { players: 12 });
  game.upTo('werewolf').pick('Flo').pick('Flo').pick('Gus', 'Hal');
  expect(game.secrets.filter((note) => note.includes('accused twice'))).toEqual([
    'Gus and Hal were bitten, and die today if anyone is accused twice.',
  ]);
  expect(playOn(game.pick(), ['accuse', 'Jo']).secrets).toEqual([]);
});
