import type { Page } from '@playwright/test';
import { tap } from './fixtures';

/** From the builder or the first screen to a ready-made deck's cards; by default, the rulebook's starter. */
export async function chooseReadyMade(page: Page, players: number, name = 'First Howl') {
  await tap(page, /^Ready-made( decks)?$/);
  await page.getByRole('dialog').getByRole('textbox', { name: 'Players' }).fill(String(players));
  await tap(page, new RegExp(`^${name},`));
}
