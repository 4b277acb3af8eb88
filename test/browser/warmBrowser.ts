// One browser profile for all of a worker's tests. It keeps the compiled app, which halves a start, and none of its data.
import type { BrowserContext, BrowserType, WorkerInfo } from '@playwright/test';

export async function launchWarmBrowser(chromium: BrowserType, { project }: WorkerInfo) {
  const { launchOptions, contextOptions, baseURL, viewport, timezoneId, actionTimeout } = project.use;
  const device = { viewport, timezoneId, locale: 'en-US', hasTouch: false };
  const context = await chromium.launchPersistentContext('', {
    ...launchOptions,
    ...contextOptions,
    ...device,
    baseURL,
  });
  context.setDefaultTimeout(actionTimeout!);
  // A page takes its clock from here, and Playwright has no way to put a changed one back.
  const get = () => {
    throw new Error('A test that sets the clock needs test.use({ ownContext: true }).');
  };
  return Object.assign(context, { clock: new Proxy(context.clock, { get }) });
}

/** Its first page is blank, and keeps the browser open. */
export async function wipe(context: BrowserContext, origin: string) {
  const [blank, ...used] = context.pages();
  await Promise.all(used.map((page) => page.close()));
  await context.unrouteAll({ behavior: 'ignoreErrors' });
  await context.clearPermissions();
  const devtools = await context.newCDPSession(blank!);
  await devtools.send('Storage.clearDataForOrigin', {
    origin,
    storageTypes: 'local_storage,file_systems,indexeddb',
  });
  await devtools.detach();
}
