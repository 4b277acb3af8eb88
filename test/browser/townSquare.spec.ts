import type { Page } from '@playwright/test';
import { gameOf } from '../games';
import { Board } from './board';
import { button, expect, expectAccessible, openApp, shot, tap, test } from './fixtures';
import { restart, setSettings, storeGame } from './tables';

test.use({ painted: true });

async function openSquare(page: Page, { game }: ReturnType<typeof gameOf>) {
  await storeGame(page, game);
  await tap(page, / clock, /);
  await tap(page, 'Town square');
  await expect(page.getByRole('timer')).toBeVisible();
  return page.screenshot({ animations: 'disabled' });
}

const group = (page: Page, name: string) => page.getByRole('group', { name, exact: true });

test('Town square: two games that differ only in secrets give the same pixels', async ({ page }) => {
  const dayOf = (id: string, roles: string, night: object) =>
    gameOf(roles, { id, players: 9, rules: { reveal: 'none' } }).night({ ...night, werewolf: 'Ann' });
  const [one, other] = [
    (id: string) => dayOf(id, 'seer werewolf cupid mayor bodyguard', { cupid: ['Bo', 'Cy'], seer: 'Bo' }),
    (id: string) =>
      dayOf(id, 'mayor bodyguard seer cupid werewolf', { cupid: ['Hal', 'Ida'], bodyguard: 'Cy' }),
  ];
  await openApp(page);

  const pictures = [];
  for (const game of [one('a'), other('b')]) {
    game.answer('accuse', 'Bo');
    pictures.push(await openSquare(page, game));
  }
  expect(pictures[0]!.equals(pictures[1]!)).toBe(true);
  await expect(page.getByRole('dialog')).toContainText(/Day 1.*1:00.*AccusedBo8alive5votes to eliminate/);
  await expect(group(page, 'The graveyard')).toHaveText(/^\W*AnnNight 1$/);
  await expect(group(page, 'Cards not yet seen')).toContainText('Mayor');

  // Two have died in one of them, and dawn has not been read yet.
  const quiet = await openSquare(page, one('c').day().upTo('dawn'));
  const bloody = await openSquare(page, other('d').day().upTo('werewolf').pick('Hal').upTo('dawn'));
  expect(bloody.equals(quiet)).toBe(true);
  expect(quiet.equals(pictures[0]!)).toBe(false);
});

test('Town square: a table of 68 sees its newest graves, and no secret when it closes', async ({ page }) => {
  const board = new Board(page);
  const game = gameOf('werewolf seer werewolf', { players: 68 }).night();
  for (let player = 20; player < 60; player++) game.send({ type: 'eliminate', player, quietly: true });
  await openApp(page);
  await setSettings(page, { hideAtDaybreak: false });
  await openSquare(page, game.day().night({ werewolf: 'Bo' }));

  await expect(group(page, 'The graveyard')).toHaveText(/^\W*BoSeer/);
  await expect(group(page, 'Still among you')).toHaveText(/^\W*Werewolf × 2\W*Villager × 25$/);
  await expect(group(page, 'Still among you')).toBeInViewport({ ratio: 1 });
  await expect(page.getByRole('dialog').getByText(/^Seat \d+$/)).toHaveCount(40);
  await expectAccessible(page);
  await shot(page, 'square-of-68');

  await page.keyboard.press('Escape');
  await expect(board.tile('Ann')).toHaveAccessibleName('Ann, seat 1');
  await restart(page);
  await expect(button(page, 'Show secrets')).toBeVisible();
});
