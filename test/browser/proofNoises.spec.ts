import type { Page } from '@playwright/test';
import { nightOrder } from '../../src/engine';
import { inEnglish } from '../../src/engine/messages/render';
import type { Random } from '../../src/engine/random';
import { Board } from './board';
import { FastDriver, type ScreenSnapshot } from './fastDriver';
import { expect, test } from './fixtures';
import { casts, diceFor, numbered, sized, tableFor } from './proofs';
import { sendCommand, startGameWith } from './tables';
import { isOver, nextTap } from './tapBot';

const CASTS = casts(10).slice(...sized({ quick: [2, 3], full: [0] }));
/** The last role to stir does so on the third night. */
const LAST_DAWN = 'Dawn 3';

const EARS = `
  window.noises = [];
  navigator.vibrate = (pattern) => noises.push('buzz ' + pattern);
  HTMLMediaElement.prototype.play = async function () { noises.push('sound ' + this.src); };
`;

const noisesSince = (page: Page) => page.evaluate<string>('noises.splice(0).join()');

const cardOn = (page: Page) =>
  page.evaluate<string>("document.querySelector('[aria-label=Step]')?.textContent ?? ''");

/** The only sounds of a night come with the words that begin and end it. */
const TURNS = [
  { words: /Nightfall/, sound: /,sound [^,]*howl[^,]*/ },
  { words: /Everyone, open your eyes/, sound: /,sound [^,]*morning[^,]*/ },
];

/** Uses every power at once, so that it is spent by the next night, and sometimes tries a barred seat. */
function eagerTap(snapshot: ScreenSnapshot, dice: Random) {
  const endDay = snapshot.controls.find(({ label }) => label === 'End day');
  const barred = snapshot.controls.find(({ label }) => label.includes(', barred: ') && dice(8) === 0);
  const taps = numbered(10).map(() => nextTap(snapshot, dice));
  return endDay ?? barred ?? taps.find(({ label }) => label !== 'No choice') ?? taps[0]!;
}

/** What each tap at night sounded like, by call. */
async function overhear(driver: FastDriver, dice: Random, atNightfall: () => Promise<void>) {
  const heard: Record<string, string[]> = {};
  await new Board(driver.page).step.waitFor();
  let snapshot = await driver.look();
  let card = '';
  while (snapshot.heading !== LAST_DAWN && !isOver(snapshot)) {
    if (snapshot.step === 'Nightfall') snapshot = await atNightfall().then(() => driver.look());
    const { heading, step } = snapshot;
    const lastCard = card;
    snapshot = await driver.tap(eagerTap(snapshot, dice));
    card = await cardOn(driver.page);
    const noises = await noisesSince(driver.page);
    const turn = TURNS.find(({ words }) => words.test(card) && !words.test(lastCard));
    if (turn) expect(noises).toMatch(turn.sound);
    if (heading.startsWith('Night')) (heard[step] ??= []).push(noises.replace(turn?.sound ?? '', ''));
  }
  return heard;
}

for (const [at, cast] of CASTS.entries()) {
  const names = cast.map(({ name }) => name).join(', ');

  test(`every tap at night sounds alike, with these alive, spent or dead: ${names}`, async ({ page }) => {
    const [driver, dice] = [await FastDriver.on(page), diceFor(at + 1)];
    const table = tableFor(cast, 12);
    await page.addInitScript(EARS);

    for (const type of ['revive', 'eliminate'] as const) {
      await startGameWith(page, table);
      await noisesSince(page);
      const seats = type === 'revive' ? table.roles : cast;
      const heard = await overhear(driver, dice, async () => {
        for (const seat of seats.keys()) await sendCommand(page, { type, player: seat, quietly: true });
      });

      const [plainTap] = heard.Nightfall!;
      expect(plainTap).toMatch(/^buzz \d+$/);
      expect(Object.entries(heard).filter(([, taps]) => taps.some((tap) => tap !== plainTap))).toEqual([]);
      expect(nightOrder(cast).filter(({ title }) => !heard[inEnglish(title)])).toEqual([]);
    }
  });
}
