import type { Page } from '@playwright/test';
import { PLAYED_AT } from '../../scripts/tableSetup';
import { play, startGame, viewFor } from '../../src/engine';
import { setupFor } from '../storage/samples';
import { Board } from './board';
import { expect, expectAccessible, openApp, openTab, test } from './fixtures';
import { failWrites, restart, storeGame } from './tables';
import { doubleTap } from './touch';

const NAMES = ['Ada', 'Ben', 'Cy', 'Di', 'Ed', 'Fay', 'Gus', 'Hal', 'Ivo'];
const villagers = (count: number) => Array<string>(count).fill('villager');

/** Day 1, after a night with no death. Cupid, if there is one, has paired Ada and Ben. */
async function firstDay(page: Page, roles: string[]) {
  const board = new Board(page);
  let game = startGame(setupFor({ roles, names: NAMES }));
  while (viewFor(game, 'moderator').phase !== 'day') {
    const { id, role, pick } = viewFor(game, 'moderator').prompt!;
    const players = role?.id === 'cupid' && pick ? [0, 1] : undefined;
    game = play(game, { type: 'answer', promptId: id, players }, PLAYED_AT).game;
  }
  await openApp(page);
  await storeGame(page, game);
  return board;
}

test('Acceptance 10: with 2 werewolves and 3 others, eliminating a villager is a werewolf win; Undo returns to the day', async ({
  page,
}) => {
  const board = await firstDay(page, ['werewolf', 'werewolf', ...villagers(3)]);
  await board.eliminate('Cy');
  await expect(board.banner).toHaveText('Game Over');
  await expect(page.getByRole('heading', { name: 'The werewolves win' })).toBeVisible();
  await board.press('Announce');
  await page.getByRole('radio', { name: 'Every role' }).click();
  await expect(board.tile('Ada')).toHaveAccessibleName('Ada, seat 1, Werewolf, won');
  await expectAccessible(page);
  await board.press('Game log');
  await expect(board.sheet).toContainText('The village voted Cy out.');
  await expectAccessible(page);
  await board.press('Close');

  await board.press('Undo');
  await expect(board.banner).toHaveText('Day 1');
  await expect(board.tile('Cy')).toHaveAccessibleName('Cy, seat 3, Villager');
});

test('Double tap: End day, Next, Confirm or Eliminate moves on once', async ({ page }) => {
  const board = await firstDay(page, ['werewolf', 'seer', ...villagers(5)]);
  await doubleTap(board.button('End day'));
  await expect(board.sheet).toHaveAccessibleName('End the day?');
  await doubleTap(board.button('End day'));
  await expect(board.title).toHaveText('Nightfall');
  await doubleTap(board.button('Next'));
  await expect(board.title).toHaveText('Werewolves');

  await board.pick('Di');
  await board.pick('Ada');
  await expect(board.step).toContainText('Di was a Villager');

  await doubleTap(board.button('Confirm'));
  await expect(board.bigButton).toHaveAccessibleName('Start discussion');
  await doubleTap(board.button('Eliminate'));
  await board.tile('Ada').click();
  await doubleTap(board.button('Eliminate Ada'));
  await expect(board.bigButton).toHaveAccessibleName('Announce');
});

test('a tied vote spares, the next day starts clean, and a day ended by mistake comes back', async ({
  page,
}) => {
  const board = await firstDay(page, [...villagers(7), 'werewolf']);
  await board.accuse('Ada');
  await expect(board.step.getByRole('timer')).toHaveAccessibleName(/Defense clock/);
  await board.press('Count votes');
  for (let hand = 0; hand < 5; hand++) await board.press('One more hand');
  await expect(board.bigButton).toHaveAccessibleName('Eliminate Ada');
  await board.press('One hand fewer');
  await board.press('Spare Ada');
  await expect(page.getByText('8 alive · 5 votes')).toBeVisible();

  await board.endDay();
  await board.press('Back to Day 1');
  await board.press('Rewind');
  await expect(board.banner).toHaveText('Day 1');

  await board.endDay();
  await board.passUntil('Day 2');
  await expect(board.tile('Ada')).toHaveAccessibleName('Ada, seat 1, Villager');
  await expect(board.step).not.toContainText('Hands up');

  await board.menu('Add a note');
  await page.getByRole('textbox', { name: 'Note' }).fill('Hal <b>is</b> quiet');
  await board.press('Close');
  await board.press('Keep typing');
  await board.press('Save');
  await restart(page);
  await expect(board.banner).toHaveText('Day 2');
  await board.menu('Game log');
  await expect(board.sheet).toContainText('Hal <b>is</b> quiet');
  await board.press('Ada was spared.');
  await board.press('Rewind');
  await expect(board.title).toHaveText('Ada is accused');
});

test('a lover who goes home need not take the other, and the votes needed follow the table', async ({
  page,
}) => {
  const board = await firstDay(page, [...villagers(7), 'cupid', 'werewolf']);
  await expect(page.getByText('9 alive · 5 votes')).toBeVisible();
  await board.tile('Ada').click();
  await expect(board.sheet.getByRole('group', { name: 'Marks' })).toContainText('Ada and Ben are lovers');
  await expectAccessible(page);
  await board.press('Gone home');
  await expect(board.sheet).toContainText('Ben dies.');
  await page.getByRole('switch', { name: 'Nothing follows' }).click();
  await expect(board.sheet).not.toContainText('Ben dies.');
  await board.press('Gone home');

  await board.tile('Ivo').click();
  await board.press('Gone home');
  await expect(board.sheet).toContainText('This would end the game. The village wins.');
  await board.press('Cancel');
  await board.press('Rename');
  await page.getByRole('textbox', { name: 'Name' }).fill('ben ');
  await board.press('Save');
  await expect(board.sheet.getByRole('alert')).toContainText('Ben is already at the table.');
  await page.getByRole('textbox', { name: 'Name' }).fill('Ivy');
  await board.press('Save');
  await board.press('Close');
  await expect(board.tile('Ivy')).toBeVisible();

  await board.tile('Cy').click();
  await board.press('Gone home');
  await failWrites(page, true);
  await board.press('Gone home');
  await expect(page.getByText('7 alive · 4 votes')).toBeVisible();
  await expect(page.getByText('Unsaved', { exact: true })).toBeVisible();

  await failWrites(page);
  await board.tile('Cy').click();
  await board.press('Revive');
  await board.press('Revive');
  await expect(page.getByText('8 alive · 5 votes')).toBeVisible();
  await expect(page.getByText('Unsaved', { exact: true })).toBeHidden();
});

test('a game ended early reopens on Game Over, and deleting it leaves no board behind', async ({ page }) => {
  const board = await firstDay(page, ['werewolf', ...villagers(4)]);
  await board.menu('End game early');
  await board.press('End game');
  await board.press('Back');
  await page.getByRole('button', { name: /^(?!Delete).*ended early/i }).click();
  await expect(board.tile('Ada')).toHaveAccessibleName('Ada, seat 1, Werewolf');
  await expect(board.bigButton).toHaveAccessibleName('Play again');

  await openTab(page, 'Settings');
  await board.press(/^Delete all data/);
  await board.press(board.sheet.getByRole('button', { name: /^Delete/ }));
  await openTab(page, 'Game');
  await expect(page.getByRole('button', { name: /How to moderate/ })).toBeVisible();
  await expect(board.banner).toBeHidden();
});
