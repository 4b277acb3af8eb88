import { face, labelCode, labeledCard, nameCard } from '../camera/pictures';
import { refuseCamera } from '../camera/pretendCamera';
import { Board } from './board';
import { button, expect, expectAccessible, openTab, shot, tap, test } from './fixtures';
import {
  CARDS_ALONE,
  FIVE_ROLES,
  OUT_OF_VIEW_MS,
  playerLabels,
  playerPhotos,
  playerTiles,
  prompt,
  showAgain,
  startScanning,
} from './scanning';
import { photoCount, restart, sendCommand, startSetUpWith } from './tables';

const NAMES = ['Hannah', 'Ben', 'Cyrus', 'Dora', 'Edgar', 'Fay', 'Gustav', 'Mary Jo', 'Oscar', 'Nadia'];
const ROLES = [
  'villager',
  'werewolf',
  'villager',
  'seer',
  'villager',
  'bodyguard',
  'werewolf',
  'villager',
  'lycan',
  'villager',
];

/** The label of the card in this seat, each copy of a role having its own. */
const cardOf = (roles: string[], seat: number) =>
  labeledCard(labelCode(roles[seat], roles.slice(0, seat).filter((role) => role === roles[seat]).length));

test('Scan a table', async ({ page }) => {
  const camera = await startScanning(page, { roles: ROLES });
  await expect(page.getByRole('group', { name: 'Not scanned yet' })).toContainText('Werewolf × 2');
  await expect(button(page, 'Begin')).toBeDisabled();
  await shot(page, 'scan-start', ['phone', 'small', 'tablet']);

  for (const [seat, name] of NAMES.entries()) {
    await expect(prompt(page, `Seat ${seat + 1}’s card`)).toBeVisible();
    await camera.show(cardOf(ROLES, seat));
    await expect(prompt(page, `Seat ${seat + 1}’s name`)).toBeVisible();
    await camera.show(nameCard(name));
    await expect(page.getByRole('textbox', { name: 'Name' })).toHaveValue(name);
    if (seat === 5) await shot(page, 'scan-name');
    await tap(page, 'Use name');
    await camera.show(face(seat));
    if (seat === 5) await shot(page, 'scan-face');
    await tap(page, 'Take photo');
  }

  await expect(button(page, 'Begin')).toBeEnabled();
  expect(await playerLabels(page)).toEqual(NAMES.map((name, seat) => `${seat + 1}. ${name}, scanned`));
  await tap(page, 'Show roles');
  await shot(page, 'scan-done');
  expect((await playerLabels(page)).map((label) => label.split(', ')[1].toLowerCase())).toEqual(ROLES);
  await tap(page, 'Begin');

  const board = new Board(page);
  await expect(playerPhotos(page)).toHaveCount(10);
  await board.skipOpening();
  await expect(board.tile('Fay')).toHaveAccessibleName(/Bodyguard.*awake/);
  await board.pick('Oscar');
  await expect(board.tile('Gustav')).toHaveAccessibleName(/Werewolf.*awake/);
  await board.pick('Hannah');
  await expect(board.tile('Dora')).toHaveAccessibleName(/Seer.*awake/);
  await board.tile('Ben').click();
  await expect(board.step.getByRole('status')).toContainText(/Thumbs up.*wolf/);
  await board.passUntil('Dawn 1');
  await expect(board.step).toContainText(/“[^”]*Hannah was a Villager/);

  expect(await photoCount(page)).toBe(10);
  await openTab(page, 'Settings');
  await tap(page, 'Delete all data');
  await tap(page, 'Delete everything');
  await expect.poll(() => photoCount(page)).toBe(0);
});

test('Acceptance 6: a card scanned twice is rejected with a message', async ({ page }) => {
  const camera = await startScanning(page, { settings: CARDS_ALONE });
  const seer = labeledCard(labelCode('seer'));
  await camera.show(seer);
  await expect(prompt(page, 'Seat 2’s card')).toBeVisible();
  await page.waitForTimeout(OUT_OF_VIEW_MS);
  await expect(page.getByText('Card already scanned')).toBeHidden();

  await showAgain(page, camera, seer);
  await expect(page.getByText('Card already scanned')).toBeVisible();
  await expect(button(page, 'This is another card')).toBeHidden();
  await expect(playerTiles(page)).toHaveCount(1);
  await expectAccessible(page);

  await tap(page, '4 not scanned');
  await expect(page.getByRole('group', { name: 'Not scanned yet' })).toHaveText(/^.Villager × 3.Werewolf$/u);
  await shot(page, 'scan-duplicate');
  await camera.show(labeledCard(labelCode('werewolf')));
  await expect(button(page, '3 not scanned')).toBeVisible();
  expect(await page.locator('body').ariaSnapshot()).not.toMatch(/Seer|Werewolf|Villager/);
});

