import { OWL, plainRoles, setupFor, SEVEN_NAMES, SEVEN_ROLES } from '../../../../test/storage/samples';
import { indexRoles } from '../../../data/catalog';
import { play, startGame, summarize } from '../..';
import { offeredRoles } from '../../catalog';
import { lackingCards, startProblem } from '../../deck';
import { DEFAULT_HOUSE_RULES, type DealMode } from '../../game/record';
import { inEnglish } from '../../messages/render';
import { beginProblem, deckFollowing, setupOf } from '../begin';
import { canRebalance, proposeChange, type SetUpChange } from '../changes';
import { newSeating } from '../deal';
import { completeDeck, deckChanges, spareCardOf } from '../ownDeck';
import { namesGoneHome, rematchOf } from '../rematch';
import { moveSeat, patchSeat } from '../seats';
import { EMPTY_SEAT, type Seating } from '../types';
import { nextStop, unseenSeats, withCardSeen } from '../walk';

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

const holderOf = (seating: Seating, roleId: string) => cards(seating).indexOf(roleId);
const notices = (seating: Seating) =>
  deckChanges(seating).map((it) => inEnglish(it).replaceAll('\u00a0', ' '));
const questionOf = (seating: Seating, change: SetUpChange) =>
  proposeChange(seating, change, OWNED, 2).consequences.map(inEnglish);
const DEAL_AGAIN = expect.stringContaining('Collect them and deal again.');

/** The set-up after changes that must need no question. */
function after(seating: Seating, changes: SetUpChange[], owned = OWNED): Seating {
  return changes.reduce((before, change, at) => {
    const proposal = proposeChange(before, change, owned, at + 2);
    expect(proposal.consequences).toEqual([]);
    return proposal.seating;
  }, seating);
}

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
    const setup = setupOf(completeDeck(seating, OWNED), START);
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
  expect([seated('quick'), seated('rollCall'), scanned()].map(beginProblem)).toEqual([null, null, null]);
  const unready = [
    seated('scan'),
    patchSeat(scanned(), 2, { roleId: null }),
    patchSeat(seated('quick'), 3, { name: 'ADA' }),
    patchSeat(scanned(), 0, { name: 'x'.repeat(21) }),
    halfWolves,
  ];
  expect(unready.map((seating) => inEnglish(beginProblem(seating)!))).toEqual([
    '7 players still need a card.',
    '1 player still needs a card.',
    'Check the name in seat 4.',
    'Check the name in seat 1.',
    expect.stringMatching(/wolves win at the deal/),
  ]);
});

describe.each([
  ['Quick Play', seated('quick')],
  ['Scan', scanned()],
])('a deal by %s', (_, dealt) => {
  const dropSeer = { type: 'drop', seat: holderOf(dealt, 'seer') } as const;

  it('gives a latecomer a new card, and leaves the others theirs', () => {
    const grown = after({ ...dealt, pulled: ['seer', 'villager'] }, [{ type: 'add', names: ['Hal'] }]);
    expect(grown.seats.slice(0, 7)).toEqual(dealt.seats);
    expect([notices(grown), grown.pulled]).toEqual([['Add to the deck: Villager × 1.'], ['seer']]);
  });

  it('loses a card with its holder, and gets it back with the next player', () => {
    const shrunk = after(dealt, [dropSeer]);
    expect(shrunk.seats).toEqual(dealt.seats.filter(({ roleId }) => roleId !== 'seer'));
    expect(notices(shrunk)).toEqual(['Take out of the deck: Seer × 1.']);
    expect(after(shrunk, [{ type: 'add', names: [''] }]).roleIds.toSorted()).toEqual(SEVEN_ROLES.toSorted());
  });

  it('can be rebalanced once the Seer has left, after a question', () => {
    const shrunk = after(dealt, [dropSeer]);
    const { seating } = proposeChange(shrunk, { type: 'rebalance' }, OWNED, 2);
    expect([dealt, shrunk, seating].map((it) => canRebalance(it, OWNED))).toEqual([false, true, false]);
    expect(questionOf(shrunk, { type: 'rebalance' })).toEqual([DEAL_AGAIN]);
    expect(notices(seating)).toEqual(['Take out of the deck: Villager × 1.']);
  });

  it('asks before the only wolf or a pinned role leaves', () => {
    expect(questionOf(dealt, { type: 'drop', seat: holderOf(dealt, 'werewolf') })).toEqual([
      'The game couldn’t start without this player’s card.',
      DEAL_AGAIN,
    ]);
    expect(questionOf({ ...dealt, requiredRoleIds: ['seer'] }, dropSeer)).toEqual([
      'The deck loses a required role: Seer.',
    ]);
  });

  it('moves a card with its holder', () => {
    expect(moveSeat(dealt, 0, 2).seats.slice(0, 3)).toEqual([1, 2, 0].map((seat) => dealt.seats[seat]));
  });

  it('is the same after a roll call and back, and after starting its deck again', () => {
    const away = after(dealt, [{ type: 'switch', mode: 'rollCall' }]);
    expect(setupOf(away, START).seats).toEqual(PLAYERS);
    expect(cards(after(away, [{ type: 'switch', mode: dealt.mode }]))).toEqual(cards(dealt));
    const again = { type: 'start', deck: deck(SEVEN_ROLES.toReversed()), mode: dealt.mode } as const;
    expect(cards(after(away, [{ type: 'add', names: ['Hal'] }, again])).slice(0, 7)).toEqual(cards(dealt));
  });

  it('asks before a shuffle or another deck, and names who would lose their seat', () => {
    expect(questionOf(dealt, { type: 'shuffle' })).toEqual([DEAL_AGAIN]);
    expect(questionOf(dealt, { type: 'start', deck: deck(plainRoles(5)), mode: 'quick' })).toEqual([
      'Fay and Gus lose their seats.',
      DEAL_AGAIN,
    ]);
  });
});

