import { quietGameOnDay } from '../quietGame';
import { SEVEN_ROLES } from '../storage/samples';
import { Board } from './board';
import { expect, expectAccessible, openApp, openTab, shot, tap, test } from './fixtures';
import { failWrites, restart, seedSamples, setSettings, startGameWith, storeGame } from './tables';

test('a game ends on a full disk, says that it is unsaved, and is all there after the next good write', async ({
  page,
}) => {
  const board = new Board(page);
  const unsaved = page.getByText('Unsaved', { exact: true });
  await openApp(page);
  await storeGame(page, quietGameOnDay(1));

  await failWrites(page, true);
  await board.eliminate('Di');
  await expect(page.getByRole('alert')).toContainText('Could not save');
  await shot(page, 'unsaved');
  await expect(unsaved).toBeVisible();

  // The toast lies over the banner's buttons, so further moves leave it to the mark.
  await expect(page.getByRole('alert')).toBeHidden();
  await board.press('Undo');
  await board.eliminate('Di');
  expect(await page.getByRole('alert').count()).toBe(0);
  await expect(unsaved).toBeVisible();
  await board.menu('Try saving again');
  await expect(page.getByRole('alert')).toContainText('Could not save');
  await failWrites(page, false);
  await expect(board.button('Try saving again')).toBeHidden({ timeout: 20_000 });
  await board.press('Close');

  await failWrites(page, true);
  for (const label of [/^Ada, seat 1/, 'Gone home', 'Gone home']) await board.press(label);
  await expect(board.banner).toHaveText('Game Over');
  await expect(unsaved).toBeVisible();
  await failWrites(page, false);
  await setSettings(page, { sound: false });
  await expect(unsaved).toBeHidden();

  await restart(page);
  await openTab(page, 'Game');
  await tap(page, /^The village wins/);
  await page.getByRole('radio', { name: 'Every role' }).click();
  await expect(board.tile('Di')).toHaveAccessibleName(/, dead/i);
});

test('"Delete all data" on a full disk says so, and leaving the app finishes it', async ({ page }) => {
  await openApp(page);
  await seedSamples(page, { decks: 2 });
  await openTab(page, 'Settings');
  await failWrites(page, true);
  await tap(page, 'Delete all data');
  await tap(page, 'Delete everything');
  await expect(page.getByText('Some data is not deleted yet')).toBeVisible();
  await shot(page, 'not-deleted');
  await page.getByRole('switch', { name: /^Sound/ }).click();

  await failWrites(page, false);
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  await expect(page.getByText('Some data is not deleted yet')).toBeHidden();
  await restart(page);
  await expect(page.getByText('No decks yet')).toBeVisible();
  await openTab(page, 'Settings');
  await expect(page.getByRole('switch', { name: /^Sound/ })).not.toBeChecked();
});

test.describe(() => {
  // React reports the same fault as its error 520 when it strikes in a deferred render.
  test.use({ expectedFaults: /TypeError|React error #520/ });

  test('a crash in a screen offers the way back to the game, as it was left', async ({ page }) => {
    const board = new Board(page);
    await openApp(page);
    await storeGame(page, quietGameOnDay(2));
    await board.accuse('Di');
    await board.press('Hide secrets');
    await setSettings(page, { houseRules: undefined });
    await openTab(page, 'Settings');
    await expect(page.getByRole('heading', { name: 'Something went wrong' })).toBeVisible();
    await shot(page, 'crash');
    await expectAccessible(page);

    await tap(page, 'Back to the game');
    await expect(board.banner).toHaveText('Day 2');
    await expect(board.tile('Di')).toHaveAccessibleName('Di, seat 4, accused');
  });
});

test('night ambience can be stopped before it has loaded', async ({ page }) => {
  await page.route(/ambience.*wav/, () => {});
  await startGameWith(page, { roles: SEVEN_ROLES });
  await new Board(page).step.waitFor();
  const started = await page.evaluateHandle(() => {
    const players: HTMLMediaElement[] = [];
    const { play } = HTMLMediaElement.prototype;
    HTMLMediaElement.prototype.play = function () {
      players.push(this);
      return play.call(this);
    };
    return players;
  });
  const audible = () => started.evaluate((players) => players.map(({ paused, muted }) => !paused && !muted));

  await setSettings(page, { ambience: true });
  await expect.poll(audible).toEqual([true]);
  await setSettings(page, { ambience: false });
  await expect.poll(audible).toEqual([false]);
  await setSettings(page, { ambience: true });
  await expect.poll(audible).toEqual([true, true]);
});
