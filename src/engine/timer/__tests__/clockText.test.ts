import { formatClock, parseClock } from '../clockText';

test.each([
  '1:30',
  '01:30',
  ' 1 : 30 ',
  '1.30',
  '1,30',
  '1 30',
  '１：３０',
  '90s',
  '90 sec',
  '1m30',
  '1 Min 30 s',
  '1:30\u00a0',
])('%j is a minute and a half', (text) => expect(parseClock(text)).toBe(90_000));

test('a bare number is minutes, and one after a colon is seconds', () => {
  expect([parseClock('5'), parseClock('12'), parseClock(':45')]).toEqual([300_000, 720_000, 45_000]);
});

test.each(['', ' ', ':', 'five', '1:5', '1.5', '1:75', '-1:00', '1:00:00', 'm'])('%j is refused', (text) => {
  expect(parseClock(text)).toBeNull();
});

test('every length reads back as it is shown', () => {
  for (let ms = 0; ms <= 3_600_000; ms += 1000) expect(parseClock(formatClock(ms))).toBe(ms);
});

test('0:00 shows only when time is up', () => {
  expect([formatClock(1), formatClock(0), formatClock(59_001)]).toEqual(['0:01', '0:00', '1:00']);
});
