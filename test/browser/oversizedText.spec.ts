import type { Locator } from '@playwright/test';
import { plainRoles } from '../storage/samples';
import { Arrange } from './arrange';
import { expect, openTab, shot, tap, test } from './fixtures';
import { startSetUpWith } from './tables';

const OVERSIZED = ['Ann Lee\n'.repeat(125_000), `a${'\u0301'.repeat(50_000)}`];

test('an oversized paste is refused, and what was typed stays', async ({ page, context }) => {
  async function pasteInto(field: Locator, typed: string) {
    for (const text of OVERSIZED) {
      await field.clear();
      await field.fill(typed);
      await expect(page.getByText(/too much text/)).toHaveCount(0);
      await page.evaluate((it) => navigator.clipboard.writeText(it), text);
      await field.press('ControlOrMeta+v');
      await expect(page.getByRole('alert')).toHaveText(/too much text/);
      await expect(field).toHaveValue(typed);
    }
    await shot(page, `oversized-${typed}`, ['phone']);
    await field.press('Backspace');
  }

  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await startSetUpWith(page, { roles: plainRoles(7) });
  await pasteInto(new Arrange(page).field(1), 'Bo');
  await openTab(page, 'Decks');
  await tap(page, 'Build deck');
  await pasteInto(page.getByRole('textbox', { name: 'Players' }), '9');
});
