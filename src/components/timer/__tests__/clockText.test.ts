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
])('%j is a minute and a half', (text) => expect(parseClock(text, 9)).toBe(90_000));

test('a bare number is minutes while that is a likely length, and then seconds', () => {
  const read = (text: string) => formatClock(parseClock(text, 9)!);
  expect(['2', '9', '10', '45', '４５ ', '90', ':45', '45m'].map(read).join(' ')).toBe(
    '2:00 9:00 0:10 0:45 0:45 1:30 0:45 45:00',
  );
});

test.each(['', ' ', ':', 'five', '1:5', '1.5', '1:75', '-1:00', '1:00:00', 'm'])('%j is refused', (text) => {
  expect(parseClock(text, 9)).toBeNull();
});

test('every length reads back as it is shown', () => {
  for (let ms = 0; ms <= 3_600_000; ms += 1000) expect(parseClock(formatClock(ms), 9)).toBe(ms);
});

test('0:00 shows only when time is up', () => {
  expect([formatClock(1), formatClock(0), formatClock(59_001)]).toEqual(['0:01', '0:00', '1:00']);
});
