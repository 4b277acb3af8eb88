import { quietGameOnDay } from '../quietGame';
import { SEVEN_NAMES, SEVEN_ROLES } from '../storage/samples';
import { Board } from './board';
import { button, expect, expectAccessible, openApp, openTab, shot, tap, test } from './fixtures';
import {
  failWrites,
  photoCount,
  restart,
  seedSamples,
  sendCommand,
  startGameWith,
  storeGame,
} from './tables';

/** Ada is the wolf, Ben the Seer and Cy the Bodyguard. */
const TABLE = { roles: SEVEN_ROLES, names: SEVEN_NAMES };

test('Acceptance 12: Delete all data leaves no deck, game or photo', async ({ page }) => {
  await startGameWith(page, { ...TABLE, faces: 7 });
  await seedSamples(page, { decks: 2, games: 2 });
  await expect(page.getByRole('group', { name: 'Players' }).locator('img')).toHaveCount(7);
  expect(await photoCount(page)).toBe(7);

  await openTab(page, 'Settings');
  await tap(page, 'Delete all data');
  await tap(page, 'Delete everything');
  for (const restarted of [false, true]) {
    if (restarted) await restart(page);
    await openTab(page, 'Decks');
    await expect(page.getByText('No decks yet')).toBeVisible();
    await openTab(page, 'Game');
    await expect(page.getByText('No games yet')).toBeVisible();
    expect(await photoCount(page)).toBe(0);
  }
  await tap(page, 'How to moderate');
  await expect(page.getByRole('heading', { name: 'How to moderate' })).toBeVisible();
});

test('a force-quit reopens on the same step with every choice, also after writes that failed', async ({
  page,
}) => {
  const board = new Board(page);
  await startGameWith(page, { roles: [...SEVEN_ROLES, 'minion'], names: [...SEVEN_NAMES, 'Hal'] });
  await board.skipOpening();
  await expect(board.step).toContainText('Minion');
  await board.next();

  await failWrites(page, true);
  await board.pick('Di');
  await expect(page.getByText('Could not save')).toBeVisible();
  await expect(page.getByText('Unsaved')).toBeVisible();
  await failWrites(page, false);
  await board.pick('Di');
  await expect(page.getByText('Unsaved')).toBeHidden();

  await restart(page);
  await expect(board.step).toContainText('Seer');
  await board.passUntil('Day 1');
  await expect(board.button(/, dead/)).toHaveCount(0);
  await sendCommand(page, { type: 'note', player: null, text: 'Gus is too quiet' });
  await board.endDay();
  await board.next();
  await board.pick('Ed');
  await board.pick('Fay');
  await board.tile('Ada').click();

  await restart(page);
  await expect(board.banner).toHaveText('Night 2');
  await expect(board.step).toContainText(/Seer.*3 of 3/);
  await expect(board.tile('Ada')).toHaveAccessibleName(/picked/);
  await board.menu('Game log');
  await expect(board.sheet).toContainText('Gus is too quiet');
});

test('a new game leaves the unfinished one in the Game tab', async ({ page }) => {
  const board = new Board(page);
  await startGameWith(page, { ...TABLE, deckName: 'Friday' });
  await openTab(page, 'Decks');
  for (const label of ['Build deck', 'Generate', 'Quick Play', 'Seat last game’s players'])
    await tap(page, label);
  await expect(page.getByText('Your unfinished game stays in the Game tab.')).toBeVisible();
  await button(page, 'Begin').dblclick();
  await expect(board.tiles).toHaveCount(12);
  await expect(board.tile('Gus')).toBeVisible();

  await openTab(page, 'Game');
  await expect(button(page, /^Night 1,/)).toHaveCount(2);
  await tap(page, /^Night 1, Friday/);
  await expect(board.tiles).toHaveCount(7);
});

test('past games show wins by team, and a shared photo goes with the last of its games', async ({ page }) => {
  const board = new Board(page);
  await startGameWith(page, { ...TABLE, faces: 2 });
  await board.skipOpening();
  await board.passUntil('Day 1');
  await sendCommand(page, { type: 'eliminate', player: 0, quietly: true });
  for (const label of ['Announce', 'Play again']) await board.press(label);
  await tap(page, 'Begin');
  await sendCommand(page, { type: 'endEarly' });
  await restart(page);
  await openTab(page, 'Game');
  await expect(page.getByRole('img', { name: 'Village: 1 win' })).toBeVisible();
  await expectAccessible(page);

  await shot(page, 'games');
  const { x, y, width } = (await button(page, /players/)
    .first()
    .boundingBox())!;
  await page.mouse.move(x + width - 20, y + 20);
  await page.mouse.down();
  await page.mouse.move(x + 100, y + 20, { steps: 8 });
  await page.mouse.up();
  await tap(page, 'Delete');
  expect(await photoCount(page)).toBe(2);
  await tap(page, /^The village wins/);
  await expect(board.banner).toHaveText('Game Over');
  await tap(page, 'Delete game');
  await tap(page, 'Delete');
  await expect(page.getByText('No games yet')).toBeVisible();
  expect(await photoCount(page)).toBe(0);
});

test('a look at a past game changes nothing, and reopening it asks first', async ({ page }) => {
  const board = new Board(page);
  await openApp(page);
  await seedSamples(page, { games: 1 });
  await storeGame(page, quietGameOnDay(1));
  for (const label of ['Start discussion', 'Hide secrets']) await board.press(label);
  await board.press('Back');
  await tap(page, /\bwins?, /);
  await shot(page, 'past-game');
  await board.press('Undo');
  await expect(board.sheet).toContainText('Your unfinished game stays');
  await shot(page, 'reopen');
  for (const label of ['Cancel', 'Back', 'Resume game']) await board.press(label);
  await expect(board.button('Pause discussion')).toBeVisible();
  await restart(page);
  await expect(board.tile('Ada')).toHaveAccessibleName('Ada, seat 1');

  await board.menu('Delete game');
  for (const label of ['Delete', /\bwins?, /, 'Undo', 'Reopen']) await board.press(label);
  await expect(board.step).toBeVisible();
});

test('a missing photo costs only that face', async ({ page }) => {
  await startGameWith(page, { ...TABLE, faces: 2, photoIds: ['lost.jpg'] });
  await expect(page.getByText('A photo is missing')).toBeVisible();
  await expect(page.getByRole('group', { name: 'Players' }).locator('img')).toHaveCount(2);
});
