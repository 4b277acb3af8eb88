import type { Page } from '@playwright/test';
import { ROLES } from '../../src/data/catalog';
import { teamColors } from '../../src/theme/colors';
import { Board } from './board';
import { expect, test } from './fixtures';
import { casts, diceFor, sized, tableFor } from './proofs';
import { startGameWith } from './tables';
import { playToTheEnd } from './tapBot';
import { labeled, Thumb, type Sight } from './thumb';

const CASTS = casts(10).slice(sized({ quick: -1, full: 0 }));

const rgb = (hex: string) => [1, 3, 5].map((at) => parseInt(hex.slice(at, at + 2), 16)).join(', ');
const ROLE_WORDS = `\\b(${ROLES.map(({ name }) => name).join('|')})s?\\b|[Ww]ol(f|ves)|[Vv]ampire`;
const GIVEAWAYS = [ROLE_WORDS, ...Object.values(teamColors).map(rgb), ', awake|, barred'].join('|');

/** Reads the markup, so labels count, and so does whatever a sheet covers. */
function giveawayIn(page: Page) {
  return page.evaluate((pattern) => {
    const markup = document.getElementById('root')!.innerHTML;
    const at = markup.search(new RegExp(pattern));
    return at < 0 ? null : markup.slice(Math.max(0, at - 200), at + 100);
  }, GIVEAWAYS);
}

for (const [at, cast] of CASTS.entries()) {
  test(`with secrets hidden, no step of a game shows ${cast.map(({ name }) => name).join(', ')}`, async ({
    page,
  }) => {
    test.slow();
    const [thumb, dice] = [await Thumb.on(page), diceFor(at + 1)];
    await startGameWith(page, tableFor(cast));
    await new Board(page).step.waitFor();
    expect(await giveawayIn(page)).not.toBeNull();

    async function check(sight: Sight) {
      const giveaway = await giveawayIn(page);
      if (giveaway) throw new Error(`"${sight.heading}" gives away: ${giveaway}`);
      return sight;
    }

    let phase = '';
    await playToTheEnd(thumb, dice, async (shown) => {
      if (shown.inSheet) return shown;
      let sight = await check(await thumb.tap(labeled(shown, 'Hide secrets')));
      if (sight.heading !== phase && sight.heading.startsWith('Dawn')) {
        const player = sight.controls.filter(({ area }) => area === 'Players')[dice(cast.length)]!.label;
        for (const label of [player, 'Close', 'Game log', 'Close', 'Who’s who', 'Close']) {
          // The menu itself is passed over: its danger red is also the wolves' color.
          if (label === 'Who’s who') sight = await thumb.tap(labeled(sight, 'Game menu'));
          await thumb.tap(labeled(sight, label));
          sight = await check(await thumb.lookOnceLaidOut());
        }
      }
      phase = sight.heading;
      return thumb.tap(labeled(sight, 'Show secrets'));
    });
    await expect(new Board(page).banner).toHaveText('Game Over');
  });
}
