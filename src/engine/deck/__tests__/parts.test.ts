// The parts that the generator's search is made of.
import { BUNDLED_ROLES } from '../../../data/catalog';
import { sumOf } from '../../lists';
import { copiesIn, deckBalance, rolesOf } from '../cards';
import { canClaim, effectOf, estimateWith } from '../fairness';
import { Candidate } from '../generator/candidate';
import { nearestOffers } from '../generator/nearest';
import { filledWith, fits, outlinesFor } from '../generator/outlines';
import { fixedOffer, poolOf } from '../generator/pool';
import { gaugesFor } from '../generator/qualities';
import { asking, BASE, cards, EVERYTHING, NEVER, only, owning } from './helpers';

const offer = (id, copies = 1) => fixedOffer(BUNDLED_ROLES.get(id), copies);
const offers = (ids) => cards(ids).map((id) => offer(id));
const outlines = (request, collection = BASE) =>
  outlinesFor(asking(request), collection, poolOf(collection, false));
const outline = (request, collection) =>
  outlines(request, collection).find(({ wolves, hasSeer }) => wolves === 2 && hasSeer);
const candidate = (request, collection) => new Candidate(outline(request, collection), asking(request));

describe('an outline', () => {
  test.each([
    [{ playerCount: 12, requiredRoleIds: cards('wolf-cub seer') }, 2],
    [{ playerCount: 7, requiredRoleIds: cards('hunter witch mason*3') }, 3],
  ])('for %j seats everyone, with one Seer at most, in %i ways', (request, count) => {
    expect(outlines(request)).toHaveLength(count);
    for (const each of outlines(request)) {
      const deck = filledWith(each, []);
      expect([deck.length, deckBalance(deck, BUNDLED_ROLES)]).toEqual([request.playerCount, each.balance]);
      expect(copiesIn(each.fixed, 'seer')).toBe(1 - each.neededLeftOut);
    }
  });

  test('has no Seer whom My box never suggests, and counts required Villagers against the box', () => {
    const box = owning(['base'], { seer: NEVER, villager: only(5) });
    for (const each of outlines({ requiredRoleIds: cards('villager*2') }, box))
      expect([each.hasSeer, each.rest.plainSupply]).toEqual([false, 3]);
  });

  test.each([
    [offer('lycan'), true, false],
    [offer('wolf-cub'), true, false],
    [offer('mason'), false, false],
    [offer('mason', 2), true, true],
  ])('fits an offer only with all that it needs (%#)', (offered, ...fitting) => {
    const bare = outlines({}).find(({ wolves, hasSeer }) => wolves === 1 && !hasSeer);
    expect([outline({}), bare].map((each) => fits(offered, each))).toEqual(fitting);
  });

  test('is made for each card that others need', () => {
    expect([BASE, EVERYTHING].map((owned) => poolOf(owned, false).neededIds.slice(0, 2))).toEqual([
      ['seer'],
      ['seer', 'villager'],
    ]);
  });
});

test('a tier’s reach counts each role once, at its most copies', () => {
  const collection = { ...BASE, offered: rolesOf(cards('mason hunter wolf-cub lycan'), BUNDLED_ROLES) };
  expect(poolOf(collection, false).tiers[2]).toMatchObject({ leastSwing: -2 - 2, mostSwing: 3 + 2 });
});

describe('a deck in the making', () => {
  test('fills the slots that My box has no plain card for, on each side, and no more than it has', () => {
    const deck = candidate({ playerCount: 7 }, owning(['base'], { villager: only(1), werewolf: only(1) }));
    const emptyAfter = (taken) => {
      expect(deck.mayTake(taken)).toBe(true);
      deck.take(taken);
      return deck.emptySlots();
    };
    expect([offer('mason', 2), ...offers('wolf-cub hunter witch wolf-man')].map(emptyAfter)).toEqual([
      2, 1, 0, 0, 0,
    ]);
    expect(offers('prince fruit-brute').map((more) => deck.mayTake(more))).toEqual([false, false]);
  });

  test('pays for each unit by which a gauge is under or over its span', () => {
    const deck = candidate({});
    const taken = offers('hunter witch bodyguard priest huntress aura-seer mentalist');
    for (const each of taken) deck.take(each);
    const loads = [offer('seer'), ...taken].flatMap((each) => each.loads);
    const costs = gaugesFor(asking({}), 2).map(({ low, high, price }, at) => {
      const level = sumOf(loads, ({ place, amount }) => (place === at ? amount : 0));
      return price * Math.max(0, low - level, level - high);
    });
    expect(deck.flaws).toBeCloseTo(sumOf(costs, Number));
  });

  test('pays for a card that is too hard for the moderator, or too much for the table', () => {
    const flawsWith = (changes) => {
      const deck = candidate({ difficulty: 'easy' });
      deck.take({ ...offer('prince'), ...changes });
      return deck.flaws;
    };
    const misfits = [{ level: 1 }, { level: 2 }, { smallestTable: 12 }, { smallestTable: 14 }];
    expect(misfits.map((changes) => flawsWith(changes) - flawsWith({}))).toEqual([8, 40, 0, 18]);
  });

  describe('takes, of a few offers,', () => {
    const deck = candidate({ playerCount: 12, targetBalance: 6 });
    // The plain deck stands at +4. Each offer is like the Prince, but for what is given.
    const best = (changes, oddsPull = 0, except = -1) => {
      const drawn = changes.map((change) => ({ ...offer('prince'), ...change }));
      const draws = [0, 1];
      return drawn.indexOf(deck.bestOfFew(drawn, oddsPull, () => draws.shift(), drawn[except]));
    };
    const lopsided = { effect: { ...offer('prince').effect, row: [9] } };

    test('the nearest to the target, the first of equals, and not the one that has just left', () => {
      expect([best([{ swing: -2 }, { swing: 3 }]), best([{}, {}]), best([{}, { swing: 9 }], 0, 0)]).toEqual([
        1, 0, 1,
      ]);
    });

    test('the one with fewer flaws, and the fairer once the odds pull', () => {
      expect(best([{ level: 2 }, { swing: 4 }])).toBe(1);
      expect([0, 0.001, 1].map((pull) => best([lopsided, { swing: 4 }], pull))).toEqual([0, 0, 1]);
    });

    test('the best of only two at a table of twelve', () => {
      expect(best([{ swing: 9 }, { swing: 8 }, { swing: 2 }])).toBe(1);
    });
  });
});

test('the nearest offers fill what the box can’t, and no more slots than there are', () => {
  const nearest = (villagers, swing) =>
    nearestOffers(
      outline({ playerCount: 6 }, owning(['base'], { villager: only(villagers) })),
      offers('mayor prince priest oracle'),
      swing,
      9,
    ).map(({ role }) => role.id);
  expect([nearest(3, 0), nearest(2, 0), nearest(3, 99)]).toEqual([
    [],
    ['mayor'],
    ['prince', 'priest', 'oracle'],
  ]);
});

test('the estimate foresees what a card would do at a large table, and only a villager has a power to claim', () => {
  const [estimate, masons] = [estimateWith([], 24, 5), effectOf(BUNDLED_ROLES.get('mason'))];
  const foreseen = estimate.lean(masons, 2);
  estimate.add(masons, 2);
  expect(estimate.lean()).toBeCloseTo(foreseen, 9);
  expect(rolesOf(cards('seer sorceress lycan'), BUNDLED_ROLES).map(canClaim)).toEqual([true, false, false]);
});
