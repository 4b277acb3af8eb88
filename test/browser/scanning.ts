import type { Page } from '@playwright/test';
import type { Picture } from '../camera/pictures';
import { pretendCamera, type PretendCamera } from '../camera/pretendCamera';
import { startSetUpWith } from './tables';

export const FIVE_ROLES = ['werewolf', 'seer', 'villager', 'villager', 'villager'];
export const CARDS_ALONE = { readNames: false, takeFaces: false };
/** Longer than the app waits before it takes a card to have left the view. */
export const OUT_OF_VIEW_MS = 1700;

export const prompt = (page: Page, name: string) => page.getByRole('heading', { name });

const players = (page: Page) => page.getByRole('group', { name: 'Players', exact: true });

export const playerTiles = (page: Page) => players(page).getByRole('button');

export const playerPhotos = (page: Page) => players(page).locator('img');

export const playerLabels = (page: Page) =>
  playerTiles(page).evaluateAll((tiles) => tiles.map((tile) => tile.ariaLabel));

export async function startScanning(page: Page, table: Partial<Parameters<typeof startSetUpWith>[1]> = {}) {
  const camera = await pretendCamera(page);
  await startSetUpWith(page, { roles: FIVE_ROLES, mode: 'scan', ...table });
  return camera;
}

export async function showAgain(page: Page, camera: PretendCamera, card: Picture) {
  await camera.show(null);
  await page.waitForTimeout(OUT_OF_VIEW_MS);
  await camera.show(card);
}
