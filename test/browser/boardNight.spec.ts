import { SEVEN_NAMES, SEVEN_ROLES } from '../storage/samples';
import { Board } from './board';
import { expect, expectAccessible, test } from './fixtures';
import { restart, startGameWith } from './tables';

// Ada is the Werewolf, Ben the Seer and Cy the Bodyguard.
const SEVEN = { roles: SEVEN_ROLES, names: SEVEN_NAMES };
const WOLF_AND_SEER = { ...SEVEN, roles: SEVEN_ROLES.with(2, 'villager') };

async function callsUntil(board: Board, phase: string) {
  const calls = [];
  while ((await board.banner.textContent()) !== phase) {
    calls.push(await board.title.textContent());
    await board.next();
  }
  return calls;
}

test('Acceptance 8: roles wake in catalog order, and first-night roles are skipped on night 2', async ({
  page,
}) => {
  const board = new Board(page);
  await startGameWith(page, { ...SEVEN, roles: ['seer', 'werewolf', 'minion', ...SEVEN_ROLES.slice(3)] });
  await board.skipOpening();
  expect(await callsUntil(board, 'Dawn 1')).toEqual(['Minion', 'Werewolves', 'Seer']);
  await board.next();
  await board.endDay();
  expect(await callsUntil(board, 'Dawn 2')).toEqual(['Nightfall', 'Werewolves', 'Seer']);
});

test('Acceptance 9: a protected target lives, even after a force-quit before dawn', async ({ page }) => {
  const board = new Board(page);
  await startGameWith(page, SEVEN);
  await board.skipOpening();
  await board.pick('Di');
  await board.pick('Di');
  await restart(page);
  await expect(board.tile('Di')).toHaveAccessibleName(/Targeted, Protected/);
  await expectAccessible(page);
  await board.passUntil('Dawn 1');
  await expect(board.step).toContainText('Nobody died.');
  await expect(board.secrets).toContainText('Di lives.');
  await board.press('Confirm');
  await expect(page.getByText('7 alive · 4 votes')).toBeVisible();
});

test('Tap count: a night call with one target takes 2 taps, and the table hears the same whatever the answer', async ({
  page,
}) => {
  const board = new Board(page);
  const noises: string[] = [];
  await page.exposeFunction('hear', (noise: string) => noises.push(noise));
  await page.addInitScript(`
    navigator.vibrate = (pattern) => hear('buzz ' + pattern);
    HTMLMediaElement.prototype.play = () => hear('sound');
    addEventListener('pointerdown', () => hear('tap'), true);
  `);
  await startGameWith(page, WOLF_AND_SEER);
  await board.skipOpening();
  // The first night's calls also teach their signs.
  await board.passUntil('Day 1');
  await onToTheSeer();

  async function onToTheSeer() {
    await board.endDay();
    await board.next();
    await board.next();
  }

  async function check(name: string, seen: RegExp) {
    const words = await board.step.getByText(/^“/).allTextContents();
    noises.length = 0;
    await board.tile(name).click();
    await expect(board.step).toContainText(seen);
    await board.next();
    await expect(board.banner).toHaveText(/Dawn/);
    await expect.poll(() => noises).toContain('sound');
    return { words, noises: [...noises] };
  }

  const ofWolf = await check('Ada', /Thumbs up/);
  expect(ofWolf.words[0]).toMatch(/Seer, open your eyes/);
  expect(ofWolf.noises.filter((noise) => noise === 'tap')).toHaveLength(2);
  await board.next();
  await onToTheSeer();
  expect(await check('Di', /Thumbs down/)).toEqual(ofWolf);

  await board.next();
  await board.eliminate('Ben');
  await onToTheSeer();
  expect(await check('Ada', /Pretend/)).toEqual(ofWolf);
});

