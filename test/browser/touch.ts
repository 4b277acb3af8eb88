// Real touch events that carry their own times, so that a busy machine can't stretch a double tap.
import type { Locator } from '@playwright/test';

const ON_THE_GLASS_MS = 40;
const WOBBLE = { x: 6, y: -4 };

/** Two taps that begin `apartMs` apart. The second lands on whatever is there by then. */
export async function doubleTap(target: Locator, apartMs = 120) {
  const page = target.page();
  const devtools = await page.context().newCDPSession(page);
  await target.click({ trial: true });
  const { x, y, width, height } = (await target.boundingBox())!;
  const began = Date.now();

  for (const tap of [0, 1]) {
    const spot = { x: x + width / 2 + tap * WOBBLE.x, y: y + height / 2 + tap * WOBBLE.y };
    for (const lifted of [false, true]) {
      const at = began + tap * apartMs + (lifted ? ON_THE_GLASS_MS : 0);
      await new Promise((resolve) => setTimeout(resolve, Math.max(0, at - Date.now())));
      await devtools.send('Input.dispatchTouchEvent', {
        type: lifted ? 'touchEnd' : 'touchStart',
        touchPoints: lifted ? [] : [spot],
        timestamp: at / 1000,
      });
    }
  }
  await devtools.detach();
}
