import { verdictOn } from '../results';

test.each([
  [{ village: 0.55, werewolf: 0.45 }, 'odds.close'],
  [{ village: 0.45, werewolf: 0.25, vampire: 0.3 }, 'odds.close'],
  [{ village: 0.65, werewolf: 0.35 }, 'odds.favorsVillage'],
  [{ village: 0.3, werewolf: 0.35, vampire: 0.35 }, 'odds.favorsWolves'],
  [{ village: 0.3, werewolf: 0.3, vampire: 0.4 }, 'odds.favorsVampires'],
  [{ village: 0.3, werewolf: 0.3, solo: 0.4 }, 'odds.favorsLoners'],
  [{ village: 0.4, werewolf: 0.2, solo: 0.4 }, 'odds.favorsVillage'],
])('the verdict on %j is %s', (shares, key) => {
  expect(verdictOn(shares).key).toBe(key);
});
