// Painting without a GPU costs more than all the rest. Layout and hit testing go on without it.
import type { Page } from '@playwright/test';

/** Runs in the page. */
export function skipPainting() {
  const sheet = new CSSStyleSheet();
  sheet.replaceSync('#root:not([data-painted]) { opacity: 0 }');
  document.adoptedStyleSheets.push(sheet);
}

/** For whatever looks at pixels or colors. */
export async function whilePainted<Result>(page: Page, look: () => Promise<Result>) {
  const paint = (on: boolean) =>
    page.evaluate((it) => document.getElementById('root')!.toggleAttribute('data-painted', it), on);
  await paint(true);
  const seen = await look();
  await paint(false);
  return seen;
}
