import { plainRoles, SEVEN_NAMES, SEVEN_ROLES } from '../storage/samples';
import { Arrange } from './arrange';
import { Board } from './board';
import { button, expect, expectAccessible, openApp, openTab, shot, tap, test } from './fixtures';
import { restart, seedSamples, sendCommand, startGameWith, startSetUpWith } from './tables';

test('Acceptance 5: Quick Play gives each seat the card with its number', async ({ page }) => {
  const [arrange, board] = [new Arrange(page), new Board(page)];
  await openApp(page);
  await tap(page, 'Build deck');
  await page.getByRole('textbox', { name: 'Players' }).fill('7');
  await tap(page, 'Generate');
  await tap(page, 'Quick Play');

  const order = await arrange.order(7);
  await expect(page.getByText(`Card 3: ${order[2]}`)).toBeVisible();
  for (const [seat, name] of SEVEN_NAMES.entries()) await arrange.field(seat + 1).fill(name);
  await shot(page, 'arrange');
  await expectAccessible(page);
  await tap(page, 'Begin');

  await expect(board.tiles).toHaveCount(7);
  for (const [seat, name] of SEVEN_NAMES.entries()) {
    await expect(board.tiles.nth(seat)).toHaveAccessibleName(
      new RegExp(`^${name}, seat ${seat + 1}, ${order[seat]}`),
    );
  }
});

test('Tap count: a fresh install reaches night 1 in 4 taps', async ({ page }) => {
  await openApp(page);
  for (const label of ['Build deck', 'Generate', 'Quick Play', 'Begin']) await tap(page, label);
  await expect(new Board(page).banner).toHaveText('Night 1');
  await expect(new Board(page).tiles.getByText(/Seat/)).toHaveText(
    Array.from({ length: 12 }, (_, at) => `Seat ${at + 1}`),
  );
});

test('Return goes from name to name, and a seat with no visible name is "Seat N"', async ({ page }) => {
  const [arrange, board] = [new Arrange(page), new Board(page)];
  const typed = [...SEVEN_NAMES, `O'Hara "Jr"`, '<b>Bo</b>', 'ليلى', '🐺', '   ', '\u200b'];
  await page.setViewportSize({ width: 320, height: 568 });
  await startSetUpWith(page, { roles: plainRoles(20) });
  await expect(arrange.fields).toHaveCount(20);

  await arrange.field(1).click();
  for (const name of typed) {
    await page.keyboard.insertText(name);
    await page.keyboard.press('Enter');
    await expect(page.locator(':focus')).toBeInViewport({ ratio: 0.5 });
  }
  await expect(arrange.field(14)).toBeFocused();

  await tap(page, 'Begin');
  await expect(board.tiles).toHaveCount(20);
  const names = await board.tiles.evaluateAll((tiles) =>
    tiles.map((tile) => tile.ariaLabel!.split(', seat')[0]),
  );
  expect(names).toEqual([...typed.slice(0, 11), ...Array.from({ length: 9 }, (_, at) => `Seat ${at + 12}`)]);
});

test('a pasted list is previewed, fills the seats, and survives a force-quit', async ({ page }) => {
  const arrange = new Arrange(page);
  await startSetUpWith(page, { roles: plainRoles(5) });
  await arrange.paste(
    1,
    'Werewolf Friday 8pm\r\n1. Li, Sam\r\n2. Ng, Wolfeschlegelsteinhausen\r\n3. Oz, Cy\r\n4. Po, cy\r\n5. Qi, Di\r\n6. Ro, Ed\r\n7. Su, Fay\r\n',
  );
  const row = (name: RegExp) => page.getByRole('checkbox', { name });
  await expect(row(/^Werewolf Friday 8pm/)).not.toBeChecked();
  await page.getByRole('radio', { name: 'Column 2' }).click();
  await expect(row(/^Fay, New seat 7/)).toBeChecked();
  await shot(page, 'pasted-list');
  await expectAccessible(page);
  await row(/^cy, Seat 4 Cy is already at the table/).click();
  await page.getByRole('switch', { name: /^Add 1 seat/ }).click();
  await expect(row(/^Fay, No seat left/)).toBeVisible();
  await tap(page, 'Seat 5 players');
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(page.getByText('Use 20 characters or fewer.')).toBeVisible();
  await arrange.field(2).fill('sam ');
  await expect(page.getByText('Sam is already at the table.')).toBeVisible();
  await expect(button(page, 'Begin')).toBeDisabled();
  await arrange.field(2).fill('Wolf');

  await tap(page, 'Attacks on night 1');
  await tap(page, 'Pull list');
  await page.getByRole('checkbox', { name: 'Villager × 3' }).click();
  await tap(page, 'Done');
  const order = await arrange.order(5);

  await restart(page);
  await openTab(page, 'Game');
  await tap(page, 'Continue setup');
  expect(await arrange.order(5)).toEqual(order);
  expect(await arrange.names()).toEqual(['Sam', 'Wolf', 'Cy', 'Di', 'Ed']);
  await expect(button(page, 'No attacks on night 1')).toBeVisible();
  await expect(button(page, /^Witch/)).toHaveCount(0);
  await tap(page, 'Pull list');
  await expect(page.getByText('3 of 5 cards')).toBeVisible();
});

