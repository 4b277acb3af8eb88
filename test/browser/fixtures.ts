import path from 'node:path';
import { test as base, expect, type BrowserContext, type Page } from '@playwright/test';
import { SEED, seedEntropy } from './entropy';
import { followLocale, local } from './language';
import { skipPainting, whilePainted } from './painting';
import { launchWarmBrowser, wipe } from './warmBrowser';

export { expect };

const isOffMachine = (url: URL) => /^(http|ws)/.test(url.protocol) && url.hostname !== '127.0.0.1';

/** Collects console errors, uncaught errors and requests off the machine. */
export function watchForFaults(context: BrowserContext) {
  const faults: string[] = [];
  context.on('console', (message) => message.type() === 'error' && faults.push(`Console: ${message.text()}`));
  context.on('weberror', (error) => faults.push(`Uncaught: ${error.error().stack ?? error.error()}`));
  context.on(
    'request',
    (it) => isOffMachine(new URL(it.url())) && faults.push(`Request off the machine: ${it.url()}`),
  );
  return faults;
}

/**
 * Runs in the page. Each click seems to come a second after the last, so that none waits for the double-tap
 * guard. A touch, and the second half of a double click, meet the guard as it is.
 */
export function spaceOutClicks() {
  if ('skipASecond' in window) return;
  const noShield = new CSSStyleSheet();
  noShield.replaceSync('#tap-shield { visibility: hidden }');
  document.adoptedStyleSheets.push(noShield);

  let ahead = 0;
  let byMouse = true;
  function skipASecond() {
    ahead += 1000;
    noShield.disabled = false;
  }

  Object.assign(window, { skipASecond });
  addEventListener('pointerdown', ({ pointerType }) => (byMouse = pointerType !== 'touch'), true);
  addEventListener('mousedown', ({ detail }) => byMouse && detail === 1 && skipASecond(), true);
  addEventListener('click', () => (noShield.disabled = !byMouse), true);
  Object.defineProperty(UIEvent.prototype, 'timeStamp', {
    configurable: true,
    get() {
      return Reflect.get(Event.prototype, 'timeStamp', this) + ahead;
    },
  });
}

interface Fixtures {
  expectedFaults: RegExp | null;
  /** False leaves the page as anyone's script finds it. */
  spacedClicks: boolean;
  /** True for a test that compares pictures. */
  painted: boolean;
  /** False leaves the app's shuffles to real chance. */
  seeded: boolean;
  /** True for a test that sets the clock. */
  ownContext: boolean;
  faultCheck: void;
}

export const test = base.extend<Fixtures, { warmBrowser: BrowserContext }>({
  spacedClicks: [true, { option: true }],
  painted: [Boolean(process.env.SHOTS), { option: true }],
  seeded: [true, { option: true }],
  ownContext: [false, { option: true }],
  warmBrowser: [
    async ({ playwright }, runTests, worker) => {
      const context = await launchWarmBrowser(playwright.chromium, worker);
      await runTests(context);
      await context.close();
    },
    { scope: 'worker' },
  ],
  context: async (
    { context: fresh, warmBrowser, ownContext, baseURL, hasTouch, locale, spacedClicks, painted, seeded },
    runTest,
  ) => {
    const context = ownContext || hasTouch || !locale?.startsWith('en') ? fresh : warmBrowser;
    followLocale(locale);
    const scripts = [
      spacedClicks && (await context.addInitScript(spaceOutClicks)),
      !painted && (await context.addInitScript(skipPainting)),
      seeded && (await context.addInitScript(seedEntropy, SEED)),
    ];
    await runTest(context);
    if (context === fresh) return;
    await wipe(context, baseURL!);
    for (const script of scripts) if (script) await script.dispose();
  },
  expectedFaults: [null, { option: true }],
  faultCheck: [
    async ({ context, expectedFaults }, runTest) => {
      const faults = watchForFaults(context);
      await runTest();
      for (const event of ['console', 'weberror', 'request']) context.removeAllListeners(event);
      expect(faults.filter((fault) => !expectedFaults?.test(fault))).toEqual([]);
    },
    { auto: true },
  ],
});

/** The board takes the tab bar's room. */
const tabsOrBoard = (page: Page) =>
  page.getByRole('tablist').or(page.getByRole('group', { name: local('Next step') }));

/** Starts the app, or restarts it with its data kept. */
export async function openApp(page: Page) {
  await page.goto('/');
  await tabsOrBoard(page)
    .or(page.getByRole('dialog', { name: local('Show a card') }))
    .first()
    .waitFor();
}

export const button = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name: local(name), exact: true });

export const tap = (page: Page, name: string | RegExp) => button(page, name).click();

export async function openTab(page: Page, name: 'Decks' | 'Game' | 'Timer' | 'Settings') {
  if ((await tabsOrBoard(page).getAttribute('role')) !== 'tablist') await tap(page, 'Back');
  await page.getByRole('tab', { name: local(name) }).click();
}

const SIZES = {
  phone: { width: 390, height: 844 },
  small: { width: 320, height: 568 },
  tablet: { width: 820, height: 1180 },
};

/** Saves `NAME-SIZE.png` in the folder that `SHOTS` names; without it, does nothing. */
export async function shot(page: Page, name: string, sizes: (keyof typeof SIZES)[] = ['phone', 'small']) {
  if (!process.env.SHOTS) return;
  const before = page.viewportSize()!;
  for (const size of sizes) {
    await page.setViewportSize(SIZES[size]);
    await page.waitForTimeout(300);
    await page.screenshot({ path: path.join(process.env.SHOTS, `${name}-${size}.png`) });
  }
  await page.setViewportSize(before);
}

/** Fails when axe finds anything serious on the screen as it stands. */
export async function expectAccessible(page: Page) {
  if (!(await page.evaluate(() => 'axe' in window)))
    await page.addScriptTag({ path: require.resolve('axe-core/axe.min.js') });
  const { violations } = await whilePainted(page, () =>
    page.evaluate<import('axe-core').AxeResults>(
      "axe.run({ resultTypes: ['violations'] }).then(({ violations }) => ({ violations }))",
    ),
  );
  const serious = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
  expect(serious.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`))).toEqual([]);
}
