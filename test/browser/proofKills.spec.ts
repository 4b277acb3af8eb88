import { setTimeout as sleep } from 'node:timers/promises';
import { chromium, expect, test, type Page } from '@playwright/test';
import { chromiumOptions } from '../../scripts/web/chromium';
import { Board } from './board';
import { openApp, openTab, watchForFaults } from './fixtures';
import { killSwitchOf } from './killSwitch';
import { casts, diceFor, numbered, sized, tableFor } from './proofs';
import { savingEnded, startGameWith } from './tables';
import { isOver, nextTap } from './tapBot';
import { FastDriver, type ScreenSnapshot } from './fastDriver';

const { profiles, kills } = sized({ quick: { profiles: 1, kills: 4 }, full: { profiles: 4, kills: 50 } });
const MOST_TAPS = 10;
/** About as long as a save takes, so that kills land before, in and after one. */
const LONGEST_WAIT_MS = 150;

/** Each SQL statement is a message to a worker. Delayed, they hold a transaction open long enough to be hit. */
const SLOW_DISK = `{
  const { postMessage } = Worker.prototype;
  Worker.prototype.postMessage = function (...message) {
    setTimeout(() => postMessage.apply(this, message), 4);
  };
}; undefined`;

async function launch(profile: string) {
  const context = await chromium.launchPersistentContext(profile, chromiumOptions());
  const faults = watchForFaults(context);
  const page = context.pages()[0]!;
  return { page, faults, kill: await killSwitchOf(context), driver: await FastDriver.on(page) };
}

/** All that the board says of the game, also from under a sheet. Clocks and turned pages are not saved. */
function momentOn(page: Page) {
  return page.evaluate(() => {
    const all = (selector: string) => [...document.querySelectorAll(selector)];
    const banner = all('h1').find(({ textContent }) => /^(Night|Dawn|Day) \d|^Game Over/.test(textContent));
    if (document.querySelector('[aria-label="Previous page"]')) return null;
    const words = all('[aria-label=Step] [dir]').filter(
      (text) => !text.closest('[aria-label=Step] :is([role=timer], button, [aria-hidden=true])'),
    );
    const marks = all('[aria-label=Players] button, [aria-label=Step] [aria-checked=true]');
    return [banner, ...words, ...marks].map((it) => it?.ariaLabel ?? it?.textContent).join('\n');
  });
}

/** A finished game is not reopened by itself, so it is fetched from the Game tab. */
async function reopen(page: Page) {
  const board = new Board(page);
  await openApp(page);
  if (await board.step.isVisible()) return;
  await openTab(page, 'Game');
  await board
    .button(/\bwins?\b/)
    .first()
    .click();
  await board.banner.waitFor();
}

for (const run of numbered(profiles)) {
  test(`killed ${kills} times in play, the game reopens whole at its last save (${run})`, async () => {
    test.setTimeout(kills * 60_000);
    const dice = diceFor(run);
    const profile = test.info().outputPath('profile');
    const tables = casts(10).map((cast) => tableFor(cast));
    const undoIn = ({ controls }: ScreenSnapshot) => controls.find(({ label }) => label === 'Undo');
    let app = await launch(profile);
    let snapshot: ScreenSnapshot | undefined;
    let cutShort = 0;

    try {
      for (const kill of numbered(kills)) {
        const { page, driver } = app;
        if (!snapshot || isOver(snapshot)) {
          await startGameWith(page, tables[dice(tables.length)]!);
          await new Board(page).step.waitFor();
          await savingEnded(page);
          snapshot = await driver.look();
        }

        await page.evaluate(SLOW_DISK);
        const moments = [await momentOn(page)];
        let saved = 0;
        for (let taps = 2 + dice(MOST_TAPS); taps > 0 && !isOver(snapshot); taps--) {
          snapshot = await driver.tap((dice(12) === 0 && undoIn(snapshot)) || nextTap(snapshot, dice));
          const at = moments.push((await momentOn(page)) ?? moments.at(-1)!) - 1;
          // Only watched, never asked for. After the first tap, play doesn't wait for the disk.
          const seen = savingEnded(page).then(
            () => (saved = at),
            () => {},
          );
          if (at === 1) await seen;
        }
        await sleep(dice(LONGEST_WAIT_MS));
        const faults = [...app.faults];
        await app.kill();

        app = await launch(profile);
        await reopen(app.page);
        snapshot = await app.driver.look();
        const reopened = await momentOn(app.page);
        expect(moments.slice(saved), `kill ${kill}`).toContain(reopened);
        expect([...faults, ...app.faults, ...snapshot.alerts]).toEqual([]);
        if (reopened !== moments.at(-1)) cutShort++;
      }
    } finally {
      await app.page.context().close();
    }
    console.log(`${cutShort} of ${kills} kills came before the last tap was saved.`);
  });
}
