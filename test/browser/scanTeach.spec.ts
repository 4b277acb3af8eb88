import { microQrCard } from '../camera/pictures';
import { pretendCamera } from '../camera/pretendCamera';
import { button, expect, expectAccessible, openApp, openTab, shot, tap, test } from './fixtures';
import { CARDS_ALONE, FIVE_ROLES, playerLabels, playerTiles, showAgain, startScanning } from './scanning';
import { restart, startSetUpWith } from './tables';

test('Teach a card', async ({ page }) => {
  const camera = await pretendCamera(page);
  await openApp(page);
  await openTab(page, 'Settings');
  await tap(page, 'Teach my cards');
  await page.getByRole('searchbox').fill('seer');
  await tap(page, 'Seer');
  for (const [place, code] of ['100020', '100021', '100022'].entries()) {
    await camera.show(microQrCard(code));
    await expect(page.getByText(`Card ${place + 1} taught`)).toBeVisible();
  }
  await shot(page, 'teach-role');
  await camera.show(null);
  await expectAccessible(page);
  await tap(page, 'Correct card 2');
  await page.getByRole('dialog').getByRole('searchbox').fill('werewolf');
  await tap(page, 'Werewolf');
  await tap(page, 'Forget card 2');
  await tap(page, 'Next role');
  await camera.show(microQrCard('100020'));
  await expect(page.getByText('This card is known as Seer')).toBeVisible();
  await shot(page, 'teach-known');
  await tap(page, 'Back');
  await expect(page.getByText('2 cards taught')).toBeVisible();
  await tap(page, 'Clear search');
  await shot(page, 'teach-list');

  await restart(page);
  await startSetUpWith(page, { roles: FIVE_ROLES, mode: 'scan', settings: CARDS_ALONE });
  for (const [seat, code] of ['100020', '100021'].entries()) {
    await camera.show(microQrCard(code));
    await expect(playerTiles(page)).toHaveCount(seat + 1);
  }
  await tap(page, 'Show roles');
  expect(await playerLabels(page)).toEqual(['1. Seat 1, Seer', '2. Seat 2, Werewolf']);
  await camera.show(microQrCard('100022'));
  await expect(page.getByText('Card not recognised')).toBeVisible();
});

test('An unknown card is remembered by the role picked, and its copies may share the code', async ({
  page,
}) => {
  const camera = await startScanning(page, { settings: CARDS_ALONE });
  const villager = microQrCard('7731');
  await camera.show(villager);
  await expect(page.getByText('Card not recognised')).toBeVisible();
  await expect(button(page, 'Retry')).toBeVisible();
  await shot(page, 'scan-unknown');
  await tap(page, 'Pick role');
  await shot(page, 'scan-pick');
  await tap(page, 'Villager × 3');

  await showAgain(page, camera, villager);
  await expect(page.getByText('Card already scanned')).toBeVisible();
  await shot(page, 'scan-another');
  await tap(page, 'This is another card');
  await tap(page, 'Show roles');
  expect(await playerLabels(page)).toEqual(['1. Seat 1, Villager', '2. Seat 2, Villager']);

  for (const label of ['2. Seat 2, Villager', 'Pick role by hand', 'Correct it', 'Seer'])
    await tap(page, label);
  await tap(page, 'Scan options');
  await tap(page, 'Teach my cards');
  await expect(button(page, 'Seer').locator('..')).toContainText('1 card');
});
