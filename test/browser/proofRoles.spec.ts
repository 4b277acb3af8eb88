import { plainRoles } from '../storage/samples';
import { Board } from './board';
import { expect, shot, test } from './fixtures';
import { casts, diceFor, sized, tableFor } from './proofs';
import { startGameWith } from './tables';
import { playToTheEnd } from './tapBot';
import { FastDriver } from './fastDriver';

const CASTS = casts(10).slice(0, sized({ quick: 2, full: Infinity }));
const RAW_TEXT = /undefined|\bnull\b|NaN|\[object|[{}\u001f]|\.\.|  /;

for (const [at, cast] of CASTS.entries()) {
  const names = cast.map(({ name }) => name);

  test(`taps alone finish a game with ${names.join(', ')}`, async ({ page }) => {
    const [driver, board] = [await FastDriver.on(page), new Board(page)];
    await startGameWith(page, tableFor(cast));
    for (const [seat, name] of names.entries()) {
      expect(await board.tiles.nth(seat).getAttribute('aria-label')).toContain(name);
    }

    await playToTheEnd(driver, diceFor(at + 1), async () => {
      const words = await page.evaluate(() => document.querySelector('[aria-label=Step]')!.textContent);
      if (RAW_TEXT.test(words)) throw new Error(`Unfinished text: ${words}`);
    });

    await expect(page.getByRole('heading', { name: /\bwins?\b/ }).first()).toBeVisible();
    await shot(page, `ending-${at + 1}`);
  });
}

test('the call with the most choices still shows its words on a small phone', async ({ page }) => {
  const board = new Board(page);
  await page.setViewportSize({ width: 320, height: 568 });
  await startGameWith(page, { roles: ['magician', ...plainRoles(11)] });
  await board.skipOpening();
  await board.next();
  await expect(board.choices).toHaveCount(5);
  await expect(board.step.getByText(/Magician, open your eyes/)).toBeInViewport({ ratio: 0.5 });
});
