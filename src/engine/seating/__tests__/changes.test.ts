// Changes to a set-up at their limits, and what the moderator is asked first.
import { inWords } from '../../../../scripts/inWords';
import { gameOf } from '../../../../test/games';
import { BUNDLED_ROLES } from '../../../data/catalog';
import {
  canRebalance,
  collectionFor,
  completeDeck,
  deckChanges,
  EMPTY_SEAT,
  newSeating,
  nextStop,
  patchSeat,
  playersOf,
  previewList,
  proposeChange,
  rematchOf,
  setupOf,
  withCardSeen,
} from '..';
import { ANN, BO, CY, ED, knight, playedBy, playOn, sendHome } from '../../__tests__/helpers';
import { cards, EXTREME, only, owning } from '../../deck/__tests__/helpers';
import { withCard } from '../../scan';
import { withoutSpareCard } from '../ownDeck';

const SEVEN = 'werewolf seer bodyguard villager*4';
const NAMES = cards('Ann Bo Cy Di Ed Flo Gus');
const DEAL_AGAIN = expect.stringContaining('Collect them and deal again.');
const SHOW_AGAIN = 'Everyone gets a new card, and must be shown it.';

const deck = (text) => ({ deckId: null, deckName: null, roleIds: cards(text) });
const seated = (mode, text = SEVEN, names = NAMES) =>
  newSeating(
    deck(text),
    mode,
    1,
    names.map((name) => ({ ...EMPTY_SEAT, name })),
  );
/** The first seats hold the deck's first cards. */
const scanned = (text = SEVEN, count = 7) =>
  cards(text)
    .slice(0, count)
    .reduce((seating, roleId, seat) => patchSeat(seating, seat, { roleId }), seated('scan', text));
const after = (seating, ...changes) =>
  changes.reduce((table, change) => proposeChange(table, change, EXTREME, 2).seating, seating);
const asked = (seating, change) => inWords(proposeChange(seating, change, EXTREME, 2).consequences);
const held = ({ seats }) => seats.map(({ name, roleId }) => `${name} ${roleId}`);
const sorted = ({ roleIds }) => [...roleIds].sort();
const add = (...names) => ({ type: 'add', names });
const drop = (seat, roleId) => ({ type: 'drop', seat, roleId });

test('a new set-up has no pins, ticks or custom roles, and is no rematch', () => {
  expect(seated('quick')).toMatchObject({ requiredRoleIds: [], customRoles: [], pulled: [], rematch: false });
});

test.each([
  ['a 69th player', seated('quick', 'werewolf*14 villager*54'), add('Zed')],
  ['dropping one of five', seated('quick', 'werewolf villager*4'), drop(0)],
  ['dropping a seat that is gone', seated('quick'), drop(7)],
  ['a swap with a seat that is gone', seated('quick'), { type: 'swap', seat: 0, other: 7 }],
  ['a swap of a card with itself', seated('quick'), { type: 'swap', seat: 1, other: 1 }],
  ['a swap of scanned cards', scanned(), { type: 'swap', seat: 0, other: 1 }],
])('%s changes nothing, and asks nothing', (_, seating, change) => {
  expect(proposeChange(seating, change, EXTREME, 2)).toEqual({ seating, consequences: [] });
  expect(after(seating, change)).toBe(seating);
});

describe('another deck', () => {
  const start = (mode) => ({ type: 'start', deck: deck('werewolf*2 witch hunter mayor mason*2'), mode });

  test.each([
    ['scan', scanned(), [DEAL_AGAIN]],
    ['quick', seated('quick'), [DEAL_AGAIN]],
    ['noCards', seated('noCards'), [SHOW_AGAIN]],
    ['rollCall', seated('rollCall'), []],
  ])('remembers the cards that were out in the mode %s', (_, seating, questions) => {
    expect(asked(after(seating, { type: 'switch', mode: 'rollCall' }), start('rollCall'))).toEqual(questions);
  });

  test('from Play again unseats whoever was not in that game, though they share a name', () => {
    const seating = patchSeat(seated('rollCall'), BO, { photoId: 'bo.jpg' });
    const rematch = seated('rollCall', SEVEN, NAMES.slice(0, 6));
    expect(asked(seating, { type: 'playAgain', rematch })).toEqual(['Bo and Gus lose their seats.']);
  });
});

test('only leaving the walk round warns that cards have been seen', () => {
  const seen = withCardSeen({ ...seated('noCards'), walkAt: 0 });
  const to = (mode) => ({ type: 'switch', mode });
  expect(asked(seen, to('rollCall'))).toEqual([expect.stringContaining('already seen their cards')]);
  expect([asked(seen, to('noCards')), asked(after(seen, to('rollCall')), to('scan'))]).toEqual([[], []]);
});

test('the walk goes on round the table, and ends where nobody else is left', () => {
  const next = (walkAt, ...unseen) => {
    const seating = seated('noCards');
    return nextStop({
      ...seating,
      walkAt,
      seats: seating.seats.map((seat, at) => ({ ...seat, seen: !unseen.includes(at) })),
    });
  };
  expect([next(3, 1, 3, 5), next(5, 1, 3, 5), next(3, 3), next(null, 0, 2)]).toEqual([5, 1, null, 0]);
});

