import { wholePercents } from '../percents';

test.each([
  [{ village: 0.495, werewolf: 0.505 }, [50, 50]],
  [{ village: 0.334, werewolf: 0, vampire: 0.543, solo: 0.123 }, [33, 0, 55, 12]],
  [{ village: 0, werewolf: 0 }, [0, 0]],
])('the shares %j read as %j', (shares, percents) => {
  expect(Object.values(wholePercents(shares))).toEqual(percents);
});
