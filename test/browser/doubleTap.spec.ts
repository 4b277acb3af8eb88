import type { Page } from '@playwright/test';
import { microQrCard } from '../camera/pictures';
import { pretendCamera } from '../camera/pretendCamera';
import { plainRoles } from '../storage/samples';
import { Arrange } from './arrange';
import { Board } from './board';
import { Explorer } from './explorer';
import { FastDriver } from './fastDriver';
import { button, expect, openApp, openTab, tap, test } from './fixtures';
import { seedSamples, startGameWith, startSetUpWith } from './tables';
import { doubleTap, doubleTapAt } from './touch';

const COUNTERS = /^(Increase|Decrease|One more|One fewer|One hand|\d+ more|\+30 s|Turn the)/;

/** A tap has acted if it buzzed, as every press does, or went down on a text field. */
const COUNT_ACTS = `
  window.acts = new Set();
  navigator.vibrate = () => window.event?.type === 'click' && acts.add(event);
  addEventListener('mousedown', (event) => event.target.matches('input, textarea') && acts.add(event), true);
  window.takeActs = () => [acts.size, acts.clear()][0];
`;

const SHIELD_IS_DOWN = `document.getElementById('tap-shield').getBoundingClientRect().right < 0`;

type Start = (page: Page) => Promise<unknown>;

const TABLE = { roles: plainRoles(7) };
const tab =
  (name: Parameters<typeof openTab>[1]): Start =>
  (page) =>
    openApp(page).then(() => openTab(page, name));
const scan: Start = (page) => startSetUpWith(page, { ...TABLE, mode: 'scan' });
const deal: Start = (page) => startSetUpWith(page, TABLE);
const game: Start = (page) => startGameWith(page, TABLE);

/** Some buttons lead away for good, so a start comes more than once. */
const WALKS: [string, leastPlaces: number, Start[]][] = [
  ['decks', 8, [tab('Decks')]],
  ['games', 20, [scan, scan, deal, game, tab('Game')]],
  ['the timer and settings', 14, [tab('Timer'), tab('Settings'), tab('Settings')]],
];

for (const [name, leastPlaces, starts] of WALKS) {
  test(`Double tap: every button acts once, and every counter twice, in ${name}`, async ({ page }) => {
    const driver = await FastDriver.on(page);
    test.slow();
    await pretendCamera(page);
    await page.addInitScript(COUNT_ACTS);
    await openApp(page);
    await seedSamples(page, { decks: 3, games: 3 });
    let turn = 0;
    const explorer = new Explorer(driver, async (control) => {
      const spot = await driver.spotOf(control);
      // Begin would end the set-up that is being walked, and has its turn below.
      if (!spot || control.label === 'Begin') return;
      // It acts while it is held, and not on a tap.
      if (control.label === 'Hold to show') return;
      // The last button's shield comes down by the real clock, and a counter raises none in its place.
      if (COUNTERS.test(control.label)) await page.waitForFunction(SHIELD_IS_DOWN);
      await page.evaluate('takeActs()');
      let counts = false;
      await doubleTapAt(page, spot, turn++ % 2 ? 200 : 120, async (second) => {
        // A counter may reach its end, or give way to something else.
        counts = COUNTERS.test(control.label) && (await enabledAt(page, second)) === control.label;
      });
      const after = await driver.look();
      const acts = await page.evaluate('takeActs()');
      // A list that loads, or a save that ends, can take it from under the finger.
      if (acts === 0 && (await driver.hasMoved())) return;
      expect(acts, `${control.label}, then ${after.heading} ${after.alerts}`).toBe(counts ? 2 : 1);
    });
    for (const start of starts) await start(page).then(() => explorer.walk());
    expect(explorer.ways.size).toBeGreaterThanOrEqual(leastPlaces);
  });
}

function enabledAt(page: Page, spot: { x: number; y: number }) {
  return page.evaluate(
    ({ x, y }) => document.elementFromPoint(x, y)?.closest('button:enabled')?.ariaLabel,
    spot,
  );
}

