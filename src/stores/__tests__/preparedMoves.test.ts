import { answerTo } from '../../../test/quietGame';
import { setupFor, SEVEN_ROLES } from '../../../test/storage/samples';
import { liveGame, openOnSql } from '../../../test/storage/storeHarness';
import { saveNow, unsavedChanges } from '../../services/storage/saveQueue';
import { act, prepareMove } from '../board';
import { moveBy, useLiveGame } from '../liveGame';

beforeEach(async () => {
  await openOnSql();
  useLiveGame.getState().begin(setupFor({ roles: SEVEN_ROLES }));
  await saveNow();
});
afterEach(() => jest.restoreAllMocks());

test('a touch changes and saves nothing, and its lift takes the move that it worked out', () => {
  const before = liveGame();
  prepareMove(answerTo(before));
  const prepared = moveBy(answerTo(before), before).game;
  expect([liveGame() === before, unsavedChanges()]).toEqual([true, []]);
  act(answerTo(before));
  expect(liveGame()).toBe(prepared);
});

test('a touch that slides off leaves no trace in the next move', () => {
  prepareMove(answerTo(liveGame()));
  act({ type: 'note', text: 'Pizza', player: null });
  expect(liveGame().events.map(({ fact }) => fact.kind)).toEqual(['note']);
});

test('a move that was worked out long ago is worked out again', () => {
  const prepared = moveBy(answerTo(liveGame()), liveGame()).game;
  jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 60_000);
  act(answerTo(liveGame()));
  expect(liveGame()).not.toBe(prepared);
  expect(liveGame().state).toEqual(prepared.state);
});