test('an undone guard protects nobody, and only the guard that stood bars the next', async ({ page }) => {
  const board = new Board(page);
  await startGameWith(page, { ...SEVEN, rules: { reveal: 'none' }, settings: { scriptStyle: 'plain' } });
  await board.skipOpening();
  await board.pick('Ben');
  await board.press('Undo');
  await board.pick('Ed');
  await board.pick('Ben');
  expect(await callsUntil(board, 'Dawn 1')).toEqual(['Seer']);
  await expect(board.step.getByText(/^“/)).toHaveText(/Ben did not live through the night\.”$/);
  await board.next();
  await board.endDay();
  await board.next();

  await expect(board.tile('Di')).not.toHaveAccessibleName(/barred/);
  await board.tile('Ed').click();
  await expect(page.getByRole('alert')).toContainText('Ed');
  await expect(board.tile('Ed')).not.toHaveAccessibleName(/, picked/);
  expect(await callsUntil(board, 'Dawn 2')).toEqual(['Bodyguard', 'Werewolves', 'Seer']);
});

test('a roll call puts the Hunter and the Lycan on record before the Seer checks', async ({ page }) => {
  const board = new Board(page);
  const holders: Record<string, string> = { Hunter: 'Gus', Lycan: 'Fay', Werewolves: 'Di' };
  await startGameWith(page, {
    ...SEVEN,
    roles: SEVEN_ROLES.with(2, 'hunter').with(3, 'lycan'),
    mode: 'rollCall',
  });
  await board.skipOpening();
  await expect(board.tile('Ada')).toHaveAccessibleName('Ada, seat 1');
  for (let call = 0; call < 3; call++) await board.pick(holders[(await board.title.textContent())!]!);
  await expect(board.tile('Gus')).toHaveAccessibleName(/Hunter/);
  await board.pick('Ada');
  await expect(board.secrets).toContainText('Tap the player who wakes with the Seer card.');
  await board.pick('Ed');
  await expect(board.tile('Ada')).toHaveAccessibleName(/Villager/);
  await board.tile('Fay').click();
  await expect(board.step.getByRole('status')).toContainText('Thumbs up');
});

test('a role corrected at night keeps name, seat and face, and the call follows it', async ({ page }) => {
  const board = new Board(page);
  await startGameWith(page, { ...SEVEN, roles: WOLF_AND_SEER.roles.with(1, 'villager'), faces: 2 });
  await board.skipOpening();
  await board.tile('Ben').hover();
  await page.mouse.down();
  await board.sheet.waitFor();
  await page.mouse.up();
  await board.press('Change role');
  await page.getByRole('searchbox').fill('seer');
  await board.press('Seer');
  await expect(board.sheet).toContainText('Ben is the Seer, not a Villager');
  await board.press('Change role');
  await board.pick('Di');
  await expect(board.title).toHaveText('Seer');
  await expect(board.secrets).toContainText('Ben wakes');
  await expect(board.tile('Ben')).toHaveAccessibleName(/^Ben, seat 2, Seer/);
  await expect(board.face('Ben').locator('img')).toBeVisible();
});

test('seats never move between steps, and the ring turns to the moderator', async ({ page }) => {
  const board = new Board(page);
  const boxes = () =>
    board.tiles.evaluateAll((tiles) => tiles.map((tile) => tile.getBoundingClientRect().toJSON() as DOMRect));
  await page.setViewportSize({ width: 320, height: 568 });
  await startGameWith(page, { ...WOLF_AND_SEER, names: SEVEN_NAMES.with(6, 'Maximiliana Woodward') });
  await expect(board.tiles).toHaveCount(7);
  const first = await boxes();
  await board.skipOpening();
  await board.pick('Di');
  await board.pick('Ada');
  await board.next();
  await board.press('Eliminate');
  await board.tile('Maximiliana Woodward').click();
  await expect.poll(boxes).toEqual(first);

  await board.press('Game menu');
  await page.getByRole('radio', { name: 'Room' }).click();
  await expect(page.getByText('7 · Maximiliana Woodward')).toBeVisible();
  await board.press('Cancel');
  await expect(page.getByText('You’re behind Ada')).toBeVisible();
  const ring = await boxes();
  await board.press('Turn the room left');
  await expect(page.getByText('You’re behind Ben')).toBeVisible();
  expect(await boxes()).toEqual([ring.at(-1), ...ring.slice(0, -1)]);
  await board.openPlayer('Ed');
  await board.press('I’m standing here');
  await board.press('Mirror the room');
  expect((await boxes()).slice(3, 5)).toEqual([ring[1], ring[0]]);
});
