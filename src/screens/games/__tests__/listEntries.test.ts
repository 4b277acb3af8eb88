import { entriesOf } from '../listEntries';

const at = (day: number, hour: number) => new Date(2027, 0, day, hour, 30).toISOString();

it('groups past games by evening, and one that runs past midnight is one evening', () => {
  const games = [
    { id: 'running', phase: 'day', startedAt: at(1, 1) },
    { id: 'brunch', phase: 'over', startedAt: at(1, 11) },
    { id: 'last', phase: 'over', startedAt: at(1, 2) },
    { id: 'first', phase: 'over', startedAt: at(0, 21) },
  ];
  expect(entriesOf(games, { settingUp: false, anyPeople: false }).map(({ key }) => key)).toEqual([
    'inProgress',
    'running',
    'past',
    new Date(2027, 0, 1, 6).toISOString(),
    'brunch',
    new Date(2026, 11, 31, 6).toISOString(),
    'last',
    'first',
  ]);
});