for (const apartMs of [120, 200]) {
  test.describe(`Double tap, ${apartMs} ms apart:`, () => {
    const twice = (page: Page, name: string | RegExp) => doubleTap(button(page, name).first(), apartMs);

    test('a deck and a role are built, saved and deleted, with no screen skipped', async ({ page }) => {
      await openApp(page);
      for (const label of ['Build deck', 'Generate', 'Add a card', 'Close']) await twice(page, label);
      await expect(button(page, 'Quick Play')).toBeEnabled();
      await twice(page, 'Save');
      const name = page.getByRole('textbox', { name: 'Deck name' });
      await expect(name).toBeFocused();
      await page.waitForFunction(SHIELD_IS_DOWN);
      await name.fill('Friday');
      await twice(page, 'Save');
      await expect(page.getByRole('tab', { selected: true })).toHaveAccessibleName('Decks');
      for (const label of [/^Friday/, 'Delete', 'Delete']) await twice(page, label);
      await expect(page.getByRole('heading', { name: 'No decks yet' })).toBeVisible();

      await doubleTap(page.getByRole('tab', { name: 'Settings' }), apartMs);
      for (const label of ['Custom roles', 'New role']) await tap(page, label);
      await page.getByRole('textbox', { name: 'Name' }).fill('Warden');
      await twice(page, 'Save role');
      await expect(page.getByRole('heading', { level: 1 })).toHaveText('Custom roles');
    });

    test('Accuse eliminates nobody, and one player is added, dropped or named', async ({ page }) => {
      const [board, arrange] = [new Board(page), new Arrange(page)];
      await startSetUpWith(page, { roles: plainRoles(7), names: ['Ann', 'Bo', 'Cy'] });
      await tap(page, 'Players');
      await twice(page, 'Add player');
      await expect(button(page, /^Drop /)).toHaveCount(8);
      await twice(page, 'Drop Seat 8');
      await expect(button(page, /^Drop /)).toHaveCount(7);

      for (const label of ['Close', 'Begin']) await twice(page, label);
      await board.skipOpening();
      await board.passUntil('Day 1');
      await twice(page, 'Accuse');
      // A slow phone hears the second tap only when it has drawn the first.
      await doubleTap(board.tile('Ann'), apartMs, () =>
        expect(page.locator('#tap-shield')).not.toBeInViewport(),
      );
      await expect(board.title).toHaveText('Ann is accused');

      await openTab(page, 'Decks');
      for (const label of ['Build deck', 'Generate', 'Quick Play']) await tap(page, label);
      await twice(page, 'Ann');
      expect((await arrange.names()).filter(Boolean)).toEqual(['Ann']);
    });
  });
}

test('Double tap: Forget card forgets one', async ({ page }) => {
  const camera = await pretendCamera(page);
  await openApp(page);
  await openTab(page, 'Settings');
  await tap(page, 'Teach my cards');
  await page.getByRole('searchbox').fill('seer');
  await tap(page, 'Seer');
  for (const card of [1, 2, 3]) {
    await camera.show(microQrCard(`10002${card}`));
    await button(page, `Forget card ${card}`).waitFor();
  }
  await camera.show(null);
  await doubleTap(button(page, 'Forget card 1'), 120);
  await doubleTap(button(page, 'Forget card 1'), 200);
  await expect(button(page, /^Forget card/)).toHaveCount(1);
});

test.describe('Double tap: a script with no help from the fixtures', () => {
  test.use({ spacedClicks: false });

  test('waits for the guard by itself, and loses no click', async ({ page }) => {
    await startSetUpWith(page, { roles: plainRoles(5) });
    for (const label of ['Players', 'Add player', 'Add player', 'Add player']) await tap(page, label);
    await expect(button(page, /^Drop /)).toHaveCount(8);
  });
});
