import { plainRoles } from '../storage/samples';
import { expect, tap, test } from './fixtures';
import { startSetUpWith } from './tables';

test.describe('a plain script', () => {
  test.use({ spacedClicks: false });

  test('waits for the double-tap guard by itself, and loses no click', async ({ page }) => {
    await startSetUpWith(page, { roles: plainRoles(5) });
    for (const label of ['Players', 'Add player', 'Add player', 'Add player']) await tap(page, label);
    await expect(page.getByRole('button', { name: /^Drop / })).toHaveCount(8);
  });
});
