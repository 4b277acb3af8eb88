import { expect, expectAccessible, openApp, openTab, shot, tap, test } from './fixtures';
import { restart } from './tables';

test.beforeEach(async ({ page }) => {
  await openApp(page);
  await openTab(page, 'Settings');
});

test('settings survive a restart, and bad ones are refused beside their field', async ({ page }) => {
  const set = (name: string) => page.getByRole('checkbox', { name: `${name},` });
  const length = (name: string) => page.getByRole('textbox', { name, exact: true });

  await set('Pro').click();
  await set('Fourth Edition').click();
  await expect(page.getByRole('alert')).toContainText('at least one core box');
  await expect(set('Fourth Edition')).toBeChecked();
  await set('Extreme').click();
  await set('Fourth Edition').click();

  await length('Day').fill('3.30');
  await length('Night').fill('');
  await length('Night').pressSequentially('99:00');
  await expect(page.getByRole('alert')).toContainText('Night must be from 0:05 to 60:00.');
  await tap(page, 'Decrease Defense');
  await page.getByRole('radio', { name: 'Nothing' }).click();
  await page.getByRole('switch', { name: 'Sound' }).click();
  await expectAccessible(page);

  await restart(page);
  await openTab(page, 'Timer');
  await expect(page.getByRole('radio')).toHaveText(['Day3:30', 'Night2:00', 'Defense0:45']);
  await expectAccessible(page);
  await openTab(page, 'Settings');
  await expect(page.getByRole('checkbox', { checked: true })).toHaveText([/^Extreme/, /^Pro/]);
  await expect(page.getByRole('radio', { name: 'Nothing' })).toBeChecked();
  await expect(page.getByRole('switch', { name: 'Sound' })).not.toBeChecked();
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
