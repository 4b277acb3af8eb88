import { isStillInView, keepInView } from '../sightings';

const seen = (at, source = 'live', code = 'a') => ({ code, at, source });

it('keeps a card in view for as long as it is reported', () => {
  const inView = [0, 900, 1800].map((at) => seen(at)).reduce(keepInView, new Map());
  expect(isStillInView(inView, seen(2700))).toBe(true);
  expect(isStillInView(inView, seen(3100))).toBe(false);
  expect(isStillInView(inView, seen(1900, 'live', 'b'))).toBe(false);
});

it('waits longer for a card that only stills can read', () => {
  expect(isStillInView(keepInView(new Map(), seen(0, 'still')), seen(2500, 'still'))).toBe(true);
});

it('keeps one card in view beside another, and forgets it once it has gone', () => {
  const after = (at) => keepInView(keepInView(new Map(), seen(0)), seen(at, 'live', 'b'));
  expect(isStillInView(after(1200), seen(1200))).toBe(true);
  expect([...after(1201).keys()]).toEqual(['b']);
});
