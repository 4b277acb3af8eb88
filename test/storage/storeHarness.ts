import { setTimeout as sleep } from 'node:timers/promises';
import Toast from 'react-native-toast-message';
import { botAnswer } from '../../scripts/playtest/bot';
import { summarize } from '../../src/engine';
import type { Random } from '../../src/engine/random';
import { provideServices, type Services } from '../../src/services';
import { forgetWaiting } from '../../src/services/storage/saveQueue';
import { openStores } from '../../src/stores/lifecycle';
import { useLiveGame } from '../../src/stores/liveGame';
import { useTimer } from '../../src/stores/timer';
import { fakeFeedback } from '../fakeFeedback';
import { answerTo } from '../quietGame';
import { fakeStorage } from './fakeStorage';
import { sqliteFile } from './nodeSql';

// A clock or a failed save would go on after the last test.
afterAll(() => {
  useTimer.getState().clear();
  forgetWaiting();
});

/** Opens the app's stores on real SQL: a new database, or a copy of a saved one. */
export async function openOnSql(saved?: Uint8Array) {
  const file = await sqliteFile(saved);
  const { disk, faults, photoFolder, ...storage } = fakeStorage(file);
  const scratchPictures = { discard: jest.fn(), discardAll: jest.fn() };
  const feedback = fakeFeedback();
  provideServices({ ...storage, ...feedback, scratchPictures } as unknown as Services);
  jest.mocked(Toast.show).mockClear();
  return { file, disk, feedback, faults, photoFolder, scratchPictures, outcome: await forceQuit() };
}

/** Starts the app afresh. Whatever it had not written yet is lost. */
export function forceQuit() {
  forgetWaiting();
  return openStores();
}

/** A force-quit a moment after the last tap. The app has had one turn to save by itself, and no help. */
export async function restartStores() {
  await sleep(1);
  return forceQuit();
}

/** The toasts shown since this was last asked, each as "title: detail". */
export function takeToasts(): string[] {
  const shown = jest.mocked(Toast.show).mock.calls.map(([{ text1, text2 }]) => `${text1}: ${text2}`);
  jest.mocked(Toast.show).mockClear();
  return shown;
}

export const liveGame = () => useLiveGame.getState().game!;

export const isOver = () => summarize(liveGame()).phase === 'over';

export function answerPrompt(random: Random): void {
  const refusal = useLiveGame.getState().send(botAnswer(liveGame(), random));
  if (refusal) throw new Error(refusal);
}

/** Nobody does anything until the day, in which a game can be won. */
export function skipNight(): void {
  while (summarize(liveGame()).phase !== 'day')
    expect(useLiveGame.getState().send(answerTo(liveGame()))).toBeNull();
}

export function playToEnd(random: Random): void {
  while (!isOver()) answerPrompt(random);
}
