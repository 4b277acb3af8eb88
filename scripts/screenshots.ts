// Plays a little of a game in Chromium, and sets five of its screens side by side for the README.
import path from 'node:path';
import { chromium, type Page } from '@playwright/test';
import { colors } from '../src/theme/colors';
import { Board } from '../test/browser/board';
import { button, openApp, spaceOutClicks, tap } from '../test/browser/fixtures';
import { startGameWith } from '../test/browser/tables';
import { ROOT } from './project';
import { chromiumOptions } from './web/chromium';
import { serveApp } from './web/serve';

const PICTURE = path.join('docs', 'screenshots.png');
const PHONE = { width: 390, height: 844 };
const SETTLE_MS = 600;

const TABLE = {
  Ann: 'villager',
  Bob: 'werewolf',
  Cyrus: 'seer',
  Di: 'villager',
  Ed: 'bodyguard',
  Fay: 'hunter',
  Gus: 'villager',
  Hana: 'werewolf',
  Ivo: 'villager',
  Jo: 'villager',
  Kemal: 'tanner',
  Lea: 'villager',
};

async function playAndCapture(page: Page): Promise<Buffer[]> {
  const screens: Buffer[] = [];
  async function capture(): Promise<void> {
    await page.waitForTimeout(SETTLE_MS);
    screens.push(await page.screenshot());
  }

  await openApp(page);
  await capture();
  await tap(page, 'Build deck');
  await tap(page, 'Generate');
  await button(page, 'Quick Play').waitFor();
  await capture();

  const board = new Board(page);
  await startGameWith(page, { names: Object.keys(TABLE), roles: Object.values(TABLE) });
  await board.skipOpening();
  await board.pick('Cyrus');
  await capture();
  await board.pick('Gus');
  await board.pick('Hana');
  await board.passUntil('Day 1');
  await board.accuse('Hana');
  await board.press('Count votes');
  for (const name of ['Ann', 'Cyrus', 'Di', 'Fay', 'Jo', 'Lea']) await board.tile(name).click();
  await capture();
  await board.next();
  await board.endDay();
  await board.passUntil('Day 2');
  await board.eliminate('Bob');
  await board.press('Announce');
  await capture();
  return screens;
}

function gallery(screens: readonly Buffer[]): string {
  return `<style>
    main { display: inline-flex; gap: 16px; padding: 20px; border-radius: 24px; background: ${colors.abyss} }
    img { width: 300px; border-radius: 24px; box-shadow: 0 0 0 1.5px ${colors.rim} }
  </style>
  <main>${screens.map((png) => `<img src="data:image/png;base64,${png.toString('base64')}">`).join('')}</main>`;
}

async function main(): Promise<void> {
  const app = await serveApp();
  const browser = await chromium.launch(chromiumOptions());
  try {
    const phone = await browser.newPage({
      baseURL: app.url,
      viewport: PHONE,
      deviceScaleFactor: 2,
      reducedMotion: 'reduce',
    });
    await phone.addInitScript(spaceOutClicks);
    const screens = await playAndCapture(phone);
    const easel = await browser.newPage({ viewport: { width: 1700, height: 800 } });
    await easel.setContent(gallery(screens));
    await easel.locator('main').screenshot({ path: path.join(ROOT, PICTURE), omitBackground: true });
    console.log(`Wrote ${PICTURE}`);
  } finally {
    await browser.close();
    app.close();
  }
}

void main();
