import { BUNDLED_ROLES } from '../../../data/catalog';
import { ODDS_FIT } from '../../../data/decks';
import { rolesOf } from '../cards';
import {
  claimRows,
  effectOf,
  estimatedLean,
  estimateWith,
  narrowing,
  suitableLeans,
  tableRows,
  tableTerms,
} from '../fairness';
import { Candidate } from '../generator/candidate';
import { outlinesFor } from '../generator/outlines';
import { fingerprintOf, fixedOffer, poolOf } from '../generator/pool';
import {
  canEndOnFirstNight,
  firstNightDeathsOf,
  gaugesFor,
  informs,
  loadsOf,
  OPEN_END,
} from '../generator/qualities';
import { measuredLean } from '../results';
import { asking, BASE, cards, EVERYTHING } from './helpers';

const role = (id) => BUNDLED_ROLES.get(id);
const deck = (text) => rolesOf(cards(text), BUNDLED_ROLES);
const near = (numbers) => numbers.map((number) => expect.closeTo(number, 6));

const GAUGES = cards(
  'specials villagersLost specialWolves wildCards favorites calls information pace haste handicap attack ' +
    'extra-kill protect redirect delay block link death-trigger inspect learn disguise reveal convert vote ' +
    'silence solo-win timer',
);

describe('what a card adds', () => {
  test.each([
    ['werewolf', 2, ''],
    ['seer', 1, 'specials 1, villagersLost 1, calls 1, information 7'],
    ['mason', 2, 'specials 2, villagersLost 2, calls 0.5, information 4, pace -1, haste 1, learn 1'],
    ['witch', 1, 'specials 1, villagersLost 1, favorites 1, calls 1, attack 1, protect 1'],
    ['pacifist', 1, 'specials 1, villagersLost 1, pace 1, handicap 1, vote 1'],
    ['minion', 1, 'specials 1, villagersLost 1, wildCards 1, calls 0.5, haste 2, learn 1'],
    ['wolf-cub', 1, 'specialWolves 1, pace -1, haste 1, extra-kill 1, death-trigger 1'],
    ['father-time', 1, 'specials 1, villagersLost 1, wildCards 1, solo-win 1, timer 1'],
    ['grave-robber', 1, 'specials 1, villagersLost 1, redirect 1, death-trigger 1, convert 1'],
    ['fruit-brute', 1, 'specialWolves 1, pace 1, block 1'],
    ['exposer', 1, 'specials 1, villagersLost 1, calls 1, information 4, reveal 1'],
    ['spellcaster', 1, 'specials 1, villagersLost 1, calls 1, silence 1'],
    ['dire-wolf', 1, 'specialWolves 1, calls 1, pace -1, haste 1, link 1'],
    [
      'vampire',
      2,
      'specials 2, villagersLost 2, wildCards 2, calls 1, pace -1, haste 5, attack 1, delay 1, disguise 1',
    ],
  ])('%s × %i', (id, copies, loads) => {
    expect(
      loadsOf(role(id), copies)
        .map(({ place, amount }) => `${GAUGES[place]} ${amount}`)
        .join(', '),
    ).toBe(loads);
  });

  test('only a village card informs the village', () => {
    expect(deck('beholder sorceress hunter').map(informs)).toEqual([true, false, false]);
  });

  test.each([
    [0, 'werewolf wolf-cub seer innocent tanner diseased troublemaker'],
    [1, 'dire-wolf starving-wolf witch cupid'],
    [2, 'big-bad-wolf mad-bomber mortician'],
  ])('%i deaths to the first night: %s', (deaths, ids) => {
    expect(deck(ids).map(firstNightDeathsOf)).toEqual(cards(ids).map(() => deaths));
  });

  test('a Witch can end the first night of six, and not of seven', () => {
    expect([3, 4].map((count) => canEndOnFirstNight(deck(`werewolf*2 witch villager*${count}`)))).toEqual([
      true,
      false,
    ]);
  });
});

