import { button, expect, openApp, openTab, tap, test } from './fixtures';
import { seedSamples } from './tables';

test('a long list that is covered as soon as it shows comes back whole, up to date and where it was', async ({
  page,
}) => {
  await openApp(page);
  await seedSamples(page, { decks: 500 });
  await page.addInitScript(() => {
    new MutationObserver((_, watcher) => {
      const deck = document.querySelector<HTMLElement>('[aria-label^="Deck 500,"]');
      if (!deck) return;
      watcher.disconnect();
      setTimeout(() => deck.click());
    }).observe(document, { subtree: true, childList: true });
  });
  await openApp(page);
  await tap(page, 'Delete');
  await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();
  await expect(button(page, /^Deck 499,/)).toBeInViewport();
  await expect(button(page, /^Deck 500,/)).toHaveCount(0);

  await button(page, /^Deck 499,/).hover();
  await page.mouse.wheel(0, 2300);
  await tap(page, /^Deck 479,/);
  await tap(page, 'Back');
  await expect(button(page, /^Deck 479,/)).toBeInViewport();
  await openTab(page, 'Timer');
  await expect(page.getByLabel(/^Deck 479,/)).toBeHidden();
  await openTab(page, 'Decks');
  await expect(button(page, /^Deck 479,/)).toBeInViewport();
  expect(await button(page, /^Deck \d+,/).count()).toBeLessThan(40);
});
