import { inWords } from '../../../../scripts/inWords';
import { gameOf } from '../../../../test/games';
import { EMBLEMS } from '../../../data/emblems';
import { showingsFor } from '../showings';

const [ANN, BO, CY] = ['Ann', 'Bo', 'Cy'].map((name, at) => ({ name, seat: at + 1 }));
const pointing = (icon, ...players) => ({ kind: 'players', icon, players });

// Ann is the wolf, Bo holds the role, and Cy is the Seer.
test.each([
  ['seer', ['Ann'], 'Thumbs up', 'Ann is a wolf.', [], { kind: 'answer', icon: 'thumb-up' }],
  ['sorceress', ['Ann'], 'Thumbs down', 'Ann is not the Seer.', [], { kind: 'answer', icon: 'thumb-down' }],
  ['aura-seer', ['Cy'], 'Thumbs up', 'Cy has a special role.', [], { lead: expect.stringContaining('Cy') }],
  ['cursed', [], 'Thumbs down', 'Bo has not turned.', [], { icon: 'thumb-down' }],
  ['oracle', ['Cy'], 'Show: Seer', 'Cy is the Seer.', [], { kind: 'answer', title: 'Seer' }],
  ['minion', [], 'Point to Ann', 'The wolf is Ann.', ['Ann'], pointing(EMBLEMS.werewolves, ANN)],
  ['beholder', [], 'Point to Cy', 'The Seer is Cy.', ['Cy'], pointing(EMBLEMS.sighting, CY)],
  ['witch', [], 'Shake your head', 'Attacked tonight: nobody.', [], pointing(EMBLEMS.attack)],
  [
    'mummer',
    ['Di'],
    'Tap Di’s shoulder',
    'Point to Bo, whose votes they must copy.',
    ['Bo', 'Di'],
    pointing(EMBLEMS.hand, BO),
  ],
  [
    'illuminati',
    [],
    'Show every role',
    'Cy is the Seer. The rest are Villagers.',
    ['Ann', 'Cy'],
    { kind: 'players', players: [ANN, CY], detail: 'The rest are Villagers.' },
  ],
  [
    'the-count',
    [],
    'Fingers: 0 left, 1 right',
    '0 wolves on their left, as far as Flo, and 1 on their right.',
    [],
    { kind: 'numbers', left: 0, right: 1 },
  ],
  [
    'count-lycanthrope',
    [],
    'Wave to their left',
    'The Seer is on their left.',
    [],
    { kind: 'answer', icon: 'arrow-left-bold' },
  ],
  [
    'robber',
    ['Di'],
    'Tap Di’s shoulder',
    'Show them that they are now the Robber.',
    ['Di'],
    { kind: 'own', name: 'Di', team: 'village', detail: undefined },
  ],
])(
  'the %s, picking %j, is answered by hand, on the tiles and on a card',
  (roleId, taps, gesture, meaning, lit, face) => {
    const game = gameOf(`werewolf ${roleId === 'seer' ? 'villager' : roleId} seer`).upTo(roleId);
    for (const name of taps) game.tap(name);
    expect(game.prompt.gestures.at(-1)).toMatchObject({ gesture, meaning: expect.stringContaining(meaning) });
    expect(game.board.tiles.filter(({ pointedAt }) => pointedAt).map(({ name }) => name)).toEqual(lit);
    expect(inWords(showingsFor(game.game, 'moderator')).at(-1).face).toMatchObject(face);
  },
);

test.each([
  ['Cy', 'Make a metal noise', 'Bo is the nearest wolf to Cy.'],
  ['Hal', 'Make no noise', 'Bo is not the nearest wolf to Hal.'],
])(
  'an attack on %s has the Wolverine’s sound, and no card or line in the log',
  (victim, gesture, meaning) => {
    const game = gameOf('werewolf wolverine').upTo('werewolf');
    game.tap(victim);
    expect(game.prompt.gestures).toMatchObject([{ gesture, meaning }]);
    expect(showingsFor(game.game, 'moderator')).toEqual([]);
    expect(
      game
        .pick()
        .log()
        .filter(({ text }) => text.includes('nearest')),
    ).toEqual([]);
  },
);

test.each([
  ['cursed', { werewolf: 'Bo' }, 'Bo, the Cursed, is now a wolf.'],
  ['apprentice-seer', { werewolf: 'Cy' }, 'Bo, the Apprentice Seer, is now the Seer.'],
  ['frankensteins-monster', { werewolf: 'Cy' }, 'Monster, is now able to act as the Seer.'],
])('a change to the %s is logged, and shown at the next nightfall', (roleId, night, logged) => {
  const game = gameOf(`werewolf ${roleId} seer`).night(night).day();
  expect(game.log().map(({ text }) => text)).toContainEqual(expect.stringContaining(logged));
  expect(game.secrets).toEqual([`Tap Bo’s shoulder, and show that they are ${logged.split(', is ')[1]}`]);
  expect(game.prompt.gestures).toEqual([]);
});