test('Acceptance 7: with the camera denied, roles are picked by hand, one tap a player', async ({ page }) => {
  await refuseCamera(page);
  await startSetUpWith(page, { roles: FIVE_ROLES, mode: 'scan' });
  await expect(page.getByText('No camera access')).toBeVisible();
  await expect(button(page, 'Open settings')).toBeVisible();
  await shot(page, 'scan-denied');
  await expectAccessible(page);

  for (const role of ['Villager × 3', 'Seer', 'Villager × 2', 'Werewolf']) await tap(page, role);
  await shot(page, 'scan-by-hand');
  await expect(button(page, 'Begin')).toBeDisabled();
  await tap(page, 'Villager');
  await tap(page, 'Show roles');
  await expect(button(page, '2. Seat 2, Seer')).toBeVisible();
  await tap(page, '4. Seat 4, Werewolf');
  await tap(page, 'Pick role by hand');
  await shot(page, 'scan-repick');
  await tap(page, 'Swap with another player');
  await shot(page, 'scan-swap');
  await page.getByRole('dialog').getByRole('button', { name: '2. Seat 2, Seer' }).click();
  await expect(button(page, '2. Seat 2, Werewolf')).toBeVisible();
  await expect(button(page, '4. Seat 4, Seer')).toBeVisible();
  await expect(button(page, 'Begin')).toBeEnabled();
});

test('A half-scanned table survives a restart, can be mended, and leaves no photo behind', async ({
  page,
}) => {
  const camera = await startScanning(page);
  for (const [seat, name] of ['Ada', 'Bartholomew Woolsley'].entries()) {
    await camera.show(cardOf(FIVE_ROLES, seat));
    await page.getByRole('textbox', { name: 'Name' }).fill('ada ');
    await expect(page.getByText('Ada is already at the table.')).toHaveCount(seat);
    await page.getByRole('textbox', { name: 'Name' }).fill(name);
    await page.keyboard.press('Enter');
    await camera.show(face(seat));
    await tap(page, 'Take photo');
    await expect(prompt(page, `Seat ${seat + 2}’s card`)).toBeVisible();
  }

  await restart(page);
  await openTab(page, 'Game');
  await tap(page, 'Continue setup');
  await expect(prompt(page, 'Seat 3’s card')).toBeVisible();
  const photo = playerPhotos(page).first();
  await expect
    .poll(() => photo.evaluate((image) => [image.naturalWidth, image.naturalHeight]))
    .toEqual([256, 256]);

  const before = await photo.getAttribute('src');
  await tap(page, '1. Ada, scanned');
  await tap(page, 'Retake photo');
  await camera.show(face(7));
  await tap(page, 'Take photo');
  await expect(photo).not.toHaveAttribute('src', before);
  expect(await photoCount(page)).toBe(2);

  await tap(page, '1. Ada, scanned');
  await tap(page, 'Move later');
  await tap(page, 'Rescan card');
  await shot(page, 'scan-rescan');
  await expect(prompt(page, 'Ada’s card')).toBeVisible();
  await camera.show(cardOf(FIVE_ROLES, 2));
  await expect(prompt(page, 'Seat 3’s card')).toBeVisible();
  await tap(page, 'Show roles');
  expect(await playerLabels(page)).toEqual(['1. Bartholomew Woolsley, Seer', '2. Ada, Villager']);

  await tap(page, /^1\. Bartholomew/);
  await shot(page, 'scan-seat');
  await tap(page, 'Remove from the list');
  await tap(page, 'Remove');
  await expect.poll(() => playerLabels(page)).toEqual(['1. Ada, Villager']);
  expect(await photoCount(page)).toBe(1);

  await tap(page, 'Scan options');
  await shot(page, 'scan-options');
  await tap(page, 'Discard this setup');
  await tap(page, 'Discard');
  await expect(prompt(page, 'Scan Setup')).toBeHidden();
  expect(await photoCount(page)).toBe(0);
});

test('Play again scans cards alone, and says whose is next', async ({ page }) => {
  const names = NAMES.slice(0, 5);
  const camera = await startScanning(page, { names, faces: 5 });
  async function scanCards(roles: string[]) {
    for (const [seat, name] of names.entries()) {
      await expect(prompt(page, `${name}’s card`)).toBeVisible();
      if (seat === 2) await shot(page, 'scan-again');
      await camera.show(cardOf(roles, seat));
    }
    await expect(button(page, 'Begin')).toBeEnabled();
  }

  await scanCards(FIVE_ROLES);
  await tap(page, 'Begin');
  await new Board(page).passUntil('Day 1');
  expect(await sendCommand(page, { type: 'eliminate', player: 0, quietly: true })).toBeNull();
  await restart(page);
  await openTab(page, 'Game');
  await tap(page, 'Play again');

  await scanCards([...FIVE_ROLES].reverse());
  await tap(page, 'Show roles');
  await expect(button(page, '5. Edgar, Werewolf')).toBeVisible();
  await expect(playerPhotos(page)).toHaveCount(5);
});
