import { OWL, plainRoles, setupFor, SEVEN_NAMES, SEVEN_ROLES } from '../../../../test/storage/samples';
import { indexRoles } from '../../../data/catalog';
import { play, startGame, summarize } from '../..';
import { offeredRoles } from '../../catalog';
import { startProblem } from '../../deck';
import { DEFAULT_HOUSE_RULES, type DealMode } from '../../game/record';
import { beginProblem, setupOf, spareCardOf } from '../begin';
import { hasScannedCards, losesWork, newSeating, redeal, rematchOf } from '../deal';
import { addPlayer, deckChange, dropPlayer } from '../players';
import { moveSeat, patchSeat } from '../seats';
import { EMPTY_SEAT, type Seating } from '../types';

const index = indexRoles([OWL]);
const OWNED = { index, offered: offeredRoles(['extreme'], [OWL]), box: {} };
const START = { id: 'g', seed: 1, startedAt: '2027-01-01T20:00:00.000Z', rules: DEFAULT_HOUSE_RULES };
const PLAYERS = SEVEN_NAMES.map((name) => ({ ...EMPTY_SEAT, name, photoId: `${name}.jpg` }));

const deck = (roleIds: string[]) => ({ deckId: null, deckName: null, roleIds });
const seated = (mode: DealMode) => newSeating(deck(SEVEN_ROLES), mode, 1, PLAYERS);
const scanned = () =>
  SEVEN_ROLES.reduce((seating, roleId, seat) => patchSeat(seating, seat, { roleId }), seated('scan'));
const cards = ({ seats }: Seating) => seats.map((seat) => seat.roleId);
const names = ({ seats }: Pick<Seating, 'seats'>) => seats.map((seat) => seat.name);

function wolfSeats(wolves: number, deals: number): Map<string, number> {
  const roleIds = [...Array(wolves).fill('werewolf'), ...Array(6).fill('villager')];
  const counts = new Map<string, number>();
  for (let seed = 0; seed < deals; seed++) {
    const held = cards(newSeating(deck(roleIds), 'quick', seed))
      .flatMap((id, seat) => (id === 'werewolf' ? seat : []))
      .join();
    counts.set(held, (counts.get(held) ?? 0) + 1);
  }
  return counts;
}

describe('a Quick Play deal', () => {
  it('gives each of 7 seats the wolf about 100 times in 700', () => {
    expect([...wolfSeats(1, 700).values()].filter((count) => Math.abs(count - 100) <= 28)).toHaveLength(7);
  });

  it('gives every pair of 8 seats the two wolves in 1,000 deals', () => {
    expect(wolfSeats(2, 1000).size).toBe(28);
  });

  it('begins with card i in seat i, and "Seat N" for a name that cannot be seen', () => {
    const typed = ['  Ada   May ', '   ', '\u200b'].map((name) => ({ ...EMPTY_SEAT, name }));
    const seating = newSeating(deck([...plainRoles(4), OWL.id]), 'quick', 9, typed);
    const setup = setupOf(seating, OWNED, START);
    expect(names(setup)).toEqual(['Ada May', 'Seat 2', 'Seat 3', 'Seat 4', 'Seat 5']);
    expect(summarize(startGame(setup)).players.map((player) => player.roleId)).toEqual(cards(seating));
    expect(setup.customRoles).toEqual([OWL]);
  });
});

it('says why a game cannot begin', () => {
  const halfWolves = newSeating(
    deck([...Array(4).fill('werewolf'), ...Array(4).fill('villager')]),
    'quick',
    1,
  );
  expect(
    [seated('quick'), seated('rollCall'), scanned()].map((seating) => beginProblem(seating, index)),
  ).toEqual([null, null, null]);
  expect(beginProblem(seated('scan'), index)).toBe('7 players still need a card.');
  expect(beginProblem(patchSeat(seated('quick'), 3, { name: 'ADA' }), index)).toBe(
    'Check the name in seat 4.',
  );
  expect(beginProblem(halfWolves, index)).toMatch(/wolves win at the deal/);
});

it('keeps names and faces, and takes the cards back, when the way to deal changes', () => {
  expect(redeal(scanned(), 'rollCall', 2).seats).toEqual(PLAYERS);
  expect(cards(redeal(seated('rollCall'), 'quick', 2)).sort()).toEqual([...SEVEN_ROLES].sort());
});

it('moves a scanned card with its holder, but leaves a stacked deck in its order', () => {
  expect(names(moveSeat(seated('quick'), 0, 2)).slice(0, 4)).toEqual(['Ben', 'Cy', 'Ada', 'Di']);
  expect(cards(moveSeat(seated('quick'), 0, 6))).toEqual(cards(seated('quick')));
  expect(moveSeat(scanned(), 0, 2).seats[2]).toMatchObject({
    name: 'Ada',
    photoId: 'Ada.jpg',
    roleId: 'werewolf',
  });
});

it('plays again with the deck, the current names and the faces', () => {
  const setup = setupFor({
    roles: SEVEN_ROLES,
    names: ['Ada', 'Ben'],
    photoIds: ['a.jpg'],
    mode: 'scan',
    deckName: 'Friday',
  });
  const { game } = play(startGame(setup), { type: 'rename', seat: 1, name: 'Benji' }, START.startedAt);
  const seating = rematchOf(setup, summarize(game), 2);
  expect(seating).toMatchObject({ mode: 'scan', deckName: 'Friday', roleIds: SEVEN_ROLES, rematch: true });
  expect(seating.seats.slice(0, 3)).toEqual([
    { ...EMPTY_SEAT, name: 'Ada', photoId: 'a.jpg' },
    { ...EMPTY_SEAT, name: 'Benji' },
    EMPTY_SEAT,
  ]);
});

