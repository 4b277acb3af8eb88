import type { Page } from '@playwright/test';
import { plainRoles } from '../storage/samples';
import { Board } from './board';
import { expect, shot, test } from './fixtures';
import { casts, diceFor, numbered, sized, tableFor } from './proofs';
import { startGameWith } from './tables';
import { playToTheEnd } from './tapBot';
import { FastDriver } from './fastDriver';

const CASTS = casts(8).slice(0, sized({ quick: 2, full: Infinity }));
const RAW_TEXT = /undefined|\bnull\b|NaN|\[object|[{}\u001f]|\.\.|  /;

const USUAL_TABLE = 20;
/** Nobody is picked at these, so they may cover seats, and then take pages. Under a sheet, no step is seen. */
const READINGS = /^(Welcome|Roles in play|What each does|Nightfall|Dawn|)$/;

async function addNotch(page: Page) {
  const browser = await page.context().newCDPSession(page);
  await browser.send('Emulation.setSafeAreaInsetsOverride', { insets: { top: 47, bottom: 34 } });
}

/** Runs in the page. */
function measureStep() {
  const card = document.querySelector('[aria-label=Step]')!;
  const table = document.querySelector('[aria-label=Players]')!;
  const scrollers = [...card.querySelectorAll('div[tabindex="0"]:not([role])')];
  return {
    words: card.textContent,
    cardHides: [card, scrollers[0]!].some((box) => box.scrollHeight > box.clientHeight + 1),
    tableHides: table.getBoundingClientRect().bottom > card.getBoundingClientRect().top,
  };
}

for (const [at, cast] of CASTS.entries()) {
  const names = cast.map(({ name }) => name);

  test(`taps alone finish a game of 20, with nothing hidden under a notch, with ${names.join(', ')}`, async ({
    page,
  }) => {
    const [driver, board] = [await FastDriver.on(page), new Board(page)];
    await addNotch(page);
    await startGameWith(page, tableFor(cast, USUAL_TABLE - tableFor(cast, 0).roles.length));
    for (const [seat, name] of names.entries()) {
      expect(await board.tiles.nth(seat).getAttribute('aria-label')).toContain(name);
    }

    await playToTheEnd(driver, diceFor(at + 1), async ({ heading, step, controls }) => {
      const { words, cardHides, tableHides } = await page.evaluate(measureStep);
      const paged = controls.some(({ label }) => label === 'Read on');
      const reading = READINGS.test(step);
      if (cardHides || (tableHides && !reading) || (paged && !reading && heading.startsWith('Night')))
        throw new Error(`It doesn't fit: ${JSON.stringify({ words, cardHides, tableHides, paged })}`);
      if (RAW_TEXT.test(words)) throw new Error(`Unfinished text: ${words}`);
    });

    await expect(page.getByRole('heading', { name: /\bwins?\b/ }).first()).toBeVisible();
    await shot(page, `ending-${at + 1}`);
  });
}

test('the call with the most choices still shows its words on a small phone', async ({ page }) => {
  const board = new Board(page);
  await page.setViewportSize({ width: 320, height: 568 });
  await startGameWith(page, { roles: ['magician', ...plainRoles(11)] });
  await board.skipOpening();
  await board.next();
  await expect(board.choices).toHaveCount(5);
  await expect(board.step.getByText(/Magician, open your eyes/)).toBeInViewport({ ratio: 0.5 });
});

test('68 players on a small phone: every name differs, and the table scrolls to whoever is lit', async ({
  page,
}) => {
  const [driver, board] = [await FastDriver.on(page), new Board(page)];
  const names = numbered(68).map(
    (seat) => `Christopher ${String.fromCharCode(65 + (seat % 9), 97 + seat / 9)}`,
  );
  const roles = [...Array<string>(66).fill('villager'), 'witch', 'werewolf'];
  await page.setViewportSize({ width: 320, height: 568 });
  await startGameWith(page, { roles, names });
  await board.step.waitFor();
  await expect.poll(async () => new Set(await page.getByText(/…/).allTextContents()).size).toBe(68);

  await board.skipOpening();
  await expect(board.tile(names[67]!)).toBeInViewport({ ratio: 1 });
  await board.tile(names[30]!).click();
  await board.tiles.first().scrollIntoViewIfNeeded();
  await board.next();
  await expect(board.tile(names[30]!)).toHaveAccessibleName(/to be pointed at/);
  await expect(board.tile(names[30]!)).toBeInViewport({ ratio: 1 });

  for (const [at, cast] of casts(35)
    .slice(sized({ quick: Infinity, full: 0 }))
    .entries()) {
    test.setTimeout(600_000);
    await startGameWith(page, tableFor(cast, 68 - tableFor(cast, 0).roles.length));
    await playToTheEnd(driver, diceFor(at + 1));
  }
});
