import type { Page } from '@playwright/test';
import { ROLES } from '../../src/data/catalog';
import { teamColors } from '../../src/theme/colors';
import { Board } from './board';
import { expect, test } from './fixtures';
import { casts, diceFor, sized, tableFor } from './proofs';
import { startGameWith } from './tables';
import { playToTheEnd } from './tapBot';
import { labeled, FastDriver, type ScreenSnapshot } from './fastDriver';

const CASTS = casts(10).slice(sized({ quick: -1, full: 0 }));

const rgb = (hex: string) => [1, 3, 5].map((at) => parseInt(hex.slice(at, at + 2), 16)).join(', ');
const ROLE_WORDS = `\\b(${ROLES.map(({ name }) => name).join('|')})s?\\b|[Ww]ol(f|ves)|[Vv]ampire`;
const GIVEAWAYS = [ROLE_WORDS, ...Object.values(teamColors).map(rgb), ', awake|, barred'].join('|');

/** Reads the markup, so labels count, and so does whatever a sheet covers. What the table is told is no secret. */
function giveawayIn(page: Page) {
  return page.evaluate((pattern) => {
    const markup = document
      .getElementById('root')!
      .innerHTML.replace(
        /“[^”]*”|is exposed as [^.]*|werewolves’ side is out|barred: Seat \d+ has no vote today/g,
        '',
      );
    const at = markup.search(new RegExp(pattern));
    return at < 0 ? null : markup.slice(Math.max(0, at - 200), at + 100);
  }, GIVEAWAYS);
}

for (const [at, cast] of CASTS.entries()) {
  test(`with secrets hidden, no step of a game shows ${cast.map(({ name }) => name).join(', ')}`, async ({
    page,
  }) => {
    test.slow();
    const [driver, dice] = [await FastDriver.on(page), diceFor(at + 1)];
    await startGameWith(page, tableFor(cast));
    await new Board(page).step.waitFor();
    expect(await giveawayIn(page)).not.toBeNull();

    async function check(snapshot: ScreenSnapshot) {
      const giveaway = await giveawayIn(page);
      if (giveaway) throw new Error(`"${snapshot.heading}" gives away: ${giveaway}`);
      return snapshot;
    }

    let phase = '';
    await playToTheEnd(driver, dice, async (shown) => {
      if (shown.inSheet) return shown;
      let snapshot = await check(await driver.tap(labeled(shown, 'Hide secrets')));
      if (snapshot.heading !== phase && snapshot.heading.startsWith('Dawn')) {
        const player = snapshot.controls.filter(({ area }) => area === 'Players')[dice(cast.length)]!.label;
        for (const label of [player, 'Close', 'Game log', 'Close', 'Who’s who', 'Close']) {
          // The menu itself is passed over: its danger red is also the wolves' color.
          if (/^(Game log|Who’s who)$/.test(label))
            snapshot = await driver.tap(labeled(snapshot, 'Game menu'));
          await driver.tap(labeled(snapshot, label));
          snapshot = await check(await driver.lookOnceLaidOut());
        }
      }
      phase = snapshot.heading;
      return driver.tap(labeled(snapshot, 'Show secrets'));
    });
    await expect(new Board(page).banner).toHaveText('Game Over');
  });
}
