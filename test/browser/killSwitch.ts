import type { BrowserContext } from '@playwright/test';

/** Gives a function that ends this context's own browser at once, as a phone ends an app. */
export async function killSwitchOf(context: BrowserContext) {
  const session = await context.browser()!.newBrowserCDPSession();
  const { processInfo } = await session.send('SystemInfo.getProcessInfo');
  return async () => {
    const closed = context.waitForEvent('close');
    process.kill(processInfo.find(({ type }) => type === 'browser')!.id, 'SIGKILL');
    await closed;
  };
}