test.each([
  [
    { playerCount: 12 },
    2,
    {
      specials: [3, 6, 2],
      villagersLost: [0, 7, 35],
      specialWolves: [0, 1, 2],
      wildCards: [0, 2, 60],
      favorites: [2, OPEN_END, 7],
      calls: [2, 4, 2],
      information: [4.5, 10, 0.75],
      pace: [-1, -1, 5],
      haste: [0, 5, 6],
      inspect: [0, 1, 3],
    },
  ],
  [
    { playerCount: 30, difficulty: 'hard', length: 'long', information: 'high', wildCards: true },
    6,
    {
      specials: [9.5, 15, 5],
      specialWolves: [0, 3, 2],
      wildCards: [2, 4, 60],
      favorites: [0, OPEN_END, 7],
      calls: [7, 10, 2],
      information: [22, OPEN_END, 5],
      pace: [3, OPEN_END, 5],
      inspect: [0, 3, 0],
      attack: [0, 3, 3],
    },
  ],
  [
    { playerCount: 30, difficulty: 'easy', length: 'short', information: 'low' },
    6,
    { specials: [6, 11, 5], calls: [0, 4, 2], information: [0, 9, 3], pace: [-OPEN_END, -6, 5] },
  ],
  [
    { playerCount: 6, information: 'low' },
    2,
    { favorites: [1, OPEN_END, 7], information: [0, 7, 3], haste: [0, 0, 6] },
  ],
])('the spans and prices for %j with %i wolves', (request, wolves, spans) => {
  const gauges = gaugesFor(asking(request), wolves).map(({ low, high, price }, at) => [
    GAUGES[at],
    [low, high, price],
  ]);
  expect(Object.fromEntries(gauges)).toMatchObject(spans);
});

describe('a deck in the making', () => {
  const outlines = (request) => outlinesFor(asking(request), BASE, poolOf(BASE, false));

  test.each([
    [{ playerCount: 6 }, [1, 2]],
    [{ playerCount: 9, length: 'long' }, [2, 3]],
    [{ playerCount: 8, length: 'short' }, [1, 2]],
    [{ playerCount: 16 }, [3, 4]],
    [{ playerCount: 16, length: 'long' }, [2, 3]],
    [{ playerCount: 20, length: 'short' }, [4, 5]],
    [{ playerCount: 21 }, [4, 5]],
    [{ playerCount: 21, difficulty: 'easy' }, [3, 4]],
    [{ playerCount: 68, length: 'short' }, [13, 14]],
  ])('for %j prefers %j wolves', (request, counts) => {
    const preferred = outlines(request).filter(({ wolvesOff }) => wolvesOff < 1);
    expect([...new Set(preferred.map(({ wolves }) => wolves))]).toEqual(counts);
  });

  test('keeps the totals of its cards as they come and go', () => {
    const request = { playerCount: 7, targetBalance: 3 };
    const outline = outlines(request).find(({ wolves, hasSeer }) => wolves === 2 && hasSeer);
    const candidate = new Candidate(outline, asking(request));
    const [witch, hunter, masons] = [
      ['witch', 1],
      ['hunter', 1],
      ['mason', 2],
    ].map(([id, copies]) => fixedOffer(role(id), copies));
    const { flaws } = candidate;
    const foreseen = flaws + candidate.flawsFrom(witch);
    candidate.take(witch);
    expect(candidate.flaws).toBeCloseTo(foreseen);
    candidate.take(hunter);
    expect([candidate.canEndOnFirstNight(), candidate.mayTake(witch)]).toEqual([true, false]);
    candidate.drop(witch);
    expect(candidate.mayTake(witch)).toBe(true);

    candidate.take(masons);
    const held = deck('werewolf*2 seer hunter mason*2 villager');
    const [{ low, high, slack }, lean] = [suitableLeans(7, 3), estimatedLean(held)];
    expect(candidate).toMatchObject({ balance: 3, spareDeaths: 0, fingerprint: fingerprintOf(held) });
    expect([candidate.offTarget(), candidate.emptySlots()]).toEqual([0, 0]);
    expect(candidate.unfairness()).toBeCloseTo(Math.max(0, low - lean, lean - high) / slack);

    for (const offer of [hunter, masons]) candidate.drop(offer);
    expect([candidate.flaws, candidate.offTarget()]).toEqual(near([flaws, 4]));
  });

  test('draws from tiers that hold a favorite more often, and finds the nearest swing on them', () => {
    const [easy, , hard] = poolOf(EVERYTHING, false).tiers;
    const places = (tier, id) => tier.offers.filter((offer) => offer.role.id === id).length;
    expect([places(easy, 'prince'), places(easy, 'witch')]).toEqual([1, 0]);
    expect(places(hard, 'witch')).toBe(1 + Math.floor(new Set(hard.offers).size / 10));
    expect(new Set(easy.near(2).map(({ swing }) => swing))).toEqual(new Set([2]));
    expect(easy.near(99).map((offer) => offer.role.id)).toEqual(['mystic-seer']);
  });
});