it('asks before Quick Play gives scanned players other cards', () => {
  expect(questionOf(scanned(), { type: 'switch', mode: 'quick' })).toEqual([DEAL_AGAIN]);
  expect(questionOf(seated('scan'), { type: 'switch', mode: 'quick' })).toEqual([]);
});

it('takes out the card that a player hands back in a roll call, or else one that is not pinned', () => {
  const roleIds = 'werewolf seer hunter prince mayor tanner'.split(' ');
  const dropped = (requiredRoleIds: string[], roleId?: string) =>
    notices(
      after(newSeating({ ...deck(roleIds), requiredRoleIds }, 'rollCall', 1), [
        { type: 'drop', seat: 0, roleId },
      ]),
    );
  expect(dropped([], 'seer')).toEqual(['Take out of the deck: Seer × 1.']);
  expect(dropped(['seer', 'prince', 'mayor', 'tanner'])).toEqual(['Take out of the deck: Hunter × 1.']);
});

it('deals a playable deck at every size, and stops at 5 and 68', () => {
  let seating = seated('quick');
  const sizes: number[] = [];
  for (let turn = 0; turn < 130; turn++) {
    const change = turn < 65 ? { type: 'add', names: [''] } : { type: 'drop', seat: 0 };
    ({ seating } = proposeChange(seating, change, OWNED, turn));
    sizes.push(seating.seats.length);
    expect([cards(seating).sort(), startProblem(seating.roleIds, index)]).toEqual([
      seating.roleIds.toSorted(),
      null,
    ]);
  }
  expect([Math.min(...sizes), Math.max(...sizes)]).toEqual([5, 68]);
});

it('adds only cards that My box has, or names the one that is lacking', () => {
  const box = { villager: { suggest: true, owned: 6 } };
  const lacking = (owned) =>
    lackingCards(after(seated('quick'), Array(6).fill({ type: 'add', names: [''] }), owned).roleIds, owned);
  expect(lacking({ ...OWNED, box })).toEqual([]);
  const offered = OWNED.offered.filter(({ id }) => SEVEN_ROLES.includes(id));
  expect(lacking({ index, box, offered }).map(inEnglish)).toEqual([expect.stringContaining('Villager')]);
});

it('sets aside an owned card from outside the deck, which stays as players come and go', () => {
  const owned = {
    ...OWNED,
    box: { witch: { suggest: true, owned: 0 }, villager: { suggest: true, owned: 4 } },
  };
  expect(spareCardOf(completeDeck(seated('quick'), owned))).toBeNull();
  for (let seed = 0; seed < 40; seed++) {
    const seating = completeDeck(newSeating(deck([...SEVEN_ROLES, 'drunk']), 'quick', seed), owned);
    const { card, heldFor } = spareCardOf(seating)!;
    expect(['witch', 'villager', 'seer', 'bodyguard', 'drunk']).not.toContain(card.id);
    const changed = after(
      seating,
      [
        { type: 'drop', seat: holderOf(seating, 'seer') },
        { type: 'add', names: Array(8).fill('') },
      ],
      owned,
    );
    expect([heldFor.id, setupOf(changed, START).spareRoleId]).toEqual(['drunk', card.id]);
    expect(lackingCards([...changed.roleIds, card.id], owned)).toEqual([]);
  }
});

it('offers a saved deck the set-up’s cards, unless it has been edited since', () => {
  const saved = { roleIds: SEVEN_ROLES, requiredRoleIds: ['seer', 'bodyguard'] };
  const shrunk = after(scanned(), [{ type: 'drop', seat: holderOf(scanned(), 'seer') }]);
  expect(deckFollowing(shrunk, saved)).toEqual({
    roleIds: shrunk.roleIds,
    requiredRoleIds: ['bodyguard'],
    playerCount: 6,
  });
  expect([
    deckFollowing(scanned(), saved),
    deckFollowing(shrunk, { ...saved, roleIds: plainRoles(9) }),
  ]).toEqual([null, null]);
});

