import { answerLine } from '../../../../scripts/odds/answer';
import { BUNDLED_ROLES, indexRoles } from '../../../data/catalog';
import { BLANK_ROLE_FORM, buildCustomRole } from '../../catalog';
import { cards } from '../../deck/__tests__/helpers';
import { DEFAULT_HOUSE_RULES } from '../../game/record';
import { canJudge, simulateGames, winShares } from '..';

const FULL = process.env.SWEEP === 'full';
const ask = (request) => answerLine(JSON.stringify(request));
const village = (deck, games, rules) => ask({ roleIds: cards(deck), games, seed: 1, rules }).wins.village;
const custom = (form) => buildCustomRole('own', { ...BLANK_ROLE_FORM, name: 'Own', ...form });

test.each([
  [1, 4, 0.25],
  [1, 7, 0.5429],
  [2, 8, 0.2984],
  [3, 13, 0.2452],
])('%i Werewolves against %i Villagers lose as often as random votes say', (wolves, villagers, exact) => {
  const games = FULL ? 10_000 : 1000;
  const share = village(`werewolf*${wolves} villager*${villagers}`, games);
  // Three standard errors at most, which is 0.015 over 10,000 games.
  expect(Math.abs(share - exact)).toBeLessThan(1.5 / Math.sqrt(games));
});

test('a Seer is worth ten points at nine players, and so is a custom role that checks', () => {
  const without = village('werewolf*2 villager*7', 800);
  expect(village('werewolf*2 seer villager*6', 800)).toBeGreaterThan(without + 0.1);
  const index = indexRoles([custom({ power: 'inspect' })]);
  const deck = { roleIds: cards('werewolf*2 own villager*6'), index, rules: DEFAULT_HOUSE_RULES };
  expect(winShares(simulateGames(deck, 800)).village).toBeGreaterThan(without + 0.1);
});

test('house rules reach the games', () => {
  // With no first kill, the wolf has to get through votes among five and among three.
  expect(village('werewolf villager*4', 600, { firstNightKill: false })).toBeCloseTo(
    1 - (4 / 5) * (2 / 3),
    1,
  );
});

test('a village in which everyone can claim a power never votes out its own', () => {
  expect(village('werewolf mason*3 mayor', 50)).toBe(1);
});

test('a claim that convinces nobody is not made for ever', () => {
  // An Investigator who joins the village still holds a solo card, and may be the last suspect left.
  expect(village('wolf-man seer investigator mason*2', 100)).toBeGreaterThan(0.5);
});

test('one seed gives one answer, in whatever order the cards come, and its shares add up', () => {
  const roleIds = cards('werewolf*2 vampire tanner cupid seer villager*6');
  const answer = ask({ roleIds, games: 60, seed: 4 });
  expect(ask({ roleIds: [...roleIds].reverse(), games: 60, seed: 4 })).toEqual(answer);
  expect(answer.wins.solo).toBeGreaterThan(0);
  expect(Object.values(answer.wins).reduce((sum, share) => sum + share)).toBeCloseTo(1);
});

test.each([
  [{ roleIds: cards('seer villager*5') }, /no wolf/],
  [{ roleIds: cards('werewolf*3 villager*3') }, /win at the deal/],
  [{ roleIds: cards('werewolf villager*2') }, /5 to 68/],
  [{ roleIds: cards('constructor werewolf villager*4') }, /no role "constructor"/],
  [{ games: 0 }, /^games:/],
  [{ games: 1e9 }, /^games:/],
  [{ rules: { reveal: 'all' } }, /^rules.reveal:/],
  [{ rules: { firstNight: true } }, /^rules.firstNight:/],
  [{ roleIds: 'werewolf' }, /^roleIds:/],
])('%j is refused', (request, error) => {
  expect(ask({ roleIds: cards('werewolf villager*4'), ...request })).toEqual({
    error: expect.stringMatching(error),
  });
});

test('cards that work through hands, clocks, talk or a bluff are not judged', () => {
  const unjudged = cards('mayor spellcaster ghost father-time minion sorceress tanner teenage-werewolf');
  const judged = cards(
    'villager werewolf seer prince mason mad-bomber hunter-wolf mystic-wolf illusionist troublemaker',
  );
  expect([...unjudged, ...judged].filter((id) => !canJudge(BUNDLED_ROLES.get(id)))).toEqual(unjudged);
  expect([{ power: 'kill' }, {}, { wakes: 'every-night' }].map((form) => canJudge(custom(form)))).toEqual([
    true,
    true,
    false,
  ]);
});
