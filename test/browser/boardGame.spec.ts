import type { Page } from '@playwright/test';
import glyphs from '../../src/assets/emblems/glyphs.json';
import { BUNDLED_ROLES, roleOf } from '../../src/data/catalog';
import { teamColors } from '../../src/theme/colors';
import { Board } from './board';
import { expect, test } from './fixtures';
import { restart, startGameWith } from './tables';

const CAST = {
  Ann: 'seer',
  Bob: 'werewolf',
  Cy: 'villager',
  Di: 'bodyguard',
  Ed: 'witch',
  Fay: 'hunter',
  Gus: 'wolf-cub',
  Hana: 'villager',
  Ivo: 'villager',
  Jo: 'villager',
  Kemal: 'villager',
  Lea: 'minion',
};
const TWELVE = { roles: Object.values(CAST), names: Object.keys(CAST) };

test('a game of 12 is played by taps alone, through a reload at night, and then again', async ({ page }) => {
  const board = new Board(page);
  async function call(title: string, ...names: string[]) {
    await expect(board.title).toHaveText(title);
    await board.pick(...names);
  }

  await startGameWith(page, TWELVE);
  await call('Welcome');
  await expect(board.step).toContainText('Wolf Cub');
  await call('Roles in play');
  await call('Nightfall');
  await call('Minion');
  await call('Bodyguard', 'Ann');
  await call('Werewolves', 'Cy');
  await expect(board.step.getByRole('status')).toContainText('Point to Cy');
  await call('Witch', 'Cy');
  await call('Seer', 'Gus');
  await expect(board.step).toContainText('Nobody died');
  await board.press('Confirm');

  await board.press('Start discussion');
  await board.accuse('Gus');
  await board.press('Eliminate');
  await expect(board.step).toContainText('Gus was the Wolf Cub');
  await board.press('End day');

  await call('Nightfall');
  await call('Bodyguard', 'Ed');
  await call('Werewolves', 'Fay', 'Hana');
  await restart(page);
  await expect(board.banner).toHaveText('Night 2');
  await expect(board.tile('Ed')).toHaveAccessibleName(/Spent/);
  await call('Witch', 'Bob');
  await restart(page);
  await call('Seer', 'Bob');
  await expect(board.step).toContainText(/Fay was the Hunter\..+Hana was a Villager\./s);
  await board.press('Confirm');
  await call('Hunter', 'Bob');

  await expect(page.getByRole('heading', { name: 'The village wins' })).toBeVisible();
  await board.press('Announce');
  await page.getByRole('radio', { name: 'The story' }).click();
  await expect(page.getByText('came to the rescue').first()).toBeVisible();

  await board.press('Play again');
  await board.press('Begin');
  await expect(board.banner).toHaveText('Night 1');
  await expect(board.tiles).toHaveCount(12);
  for (const [seat, name] of TWELVE.names.entries()) {
    await expect(board.tile(name)).toHaveAccessibleName(new RegExp(`^${name}, seat ${seat + 1}, [\\w ]+$`));
  }
});

const GLYPHS: Record<string, number> = glyphs;
const rgb = (hex: string) => [1, 3, 5].map((at) => parseInt(hex.slice(at, at + 2), 16)).join(', ');

/** Reads the markup, so labels count, and so does whatever a sheet covers. */
async function expectNoSecrets(page: Page, announced = '') {
  const roles = TWELVE.roles.map((id) => roleOf(BUNDLED_ROLES, id));
  const giveaways = [
    ...roles.flatMap(({ name, icon }) => [name, String.fromCodePoint(GLYPHS[icon]!)]),
    ...Object.values(teamColors).map(rgb),
    ...['erewol', 'Targeted', 'Protected', 'awake', 'picked'],
  ];
  const markup = (await page.locator('#root').innerHTML()).replace(announced, '');
  expect(giveaways.filter((giveaway) => markup.includes(giveaway))).toEqual([]);
}

test('with secrets hidden, no role, team color, night mark or unannounced death is in the page', async ({
  page,
}) => {
  const board = new Board(page);
  await startGameWith(page, { ...TWELVE, settings: { hideAtDaybreak: true } });
  await board.skipOpening();
  await board.next();
  await board.pick('Ann');
  await board.tile('Ed').click();
  await board.press('Hide secrets');
  await expectNoSecrets(page);
  await board.openPlayer('Ann');
  await expectNoSecrets(page);
  await board.press('Close');
  await board.press('Close');
  await board.press('Show this step');

  await board.passUntil('Dawn 1');
  await board.press('Hide secrets');
  await expect(board.tile('Ed')).toHaveAccessibleName('Ed, seat 5');
  await expect(page.getByText('12 alive', { exact: true })).toBeVisible();
  await expectNoSecrets(page);
  await board.press('Show secrets');

  await board.press('Confirm');
  await expect(board.tile('Ed')).toHaveAccessibleName('Ed, seat 5, dead');
  await board.eliminate('Gus');
  const announced = 'Gus was the Wolf Cub.';
  await expect(board.step).toContainText(announced);
  await expect(board.step).not.toContainText('two victims');
  await board.menu('Game log');
  await expect(board.sheet).toContainText('The village voted Gus out.');
  await expectNoSecrets(page, announced);
  await board.press('Close');

  await board.button('Show secrets').hover();
  await page.mouse.down();
  await expect(board.step).toContainText('The pack takes two victims');
  await page.mouse.up();
  await expect(board.tile('Bob')).toHaveAccessibleName('Bob, seat 2');
  await expectNoSecrets(page, announced);
});
