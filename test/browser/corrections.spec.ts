import type { Page } from '@playwright/test';
import { gameOf } from '../games';
import { Board } from './board';
import { expect, expectAccessible, openApp, shot, test } from './fixtures';
import { restart, storeGame } from './tables';

async function onBoard(page: Page, { game }: ReturnType<typeof gameOf>) {
  await openApp(page);
  await storeGame(page, game);
  return new Board(page);
}

test('a wrong card that is noticed at Game Over is previewed, mended, and played on from', async ({
  page,
}) => {
  const game = gameOf('werewolf tanner hunter doppelganger').night({ doppelganger: 'Bo' });
  game
    .day({ vote: { on: 'Cy', hands: ['Bo'] } })
    .night()
    .answer('accuse', 'Bo');
  game.choose('tally');
  for (const name of ['Ann', 'Cy', 'Di', 'Ed', 'Flo']) game.tap(name);
  const board = await onBoard(page, game);
  await board.press('Eliminate Bo');
  await board.press('Announce');
  await page.getByRole('radio', { name: 'Every role' }).click();
  await board.tile('Bo').click();
  await expect(board.sheet).toContainText(/Voted against Cy\..*Got votes from Ann, Cy, Di, Ed and Flo\./);
  await shot(page, 'player-at-game-over');
  await board.press('Swap roles');
  await board.tile('Cy').click();
  await expect(board.sheet).toContainText('The game would go on.');
  await expect(page.getByRole('group', { name: 'Withdrawn' })).toContainText('is now the Tanner');
  await expect(page.getByRole('group', { name: 'Happens now' })).toContainText(
    'Bo, the Hunter, gets a choice.',
  );
  await shot(page, 'swap-preview');
  await expectAccessible(page);
  await board.press('Swap roles');

  await restart(page);
  await expect(board.title).toHaveText('Hunter');
  await board.pick('Ed');
  await board.tile('Bo').click();
  await shot(page, 'player');
  await board.press('Revive');
  await expect(board.sheet).toContainText('Bo and Ed come back into the game.');
  await shot(page, 'revive-preview');
  await page.getByRole('checkbox', { name: 'Bring back Ed too' }).click();
  await board.press('Revive');
  await expect(board.tiles.and(page.getByLabel(/dead/))).toHaveAccessibleName(/^Ed/);
  await expect(board.button('Accuse')).toBeEnabled();
  await board.menu('Game log');
  await expect(board.button(/^Withdrawn: The village voted Bo out/)).toBeVisible();
  await shot(page, 'mended-log');
});

test('a latecomer is warned of, seated and moved, and keeps the chair over a restart', async ({ page }) => {
  const board = await onBoard(page, gameOf('werewolf werewolf seer', { players: 5 }).night());
  await board.menu('Seat a latecomer');
  await page.getByRole('textbox', { name: 'Name' }).fill(' ann');
  await board.press('Seat the latecomer');
  await expect(page.getByRole('alert')).toContainText('Ann is already at the table.');
  await page.getByRole('textbox', { name: 'Name' }).fill('Zed');
  await board.press(/^Chair/);
  await board.tile('Bo').click();
  await shot(page, 'latecomer');
  await expectAccessible(page);
  await board.press('Another card');
  await shot(page, 'latecomer-cards');
  await board.press('Bodyguard');
  await expect(board.sheet).toContainText('gives itself away');
  await board.press('Another card');
  await page.getByRole('searchbox').fill('werewolf');
  await board.press('Werewolf');
  await expect(board.sheet).toContainText('This would end the game.');
  await shot(page, 'latecomer-warned');
  await page.getByRole('radio', { name: 'Villager' }).click();
  await board.press('Seat the latecomer');
  await expect(board.tile('Zed')).toHaveAccessibleName('Zed, seat 3, Villager');

  await board.menu('Change chairs');
  await board.tile('Zed').click();
  await shot(page, 'chairs');
  await board.tile('Ann').click();
  await restart(page);
  await expect(board.tile('Zed')).toHaveAccessibleName('Zed, seat 1, Villager');
  await expect(board.tile('Ann')).toHaveAccessibleName('Ann, seat 3, Werewolf');
});
