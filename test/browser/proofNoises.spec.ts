import type { Page } from '@playwright/test';
import { nightOrder } from '../../src/engine';
import type { Random } from '../../src/engine/random';
import { Board } from './board';
import { expect, test } from './fixtures';
import { casts, diceFor, numbered, sized, tableFor } from './proofs';
import { sendCommand, startGameWith } from './tables';
import { isOver, nextTap } from './tapBot';
import { Thumb, type Sight } from './thumb';

const CASTS = casts(10).slice(...sized({ quick: [2, 3], full: [0] }));
/** The last role to stir does so on the third night. */
const LAST_DAWN = 'Dawn 3';

const EARS = `
  window.noises = [];
  navigator.vibrate = (pattern) => noises.push('buzz ' + pattern);
  HTMLMediaElement.prototype.play = async function () { noises.push('sound ' + this.src); };
`;

const noisesSince = (page: Page) => page.evaluate<string>('noises.splice(0).join()');

/** Uses every power at once, so that it is spent by the next night, and sometimes tries a barred seat. */
function eagerTap(sight: Sight, dice: Random) {
  const endDay = sight.controls.find(({ label }) => label === 'End day');
  const barred = sight.controls.find(({ label }) => label.includes(', barred: ') && dice(8) === 0);
  const taps = numbered(10).map(() => nextTap(sight, dice));
  return endDay ?? barred ?? taps.find(({ label }) => label !== 'No choice') ?? taps[0]!;
}

/** What each tap at night sounded like, by call. */
async function overhear(thumb: Thumb, dice: Random, atNightfall: () => Promise<void>) {
  const heard: Record<string, string[]> = {};
  await new Board(thumb.page).step.waitFor();
  let sight = await thumb.look();
  while (sight.heading !== LAST_DAWN && !isOver(sight)) {
    if (sight.step === 'Nightfall') sight = await atNightfall().then(() => thumb.look());
    const { heading, step } = sight;
    sight = await thumb.tap(eagerTap(sight, dice));
    const noises = await noisesSince(thumb.page);
    if (heading.startsWith('Night')) (heard[step] ??= []).push(noises);
  }
  return heard;
}

for (const [at, cast] of CASTS.entries()) {
  const names = cast.map(({ name }) => name).join(', ');

  test(`every tap at night sounds alike, with these alive, spent or dead: ${names}`, async ({ page }) => {
    const [thumb, dice] = [await Thumb.on(page), diceFor(at + 1)];
    const table = tableFor(cast, 12);
    await page.addInitScript(EARS);

    for (const type of ['revive', 'eliminate'] as const) {
      await startGameWith(page, table);
      await noisesSince(page);
      const seats = type === 'revive' ? table.roles : cast;
      const heard = await overhear(thumb, dice, async () => {
        for (const seat of seats.keys()) await sendCommand(page, { type, seat, quietly: true });
      });

      const [plainTap] = heard.Nightfall!;
      expect(plainTap).toMatch(/^buzz \d+$/);
      expect(Object.entries(heard).filter(([, taps]) => taps.some((tap) => tap !== plainTap))).toEqual([]);
      expect(nightOrder(cast).filter(({ title }) => !heard[title])).toEqual([]);
    }
  });
}
