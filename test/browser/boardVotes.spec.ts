import { quietGameOnDay } from '../quietGame';
import { Board } from './board';
import { expect, expectAccessible, openApp, shot, test } from './fixtures';
import { restart, startGameWith, storeGame } from './tables';

const NAMES = ['Ada', 'Ben', 'Cy', 'Di', 'Ed', 'Fay', 'Gus', 'Hal'];
const tableWith = (...roles: string[]) => ({
  roles: NAMES.map((_, seat) => roles[seat] ?? 'villager'),
  names: NAMES,
  settings: { scriptStyle: 'plain' as const },
});

test('Votes by name: hands, an accuser and a Mayor’s hidden weight, through a restart, to the village’s win', async ({
  page,
}) => {
  const board = new Board(page);
  await startGameWith(page, tableWith('werewolf', 'mayor', 'spellcaster'));
  await board.skipOpening();
  const picks: Record<string, string> = { Werewolves: 'Hal', Spellcaster: 'Gus' };
  for (let call = 0; call < 2; call++) await board.pick(picks[(await board.title.textContent())!]!);
  await board.passUntil('Day 1');
  await expect(page.getByText('7 alive · 4 votes')).toBeVisible();

  await board.accuse('Di');
  await board.press('Count votes');
  await expect(board.bigButton).toBeDisabled();
  await board.pick('Ada', 'Ed', 'Fay');
  await expect(board.step).toContainText('Di is spared');
  await expect(board.tile('Di')).toHaveAccessibleName(/was accused today/);

  await board.accuse('Ada');
  await board.tile('Di').click();
  await expect(board.step).toContainText('Accused by Di');
  await board.press('Count votes');
  await board.tile('Gus').click();
  await expect(page.getByRole('alert')).toContainText('Gus has no vote today.');
  await expect(board.face('Gus')).toContainText('Silenced');
  for (const name of ['Ben', 'Cy', 'Di', 'Ed', 'Ed']) await board.tile(name).click();

  await restart(page);
  await expect(board.tiles.and(page.getByLabel(/hand up/))).toHaveText([/Ben/, /Cy/, /Di/]);
  await expect(board.secrets).toContainText(/Ben, the Mayor/);
  await shot(page, 'votes-by-name');
  await expectAccessible(page);
  await board.press('Eliminate Ada');
  await board.press('Announce');
  await expect(page.getByRole('heading', { name: 'The village wins' })).toBeVisible();
  await board.press('Game log');
  await expect(board.sheet).toContainText('Di accused Ada');
  await expect(board.sheet).toContainText('Ben, Cy and Di');
});

test('everyone points: a tie goes to a runoff, and the most votes there eliminate', async ({ page }) => {
  const board = new Board(page);
  await startGameWith(page, { ...tableWith('werewolf'), rules: { voting: 'plurality' } });
  await board.passUntil('Day 1');
  await board.press('Everyone points');
  await board.pick('Ada', 'Ben', 'Cy', 'Di');
  await expect(board.tile('Ada')).toHaveAccessibleName(/3 votes/);
  await expect(board.bigButton).toBeDisabled();
  await board.tile('Ben').click();
  for (const label of ['One more hand', 'One more hand', 'One more hand', 'Count 3 for Ben', 'Hold a runoff'])
    await board.press(label);

  await expect(board.step).toContainText('Ada and Ben are tied');
  await expect(board.tile('Cy')).toHaveAccessibleName(/barred/);
  await board.press('Most votes');
  await board.pick('Ada');
  await expect(board.banner).toHaveText('Game Over');
});

test('a stalled game offers a draw, and asks first', async ({ page }) => {
  const board = new Board(page);
  await openApp(page);
  await storeGame(page, quietGameOnDay(3));
  await board.press('Call a draw');
  await expect(board.sheet).toHaveAccessibleName('End the game in a draw?');
  await board.press('Call a draw');
  await expect(board.banner).toHaveText('Game Over');
});

test('blind presses skip no kill, shot, verdict, day or shoulder tap', async ({ page }) => {
  const board = new Board(page);
  await startGameWith(page, {
    ...tableWith('werewolf', 'hunter', 'seer', 'apprentice-seer'),
    settings: { hideAtDaybreak: true },
  });
  async function stallsAt(title: string) {
    const { x, y, height } = (await board.bigButton.boundingBox())!;
    for (let press = 0; press < 7; press++) await page.mouse.click(x + 8, y + height / 2);
    await expect(board.title).toHaveText(title);
  }

  await stallsAt('Werewolves');
  await expect(board.bigButton).toHaveAccessibleName('Tap the victim');
  await expect(page.getByText('1 wolf · 7 others')).toBeVisible();
  await board.tile('Ben').click();
  await expect(board.bigButton).toContainText('Attack: Ben');
  await board.passUntil('Dawn 1');
  await stallsAt('Hunter');
  await board.tile('Cy').click();
  await stallsAt('Discussion');
  await board.accuse('Ed');
  await stallsAt('The vote on Ed');

  for (const label of ['Cancel', 'Eliminate', 'End day']) await board.press(label);
  await expect(board.step).not.toContainText('Tap Di');
  await board.next();
  await expect(board.secrets).toContainText('Tap Di');
  await expect(board.tile('Di')).toHaveAccessibleName(/to be pointed at/);
  await expect(board.face('Di')).toContainText('Seer');
});

test('with eyes open the tiles are one color and name no living role, until the eye is held', async ({
  page,
}) => {
  const board = new Board(page);
  const grounds = () =>
    board.tiles.evaluateAll(
      (tiles) => new Set(tiles.map((tile) => getComputedStyle(tile.previousElementSibling!).background)).size,
    );
  await openApp(page);
  await storeGame(page, quietGameOnDay(1));
  await expect.poll(grounds).toBe(1);
  await expect(page.getByText(/wolf|Seer/)).toHaveCount(0);

  await board.button('Hide secrets').hover();
  await page.mouse.down();
  await expect(board.face('Ada')).toContainText('Werewolf');
  await page.mouse.up();
  await board.endDay();
  await expect(board.face('Ada')).not.toContainText('Werewolf');
  await board.next();
  await expect(board.face('Ada')).toContainText('Werewolf');
  await expect.poll(grounds).toBe(3);
});