describe('the spare card', () => {
  const withSpare = (spareRoleId, text = 'werewolf seer drunk villager*4') => ({
    ...seated('rollCall', text),
    spareRoleId,
  });

  test('is one card fewer in My box', () => {
    const { box } = withoutSpareCard(owning(['base'], { villager: only(6) }), withSpare('villager'));
    expect([box.villager, withoutSpareCard(EXTREME, withSpare('mason')).box.mason]).toEqual([
      only(5),
      only(2),
    ]);
  });

  test('is not dealt to a player who comes back, and is drawn again if a new balance needs it', () => {
    const seating = {
      ...after(withSpare('villager', 'werewolf seer drunk mayor villager*3'), drop(0, 'mayor')),
      spareRoleId: 'mayor',
    };
    expect(after(seating, add('Zed'))).toMatchObject({
      spareRoleId: 'mayor',
      roleIds: expect.not.arrayContaining(['mayor']),
    });
    expect(asked(seating, { type: 'rebalance' })).toEqual(['Another card must be set aside.']);
  });

  test('needs no question when it comes or goes with a deck', () => {
    const start = (text) => ({ type: 'start', deck: deck(text), mode: 'rollCall' });
    expect(asked(withSpare('mayor'), start(SEVEN))).toEqual([]);
    expect(asked(seated('rollCall'), start('werewolf drunk villager*5'))).toEqual([]);
  });
});

describe('a custom role', () => {
  const [was, edited] = [knight({ weight: 2 }), knight({ weight: 5 })];
  const seating = completeDeck(seated('rollCall', 'werewolf own villager*5'), owning(['base'], {}, [was]));

  test('stays as the set-up received it', () => {
    const { index, offered } = collectionFor(seating, owning(['base'], {}, [edited]));
    expect([index.get('own'), offered.at(-1), index.has('seer')]).toEqual([was, was, true]);
  });

  test('is copied into a game only if its card is dealt', () => {
    const copied = (table) => setupOf(table, {}).customRoles;
    expect([seating, after(seating, drop(0, 'own'))].map(copied)).toEqual([[was], []]);
  });
});

describe('the deck', () => {
  test('gets back one card for each player who returns', () => {
    const smaller = after(scanned(), drop(2), drop(1));
    expect(after(smaller, add('Zed')).roleIds).toEqual([...smaller.roleIds, 'seer']);
    expect(sorted(after(smaller, add('X', 'Y', 'Z')))).toEqual(cards('bodyguard seer villager*5 werewolf'));
  });

  test('loses a card that nobody holds when an unscanned player leaves', () => {
    const seating = scanned('villager*4 werewolf seer bodyguard', 4);
    expect(sorted(after(seating, drop(6)))).toEqual(cards('seer villager*4 werewolf'));
    expect(asked(seating, drop(6))).toEqual([]);
  });

  test('needs no word or new balance for a card that a scan swapped in, unless the way to deal changes', () => {
    const seating = withCard(seated('scan'), 0, { roleId: 'hunter', cardCode: null }, BUNDLED_ROLES);
    expect([deckChanges(seating), canRebalance(seating, EXTREME)]).toEqual([[], false]);
    expect(deckChanges({ ...seating, mode: 'rollCall' })).toHaveLength(2);
  });
});

describe('a pasted list', () => {
  const list = (names, replaceAll) => ({
    type: 'seatList',
    names: cards(names),
    placing: { from: 0, replaceAll, addSeats: true },
  });

  test('fills the empty seats before it adds any', () => {
    const { seats } = after(seated('quick', SEVEN, NAMES.slice(0, 6)), list('Ann Zed', false));
    expect(seats.map(({ name }) => name)).toEqual([...NAMES.slice(0, 6), 'Ann', 'Zed']);
    expect(asked(seated('quick', SEVEN, NAMES.slice(0, 6)), list('Bo', false))).toEqual([]);
  });

  test('of everyone moves each scanned card with its holder', () => {
    expect(held(after(scanned(), list('Zed Cy Ann', true))).slice(0, 4)).toEqual([
      'Zed seer',
      'Cy bodyguard',
      'Ann werewolf',
      ' villager',
    ]);
  });

  test('says who would get no seat', () => {
    const placing = { from: 0, replaceAll: false, addSeats: false };
    const { rows } = inWords(
      previewList(seated('quick').seats, [{ name: 'Zed', likely: true }], {}, placing),
    );
    expect(rows[0].place).toBe('No seat left');
  });
});

describe('Play again', () => {
  const again = ({ game }) => rematchOf(game, { everyone: false, requiredRoleIds: [] }, EXTREME, 1);

  test('keeps five seats when too many went home', () => {
    const { seats, rematch } = again(playedBy(6, 'werewolf', {}, sendHome(BO), sendHome(CY)));
    expect([seats.map(({ name }) => name), rematch]).toEqual([['Ann', 'Di', 'Ed', 'Flo', ''], true]);
  });

  test('keeps the deck of a roll call that was not finished', () => {
    expect(sorted(again(gameOf('werewolf seer', { mode: 'rollCall' })))).toEqual(
      cards('seer villager*6 werewolf'),
    );
  });

  test('keeps who each player is, and takes “Seat 13” for no name wherever it sat', () => {
    const game = playOn(
      gameOf('werewolf', { players: 13 }),
      { type: 'rename', player: ANN, name: 'Anna', personId: 'anna' },
      { type: 'changeChairs', player: ED, other: 12 },
    );
    const players = playersOf(game.game);
    expect([players[ANN], players[ED]]).toEqual([
      { ...EMPTY_SEAT, name: 'Anna', personId: 'anna' },
      EMPTY_SEAT,
    ]);
  });
});
