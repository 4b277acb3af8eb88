// Real touch events that carry their own times, so that a busy machine can't stretch a double tap.
import type { CDPSession, Locator, Page } from '@playwright/test';

export interface Spot {
  x: number;
  y: number;
}

const ON_THE_GLASS_MS = 40;
const WOBBLE = { x: 6, y: -4 };

const sessions = new WeakMap<Page, CDPSession>();

async function devtoolsOf(page: Page) {
  const devtools = sessions.get(page) ?? (await page.context().newCDPSession(page));
  sessions.set(page, devtools);
  return devtools;
}

export async function middleOf(target: Locator): Promise<Spot> {
  await target.hover();
  const { x, y, width, height } = (await target.boundingBox())!;
  return { x: x + width / 2, y: y + height / 2 };
}

/** Puts a thumb on the target, and leaves it there for a few frames. */
export async function thumbOn(target: Locator) {
  const page = target.page();
  const [devtools, spot] = [await devtoolsOf(page), await middleOf(target)];
  const end = (type: 'touchEnd' | 'touchCancel') => () =>
    devtools.send('Input.dispatchTouchEvent', { type, touchPoints: [] });
  await page.evaluate('skipASecond()');
  await devtools.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [spot] });
  await page.evaluate(
    () => new Promise((drawn) => requestAnimationFrame(() => requestAnimationFrame(drawn))),
  );
  return { lift: end('touchEnd'), slideOff: end('touchCancel') };
}

export async function drag(page: Page, { x, y }: Spot, right: number, down: number) {
  const devtools = await devtoolsOf(page);
  for (let step = 0; step <= 10; step++) {
    await devtools.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints: [{ x: x + (right * step) / 10, y: y + (down * step) / 10 }],
    });
  }
  await devtools.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

/** Two taps that begin `apartMs` apart. The second lands on whatever is there once `meanwhile` is done. */
export async function doubleTapAt(
  page: Page,
  spot: Spot,
  apartMs = 120,
  meanwhile?: (second: Spot) => Promise<unknown>,
) {
  const devtools = await devtoolsOf(page);
  const send = (type: 'touchStart' | 'touchEnd', touchPoints: Spot[], at: number) =>
    devtools.send('Input.dispatchTouchEvent', { type, touchPoints, timestamp: at / 1000 });
  const tap = (where: Spot, at: number) =>
    Promise.all([send('touchStart', [where], at), send('touchEnd', [], at + ON_THE_GLASS_MS)]);

  await page.evaluate('skipASecond()');
  const began = Date.now();
  await tap(spot, began);
  const second = { x: spot.x + WOBBLE.x, y: spot.y + WOBBLE.y };
  await meanwhile?.(second);
  await tap(second, began + apartMs);
}

export async function doubleTap(target: Locator, apartMs?: number, meanwhile?: () => Promise<unknown>) {
  await doubleTapAt(target.page(), await middleOf(target), apartMs, meanwhile);
}