test.describe(() => {
  test.use({ seeded: false });

  test('one deck is dealt in a new order after each of five restarts', async ({ page }) => {
    const orders = new Set<string>();
    await openApp(page);
    await seedSamples(page, { decks: 19 });
    for (let deal = 0; deal < 5; deal++) {
      if (deal > 0) await restart(page);
      for (const label of [/^Deck 19,/, 'Start game', /^Quick Play/]) await tap(page, label);
      orders.add((await new Arrange(page).order(26)).join());
      await tap(page, 'Begin');
      await sendCommand(page, { type: 'endEarly' });
    }
    expect(orders.size).toBe(5);
  });
});

test('Tap count: Play again keeps deck, names, faces and seats, and reaches night 1 in 2 taps', async ({
  page,
}) => {
  const [arrange, board] = [new Arrange(page), new Board(page)];
  const roles = [
    'werewolf',
    'seer',
    'bodyguard',
    'witch',
    'hunter',
    'wolf-cub',
    'tanner',
    'prince',
    'lycan',
    'villager',
  ];
  await startGameWith(page, { roles, names: SEVEN_NAMES, faces: 3 });
  await sendCommand(page, { type: 'rename', player: 1, name: 'Benji' });
  await sendCommand(page, { type: 'eliminate', player: 1, quietly: true });
  await sendCommand(page, { type: 'endEarly' });

  await board.press('Play again');
  const order = await arrange.order(10);
  await tap(page, 'Begin');

  const dealt = order.map((name) => name.toLowerCase().replace(' ', '-'));
  expect(dealt).not.toEqual(roles);
  expect(dealt.sort()).toEqual(roles.sort());
  await expect(board.banner).toHaveText('Night 1');
  await expect(board.tile('Benji')).toHaveAccessibleName(`Benji, seat 2, ${order[1]}`);
  await expect(page.getByRole('group', { name: 'Players' }).locator('img')).toHaveCount(3);
});

test('players come, go and change seats between games, and the way to deal can change', async ({ page }) => {
  const [arrange, board] = [new Arrange(page), new Board(page)];
  await startSetUpWith(page, { roles: SEVEN_ROLES, names: SEVEN_NAMES });
  await tap(page, 'Begin');
  await sendCommand(page, { type: 'endEarly' });
  await board.press('Play again');

  await arrange.dealBy('Roll call');
  for (const label of ['Players', 'Drop Ben', 'Drop', 'Drop Cy']) await tap(page, label);
  await page.getByRole('checkbox', { name: 'Seer' }).click();
  await shot(page, 'drop-in-roll-call');
  await tap(page, 'Drop');
  await expect(board.sheet.getByText('Take out of the deck: Seer × 1 and Villager × 1.')).toBeVisible();
  await shot(page, 'players');
  await expect(button(page, 'Drop Di')).toBeDisabled();
  for (const name of ['Hal', '', 'Ivy']) await arrange.addPlayer(name);
  for (const label of ['Move Hal', 'Move Hal to seat 1']) await tap(page, label);
  await expectAccessible(page);
  await tap(page, 'Done');
  await expect(page.getByText('Add to the deck: Villager × 1.')).toBeVisible();

  await tap(page, 'Cy');

  await arrange.dealBy('Scan');
  await expect(arrange.fields).toHaveCount(0);
  await arrange.dealBy('Roll call');
  await expect.poll(() => arrange.names()).toEqual(['Hal', 'Ada', 'Di', 'Ed', 'Fay', 'Gus', 'Cy', 'Ivy']);
  await expect(arrange.cards).toHaveCount(0);
  await tap(page, 'Begin');
  await expect(board.tile('Hal')).toHaveAccessibleName('Hal, seat 1');
});

test.describe('by touch, which leaves the cursor in a field,', () => {
  test.use({ hasTouch: true });

  test('a past name completes a seat that another has just filled', async ({ page }) => {
    const arrange = new Arrange(page);
    await openApp(page);
    await seedSamples(page, { games: 1, people: 8 });
    await startSetUpWith(page, { roles: plainRoles(5) });
    for (const name of ['Guest 1', 'Guest 3']) {
      await arrange.field(1).tap();
      await arrange.field(1).fill('Gu');
      await button(page, name).tap();
      await expect.poll(() => arrange.names()).toEqual([name, '', '', '', '']);
    }
  });
});