describe('Play again', () => {
  const setup = setupFor({
    roles: SEVEN_ROLES,
    names: ['Ada', 'Ben', 'Cy', 'Di'],
    photoIds: ['a.jpg'],
    mode: 'scan',
  });
  const game = [
    { type: 'rename', player: 1, name: 'Benji' },
    { type: 'changeRole', player: SEVEN_ROLES.indexOf('bodyguard'), roleId: 'hunter' },
    { type: 'sendHome', player: 3, quietly: true },
  ].reduce((before, command) => play(before, command, START.startedAt).game, startGame(setup));
  const rematch = (everyone: boolean) => rematchOf(game, { everyone, requiredRoleIds: [] }, OWNED, 2);

  it('has the true cards, the current names and the faces', () => {
    expect(rematch(true).roleIds).toEqual(SEVEN_ROLES.map((id) => (id === 'bodyguard' ? 'hunter' : id)));
    expect(names(rematch(true))).toEqual(['Ada', 'Benji', 'Cy', 'Di', '', '', '']);
    expect(rematch(true).seats[0]).toEqual({ ...EMPTY_SEAT, name: 'Ada', photoId: 'a.jpg' });
  });

  it('can leave out a player who went home', () => {
    expect([namesGoneHome(game), names(rematch(false)), notices(rematch(false))]).toEqual([
      ['Di'],
      ['Ada', 'Benji', 'Cy', '', '', ''],
      ['Take out of the deck: Villager × 1.'],
    ]);
  });
});

it('swaps two cards of Quick Play after a question, and no others', () => {
  const before = seated('quick');
  const [seat, other] = [holderOf(before, 'seer'), holderOf(before, 'werewolf')];
  const { seating, consequences } = proposeChange(before, { type: 'swap', seat, other }, OWNED, 2);
  expect(cards(seating)).toEqual(cards(before).with(seat, 'werewolf').with(other, 'seer'));
  expect(consequences.map(inEnglish)).toEqual([expect.stringContaining('swap the real cards too')]);
});

describe('with no cards', () => {
  const shownTo = (...seats: number[]) =>
    seats.reduce((seating, walkAt) => withCardSeen({ ...seating, walkAt }), seated('noCards'));

  it('walks round, and comes back for whoever was skipped', () => {
    const walks = [[], [0], [0, 1, 2, 1], [0, 2, 3, 4, 5, 6], [0, 2, 3, 4, 5, 6, 1]];
    expect(walks.map((seats) => nextStop(shownTo(...seats)))).toEqual([0, 1, 3, 1, null]);
  });

  it('asks before a shuffle, a swap or another way to deal only once a card has been seen', () => {
    const [seat, other] = ['seer', 'werewolf'].map((id) => holderOf(shownTo(), id));
    const swap = { type: 'swap', seat, other } as const;
    for (const change of [{ type: 'shuffle' }, swap, { type: 'switch', mode: 'quick' }] as const) {
      expect(questionOf(shownTo(), change)).toEqual([]);
      expect(questionOf(shownTo(seat), change)).toHaveLength(1);
    }
    const swapped = proposeChange(shownTo(...PLAYERS.keys()), swap, OWNED, 2).seating;
    expect(unseenSeats(swapped)).toEqual([seat, other].sort());
  });

  it('grows the deck as if the box had no end', () => {
    const bare = { ...OWNED, box: { villager: { suggest: true, owned: 0 } } };
    const add = { type: 'add', names: ['Hal', 'Ivy', 'Jo', 'Kit'] } as const;
    const grown = (mode: DealMode, owned = OWNED) => after(seated(mode), [add], owned).roleIds;
    expect(grown('noCards', bare)).toEqual(grown('noCards'));
    expect(grown('quick', bare)).not.toEqual(grown('quick'));
  });
});

describe('a list that replaces everyone, with some of the same players in other seats', () => {
  const [first, second, third, , ...rest] = SEVEN_NAMES;
  const list = [third, first, 'Zed', 'Yan', ...rest, second];
  const change = {
    type: 'seatList',
    names: list,
    placing: { from: 0, replaceAll: true, addSeats: true },
  } as const;
  const shownToAll = () =>
    SEVEN_NAMES.reduce((table, _, seat) => patchSeat(table, seat, { seen: true }), seated('noCards'));

  it.each([scanned, shownToAll])('leaves each the card that was theirs: %p', (table) => {
    const [before, listed] = [table(), after(table(), [change])];
    const held = (seating: Seating) =>
      [first, second, third, ...rest].map((name) => cards(seating)[names(seating).indexOf(name)]);
    expect([names(listed), held(listed)]).toEqual([list, held(before)]);
  });

  it('has the newcomers shown their cards', () => {
    expect(unseenSeats(after(shownToAll(), [change]))).toEqual([2, 3]);
  });

  it('asks first in Quick Play, where cards are dealt by seat', () => {
    expect(questionOf(seated('quick'), change)).toEqual([expect.stringContaining('3 players who move get')]);
    after(seated('quick'), [{ ...change, names: ['Zed', ...SEVEN_NAMES.slice(1)] }]);
  });
});

it('keeps the time plan when the table takes another deck', () => {
  const plan = { minutes: 30, dayMs: 90_000, nightMs: 60_000, defenseMs: 20_000 };
  const timing = { plan, doubleUntil: null, players: 7 };
  const start = { type: 'start', deck: deck(plainRoles(8)), mode: 'quick' } as const;
  expect(after({ ...seated('rollCall'), timing }, [start]).timing).toEqual(timing);
});
