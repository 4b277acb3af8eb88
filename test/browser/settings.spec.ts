import { deckChange, OWL, sampleDeck, SEVEN_ROLES } from '../storage/samples';
import { button, expect, expectAccessible, openApp, openTab, shot, tap, test } from './fixtures';
import { restart, storeChanges } from './tables';
import { drag, middleOf } from './touch';

test.beforeEach(async ({ page }) => {
  await openApp(page);
  await openTab(page, 'Settings');
});

test('settings survive a restart, and bad ones are refused beside their field', async ({ page }) => {
  const set = (name: string) => page.getByRole('checkbox', { name: `${name},` });
  const length = (name: string) => page.getByRole('textbox', { name, exact: true });

  await shot(page, 'settings');
  await tap(page, /^Card sets I own/);
  await set('Pro').click();
  await set('Fourth Edition').click();
  await expect(page.getByRole('alert')).toContainText('at least one core box');
  await expect(set('Fourth Edition')).toBeChecked();
  await set('Extreme').click();
  await set('Fourth Edition').click();
  await shot(page, 'settings-sets');
  await tap(page, 'Close');

  await tap(page, /^Timers/);
  await length('Day').fill('3.30');
  await length('Night').fill('');
  await length('Night').pressSequentially('99:00');
  await expect(page.getByRole('alert')).toContainText('Night must be from 0:05 to 60:00.');
  await length('Defense').fill('');
  await length('Defense').pressSequentially('45');
  await expect(length('Defense')).toHaveAttribute('inputmode', 'numeric');
  await shot(page, 'settings-timers');
  await tap(page, 'Close');
  await tap(page, /^House rules/);
  await page.getByRole('radio', { name: 'Nothing' }).click();
  await tap(page, 'Close');
  await page.getByRole('switch', { name: 'Sound' }).click();
  await expectAccessible(page);

  await restart(page);
  await openTab(page, 'Timer');
  await expect(page.getByRole('radio')).toHaveText(['Day3:30', 'Night2:00', 'Defense0:45']);
  await expectAccessible(page);
  await openTab(page, 'Settings');
  await expect(button(page, 'Card sets I own, Extreme and Pro')).toBeVisible();
  await expect(page.getByRole('switch', { name: 'Sound' })).not.toBeChecked();
  await tap(page, 'House rules, 1 rule changed');
  await expect(page.getByRole('radio', { name: 'Nothing' })).toBeChecked();
});

test('Delete all data takes every tab back to its first screen, even one that shows a custom role', async ({
  page,
}) => {
  const deck = sampleDeck(1, { roleIds: [...SEVEN_ROLES, OWL.id], requiredRoleIds: [OWL.id], balance: 0 });
  await storeChanges(page, [
    deckChange(deck),
    { place: 'customRoles', key: OWL.id, value: { role: OWL, retired: false } },
  ]);
  for (const label of [/^Deck 1,/, 'Edit', 'Generate', 'Quick Play']) await tap(page, label);
  await openTab(page, 'Settings');
  await tap(page, 'Delete all data');
  await tap(page, 'Delete everything');
  await expect(page.getByRole('alert')).toHaveText(/All data deleted/);
  await expect(page.getByRole('tab', { name: 'Settings', selected: true })).toBeVisible();
  await openTab(page, 'Decks');
  await expect(page.getByText('No decks yet')).toBeVisible();
  await openTab(page, 'Game');
  await expect(page.getByText('No games yet')).toBeVisible();
});

test('help, About and the licenses open from Settings', async ({ page }) => {
  await tap(page, 'How to moderate');
  await expect(page.getByRole('heading', { name: '2. Night' })).toBeVisible();
  await tap(page, 'Got it');
  await tap(page, 'About');
  await expect(page.getByText(/^Version \d+\.\d+\.\d+$/)).toBeVisible();
  await expect(page.getByText('unofficial companion to Ultimate Werewolf')).toBeVisible();
  await expectAccessible(page);
  await tap(page, 'Open-source licenses');
  await shot(page, 'licenses');
  await tap(page, /fredoka/);
  await expect(page.getByRole('dialog')).toContainText('SIL Open Font License');
  await shot(page, 'license');
});

test('a second tab says so, and takes over when the first closes', async ({ page, context }) => {
  const second = await context.newPage();
  await second.goto('/');
  await expect(second.getByRole('heading', { name: 'Open in another tab' })).toBeVisible();
  await shot(second, 'other-tab');
  await page.close();
  await expect(second.getByRole('tab', { name: 'Decks' })).toBeVisible();
});

test('a finger presses as it lifts, with no mouse acted out, unless it has slid away', async ({ page }) => {
  const sound = page.getByRole('switch', { name: /^Sound/ });
  const spot = await middleOf(sound);
  await page.evaluate('window.mice = 0; addEventListener("mousedown", () => mice++)');
  await drag(page, spot, 60, 0);
  await expect(sound).toBeChecked();
  await drag(page, spot, 5, 0);
  await expect(sound).not.toBeChecked();
  expect(await page.evaluate('mice')).toBe(0);
});
