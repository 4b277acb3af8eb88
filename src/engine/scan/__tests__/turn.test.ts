import { inEnglish } from '../../messages/render';
import { EMPTY_SEAT } from '../../seating/types';
import { NO_SCAN_PROGRESS } from '../progress';
import {
  CARDS_ONLY,
  currentTurn,
  scannedCount,
  seatNameProblem,
  withoutUnwanted,
  withStepDone,
} from '../turn';

const ALL = { readNames: true, takeFaces: true };
const done = { ...EMPTY_SEAT, roleId: 'seer' };
const turnOf = (player, choice = ALL, scan = {}, hasCamera = true) =>
  currentTurn(
    { seats: [done, { ...EMPTY_SEAT, ...player }], scan: { ...NO_SCAN_PROGRESS, ...scan } },
    choice,
    hasCamera,
  );

it.each([
  ['a new player', turnOf({}), ['card', 'name', 'face']],
  ['a player already named', turnOf({ name: 'Ada' }), ['card', 'face']],
  ['a face already taken', turnOf({ photoId: 'a' }), ['card', 'name']],
  ['faces switched off', turnOf({}, { ...ALL, takeFaces: false }), ['card', 'name']],
  ['a player of the last game', turnOf({}, ALL, { returning: [1] }), ['card']],
  ['a phone with no camera', turnOf({}, ALL, { turns: [{ seat: 0, step: 'face' }] }, false), ['card']],
  [
    'the player after a seat that is gone',
    turnOf({}, CARDS_ONLY, { turns: [{ seat: 2, step: 'face' }] }),
    ['card'],
  ],
])('chooses the steps for %s', (_, turn, steps) => {
  expect(turn).toMatchObject({ seat: 1, step: 'card', steps });
});

it('moves on from a step that is switched off midway, and always keeps the card', () => {
  const naming = { ...turnOf({}), step: 'name' };
  expect(withoutUnwanted([naming], { ...ALL, readNames: false })).toMatchObject([{ step: 'face' }]);
  expect(withoutUnwanted([naming, turnOf({})], CARDS_ONLY)).toMatchObject([
    { step: 'card', steps: ['card'] },
  ]);
});

it('walks a turn from card to name to face, and then ends it', () => {
  const naming = withStepDone([], turnOf({}));
  const posing = withStepDone(naming, naming[0]);
  expect([naming, posing, withStepDone(posing, posing[0])]).toMatchObject([
    [{ seat: 1, step: 'name' }],
    [{ seat: 1, step: 'face' }],
    [],
  ]);
});

it('counts the cards scanned, and has no turn left once all are', () => {
  expect(scannedCount({ seats: [done, EMPTY_SEAT, done] })).toBe(2);
  expect(turnOf(done)).toBeNull();
});

it('checks a new name against the other seats only', () => {
  const seats = ['Ada', 'Ben'].map((name) => ({ ...done, name }));
  const problems = ['ben', 'ADA', 'Cy'].map((name) => seatNameProblem(name, 0, seats));
  expect(problems.map((problem) => problem && inEnglish(problem))).toEqual([
    'Ben is already at the table.',
    null,
    null,
  ]);
});