describe('the estimate of a deck’s lean', () => {
  test('has the terms and rows that the fitted table was made with', () => {
    expect(tableTerms(12, 2)).toEqual(near([1, 0, 3 / 8, Math.log(0.75), 0.1]));
    expect(tableTerms(27, 6)).toEqual(near([2 / 3, 1 / 3, -0.2, 0, 1 / 6 - 0.4]));
    expect(tableRows(27, 6).map(([, amount]) => amount)).toEqual(near([1, 1 / 3, 0.2, 0, 0]));
    expect(tableRows(20, 4).at(-1)).toEqual(['(4 of 20)', 1]);
    const rows = [...tableRows(20, 4).map(([row]) => row), ...claimRows(20, 4)];
    expect(rows.filter((row) => ODDS_FIT.has(row))).toHaveLength(8);
    expect(claimRows(21, 4)).toHaveLength(2);
    expect([0, 3, 11].map((claims) => narrowing(12, 2, claims))).toEqual(near([1, 1.4, 21].map(Math.log)));
  });

  test.each([8, 20, 21])('for %i is the sum of its rows, and forgets a card that has left', (players) => {
    const ids = cards('seer hunter witch');
    const terms = tableTerms(players, 2);
    const worth = (row) => (ODDS_FIT.get(row) ?? []).reduce((sum, number, at) => sum + number * terms[at], 0);
    const paired = (a, b) =>
      players > 20 ? 0 : (ODDS_FIT.get(`${a} + ${b}`) ?? ODDS_FIT.get(`${b} + ${a}`) ?? [0])[0];
    const narrowed = narrowing(players, 2, 3);
    const parts = [
      ...tableRows(players, 2).map(([row, amount]) => amount * worth(row)),
      ...claimRows(players, 2).map((row, at) => worth(row) * narrowed ** (at === 0 ? 2 : 1)),
      ...ids.map(
        (id) => worth(id) + paired(id, `(2 of ${players})`) + paired(id, '(claims)') * (narrowed - 0.45),
      ),
      ...ids.map((id, at) => (paired(id, ids.at(at - 1)) * 12) / players),
    ];
    const estimate = estimateWith(deck('bodyguard seer hunter'), players, 2);
    estimate.add(effectOf(role('bodyguard')), -1);
    estimate.add(effectOf(role('witch')), 1);
    expect(estimate.lean()).toBeCloseTo(
      parts.reduce((sum, part) => sum + part),
      6,
    );
  });

  test('goes by weight for a card that was not fitted, and for a loner whom bots can’t play', () => {
    const unfitted = [{ ...role('wolf-cub'), id: 'own' }, role('tanner')];
    expect(unfitted.flatMap((card) => effectOf(card).row)).toEqual(near([-0.1, -0.15]));
    for (const id of ['chupacabra', 'mayor']) expect(effectOf(role(id)).row).toEqual(ODDS_FIT.get(id));
  });

  test('is measured against wolves and vampires together, with more leeway at a large table', () => {
    expect(measuredLean({ village: 0.6, werewolf: 0.1, vampire: 0.2 })).toBeCloseTo(Math.log(2));
    expect(measuredLean({ village: 0, werewolf: 1 })).toBeCloseTo(Math.log(0.005));
    expect(Object.values(suitableLeans(12, 5))).toEqual(near([0.09, 2.21, 0.21]));
    expect(Object.values(suitableLeans(40, 0))).toEqual(near([-0.56, 0.56, 0.56]));
  });
});