it('knows when a new set-up would lose a player or a scanned card', () => {
  const next = (count: number) => newSeating(deck(plainRoles(count)), 'quick', 1, PLAYERS);
  expect([
    losesWork(seated('quick'), next(9)),
    losesWork(seated('quick'), next(6)),
    losesWork(scanned(), next(9)),
  ]).toEqual([false, true, true]);
});

describe('adding and dropping players', () => {
  it('says which card to add or take out, and nothing once the two cancel out', () => {
    const grown = addPlayer(seated('quick'), 'Hal', OWNED, 2);
    expect(deckChange(grown, index)).toBe('Add to the deck: Villager × 1.');
    expect(deckChange(dropPlayer(seated('quick'), 0, OWNED, 2), index)).toBe(
      'Take out of the deck: Villager × 1.',
    );
    const swapped = dropPlayer(grown, 0, OWNED, 3);
    expect([names(swapped), swapped.roleIds, deckChange(swapped, index)]).toEqual([
      [...SEVEN_NAMES.slice(1), 'Hal'],
      SEVEN_ROLES,
      null,
    ]);
  });

  it('deals a playable deck at every size, and stops at 5 and 68', () => {
    let seating = seated('quick');
    const sizes: number[] = [];
    for (let turn = 0; turn < 130; turn++) {
      seating = turn < 65 ? addPlayer(seating, '', OWNED, turn) : dropPlayer(seating, 0, OWNED, turn);
      sizes.push(seating.seats.length);
      expect([cards(seating).sort(), startProblem(seating.roleIds, index)]).toEqual([
        [...seating.roleIds].sort(),
        null,
      ]);
    }
    expect([Math.min(...sizes), Math.max(...sizes)]).toEqual([5, 68]);
  });

  it('keeps a card that a scan swapped in, and says both what goes in and what comes out', () => {
    const roleIds = SEVEN_ROLES.map((id) => (id === 'bodyguard' ? 'hunter' : id));
    expect(deckChange(addPlayer({ ...seated('scan'), roleIds }, 'Hal', OWNED, 2), index)).toBe(
      'Add to the deck: Hunter × 1 and Villager × 1. Take out of the deck: Bodyguard × 1.',
    );
  });

  it('returns to the first deck when as many come back as left', () => {
    const roleIds = 'werewolf werewolf seer hunter witch cupid prince bodyguard lycan'.split(' ');
    let seating = newSeating(deck(roleIds), 'quick', 1);
    for (let turn = 0; turn < 4; turn++) seating = dropPlayer(seating, 0, OWNED, turn);
    for (let turn = 0; turn < 4; turn++) seating = addPlayer(seating, '', OWNED, turn);
    expect([...seating.roleIds].sort()).toEqual([...roleIds].sort());
  });

  it('takes back a scanned card that the deck no longer holds', () => {
    expect(cards(dropPlayer(scanned(), 0, OWNED, 2))).toEqual([...SEVEN_ROLES.slice(1, -1), null]);
  });

  it('unticks a role on the pull list when its count changes', () => {
    expect(addPlayer({ ...seated('quick'), pulled: ['seer', 'villager'] }, '', OWNED, 2).pulled).toEqual([
      'seer',
    ]);
  });
});

it('sets aside an owned card from outside the deck, and begins with that same card', () => {
  const owned = {
    ...OWNED,
    box: { witch: { suggest: true, owned: 0 }, villager: { suggest: true, owned: 4 } },
  };
  expect(spareCardOf(seated('quick'), owned)).toBeNull();
  for (let seed = 0; seed < 100; seed++) {
    const seating = newSeating(deck([...SEVEN_ROLES, 'drunk']), 'quick', seed);
    const { card, heldFor } = spareCardOf(seating, owned)!;
    expect(['witch', 'villager', 'seer', 'bodyguard', 'drunk']).not.toContain(card.id);
    expect([heldFor.id, setupOf(seating, owned, START).spareRoleId]).toEqual(['drunk', card.id]);
  }
});

it('starts a set-up with nothing pulled, and not as a rematch', () => {
  expect(seated('quick')).toMatchObject({ rematch: false, pulled: [] });
});

it('counts a changed name or face as lost work, and an empty seat as none', () => {
  const losesTo = (patch) => losesWork(seated('quick'), patchSeat(seated('quick'), 0, patch));
  expect([losesTo({ name: 'Zed' }), losesTo({ photoId: null })]).toEqual([true, true]);
  expect(losesWork(newSeating(deck(SEVEN_ROLES), 'quick', 1), seated('quick'))).toBe(false);
});

it('has scanned cards from the first scan on', () => {
  const begun = patchSeat(seated('scan'), 0, { roleId: 'seer' });
  expect([seated('scan'), begun, seated('quick')].map(hasScannedCards)).toEqual([false, true, false]);
});

it('names the last missing card, and a fault in the first seat', () => {
  expect(beginProblem(patchSeat(scanned(), 2, { roleId: null }), index)).toBe('1 player still needs a card.');
  expect(beginProblem(patchSeat(scanned(), 0, { name: 'x'.repeat(21) }), index)).toBe(
    'Check the name in seat 1.',
  );
});
