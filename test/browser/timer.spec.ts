import type { Page } from '@playwright/test';
import { quietGameOnDay } from '../quietGame';
import { Board } from './board';
import { button, expect, expectAccessible, openApp, openTab, shot, tap, test } from './fixtures';
import { storeGame } from './tables';

const ring = (page: Page) => page.getByRole('timer');

/** From here on, time passes only when the test says so. */
async function holdTime(page: Page) {
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 60_000);
}

function setVisibility(page: Page, value: 'hidden' | 'visible') {
  return page.evaluate((state) => {
    Object.defineProperty(document, 'visibilityState', { value: state, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, value);
}

/** As on a phone, no timeout fires while the app is away. */
async function background(page: Page, seconds: number) {
  await setVisibility(page, 'hidden');
  await page.clock.setSystemTime((await page.evaluate(() => Date.now())) + seconds * 1000);
  await setVisibility(page, 'visible');
}

async function startDefense(page: Page) {
  await openTab(page, 'Timer');
  await page.getByRole('radio', { name: 'Defense' }).click();
  await expect(ring(page)).toHaveText('1:00');
  await holdTime(page);
  await tap(page, 'Start');
}

test.use({ ownContext: true });

test.beforeEach(async ({ page }) => {
  await page.clock.install();
  await openApp(page);
});

test('Acceptance 11: a backgrounded timer keeps time', async ({ page }) => {
  await startDefense(page);
  await background(page, 20);
  await expect(ring(page)).toHaveText('0:40');
});

test('pause, more time, and a phone locked past zero', async ({ page }) => {
  const sounds = await page.evaluateHandle(() => {
    const played: string[] = [];
    const { play } = HTMLMediaElement.prototype;
    HTMLMediaElement.prototype.play = function () {
      return play.call(this).then(() => void played.push(this.src));
    };
    return played;
  });
  await startDefense(page);
  await page.clock.runFor(15_000);
  await tap(page, 'Pause');
  await page.clock.runFor(20_000);
  await expect(ring(page)).toHaveText('0:45Paused');
  await tap(page, 'Resume');
  await tap(page, /add 30 seconds/);
  await page.clock.runFor(5000);
  await expect(ring(page)).toHaveText('1:10');

  await background(page, 90);
  await background(page, 5);
  await expect(ring(page)).toHaveText('0:00Time’s up');
  await expect.poll(() => sounds.jsonValue()).toEqual([expect.stringContaining('alarm')]);
  await shot(page, 'timer-done', ['phone']);
  await tap(page, 'Reset');
  await expect(ring(page)).toHaveText('1:00');
});

test('the board, the Timer tab and the town square show one clock', async ({ page }) => {
  await storeGame(page, quietGameOnDay(1));
  await tap(page, 'Day clock, 5:00');
  await shot(page, 'timer-sheet');
  await tap(page, 'Town square');
  await expect(ring(page)).toHaveText('5:00');
  await expectAccessible(page);
  await holdTime(page);
  await tap(page, 'Start');
  await page.keyboard.press('Escape');
  await expect(page.getByRole('dialog')).toBeHidden();

  await openTab(page, 'Decks');
  await page.clock.runFor(30_000);
  await openTab(page, 'Timer');
  await expect(page.getByRole('radio', { name: 'Day, 4:30' })).toBeChecked();
  await openTab(page, 'Game');
  await tap(page, 'Resume game');
  await expect(button(page, 'Day clock, 4:30')).toBeVisible();
});

test('leaving and returning 8 times ends with the stopwatch', async ({ page }) => {
  await startDefense(page);
  for (let trip = 0; trip < 8; trip++) {
    await background(page, 4.6);
    await page.clock.fastForward(2700);
  }
  await expect(ring(page)).toHaveText('0:02');
  await page.clock.runFor(1600);
  await expect(ring(page)).toHaveText('0:00Time’s up');
});

test('the day goes on from 3:10 after a defense runs out, and the next gets a fresh 1:00', async ({
  page,
}) => {
  const board = new Board(page);
  await storeGame(page, quietGameOnDay(1));
  await board.step.waitFor();
  await holdTime(page);
  await board.press('Start discussion');
  await page.clock.fastForward(110_000);
  await board.accuse('Di');
  await page.clock.fastForward(70_000);
  await expect(ring(page)).toHaveAccessibleName(/^Defense clock, 0:00/);
  await board.press('Spare');
  await expect(button(page, 'Day clock, 3:10')).toBeVisible();
  await page.clock.fastForward(10_000);
  await expect(button(page, 'Day clock, 3:00')).toBeVisible();
  await board.accuse('Ed');
  await expect(ring(page)).toHaveAccessibleName('Defense clock, 1:00');
});
