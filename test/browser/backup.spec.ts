import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { OWL, SEVEN_NAMES, SEVEN_ROLES } from '../storage/samples';
import { chooseBackup, saveBackup } from './backupFiles';
import { Board } from './board';
import { button, expect, openApp, openTab, shot, tap, test } from './fixtures';
import { photoCount, restart, seedSamples, startGameWith, storeChanges } from './tables';

/** Visits the screens that show what is stored, each once a sign of its data is there, and ends on the board. */
async function walk(page: Page, look: (screen: string) => Promise<void>) {
  async function see(sign: string | RegExp) {
    await page.getByText(sign).filter({ visible: true }).first().waitFor();
    await look(String(sign));
  }

  await openTab(page, 'Settings');
  await see('Delete all data');
  await tap(page, 'Custom roles');
  await see('Night Owl');
  await tap(page, 'Back');
  await openTab(page, 'Decks');
  await see('Deck 1');
  await openTab(page, 'Game');
  await tap(page, /^Standings/);
  await see('Guest 1');
  await tap(page, 'Back');
  await see('Standings');
  await tap(page, 'Resume game');
  await see('Gus');
}

test('Backup', async ({ page }) => {
  const board = new Board(page);
  const outline = () => page.locator('body').ariaSnapshot();
  const counts = () => board.sheet.getByRole('group').evaluateAll((all) => all.map((it) => it.ariaLabel));
  await openApp(page);
  await seedSamples(page, { decks: 2, games: 3, people: 8 });
  await storeChanges(page, [
    { place: 'customRoles', key: OWL.id, value: { role: OWL, retired: false } },
    { place: 'taughtCards', key: '0042', value: 'seer' },
  ]);
  const settings = { ownedSetIds: ['extreme', 'pro'], dayMs: 210_000 };
  await startGameWith(page, { roles: SEVEN_ROLES, names: SEVEN_NAMES, faces: 3, settings });
  await board.skipOpening();
  await board.pick('Gus');
  await board.tile('Fay').click();
  await restart(page);
  const before = new Map<string, string>();
  await walk(page, async (screen) => void before.set(screen, await outline()));

  await openTab(page, 'Settings');
  await tap(page, /^Backup/);
  await page.getByRole('checkbox', { name: 'Include face photos' }).click();
  await shot(page, 'backup');
  const download = await saveBackup(page);
  await expect(board.sheet).toContainText(download.suggestedFilename());
  await shot(page, 'backup-saved');
  await tap(page, 'Done');
  await tap(page, 'Back');
  await tap(page, 'Delete all data');
  await expect(board.sheet).toContainText('can’t reach backup files');
  await shot(page, 'backup-delete');
  await tap(page, 'Delete everything');
  await expect(page.getByRole('alert')).toHaveText(/All data deleted/);
  await restart(page);
  await expect(page.getByText('No decks yet')).toBeVisible();
  expect(await photoCount(page)).toBe(0);

  await openTab(page, 'Settings');
  await tap(page, /^Backup/);
  const buffer = (await readFile(await download.path())).subarray(0, -100);
  await chooseBackup(page, { name: 'half.backup', mimeType: 'application/octet-stream', buffer });
  await expect(board.sheet.getByRole('alert')).toContainText('It is cut short.');
  await shot(page, 'backup-refused');
  await tap(page, 'Done');
  await chooseBackup(page, await download.path());
  await expect(button(page, 'Restore')).toBeVisible();
  const held = [
    'Decks: 2',
    'Games: 4',
    'People: 15',
    'Group: 1',
    'Face photos: 3',
    'Custom role: 1',
    'Taught card: 1',
  ];
  expect(await counts()).toEqual(held);
  await shot(page, 'backup-preview');
  await tap(page, 'Restore');
  await expect(board.sheet).toContainText('Backup restored');
  expect(await counts()).toEqual(held);
  await shot(page, 'backup-restored');
  await tap(page, 'Done');
  await tap(page, 'Back');

  await walk(page, (screen) => expect.poll(outline).toBe(before.get(screen)));
  await expect(board.face('Ada').locator('img').first()).toHaveJSProperty('naturalWidth', 128);
  await board.passUntil('Day 1');
  await restart(page);
  await expect(board.tile('Fay')).toHaveAccessibleName(/dead/);
  await board.readOn();
  await board.eliminate('Ada');
  await expect(board.banner).toHaveText('Game Over');
});
