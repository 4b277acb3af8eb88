import type { Page } from '@playwright/test';
import { answerLine } from '../../scripts/odds/answer';
import { deckChange, sampleDeck } from '../storage/samples';
import { button, expect, expectAccessible, openApp, shot, tap, test } from './fixtures';
import { chooseReadyMade } from './readyMade';
import { DEFAULT_HOUSE_RULES } from '../../src/engine/game/record';
import { setSettings, storeChanges, storeGame } from './tables';
import { playBotGame } from '../../scripts/playtest/bot';

const reading = (page: Page) => page.getByText(/simulated games?$/).filter({ visible: true });
const UNFAIR_SEVEN = ['werewolf', 'werewolf', 'seer', 'village-idiot', 'villager', 'villager', 'villager'];

test('a saved deck shows the command’s odds under the house rules, and can be evened out', async ({
  page,
}) => {
  const rules = { reveal: 'none' } as const;
  const { wins } = answerLine(JSON.stringify({ roleIds: UNFAIR_SEVEN, games: 1000, seed: 1, rules })) as any;
  await openApp(page);
  await setSettings(page, { houseRules: { ...DEFAULT_HOUSE_RULES, ...rules } });
  await storeChanges(page, [deckChange(sampleDeck(1, { roleIds: UNFAIR_SEVEN }))]);
  await tap(page, /^Deck 1,/);
  await expect(reading(page)).toHaveText(/^Favors the wolves · [12] days? · 1,000 simulated games$/);
  await expect(page.getByText(`Village ${Math.round(100 * wins.village)}%`)).toBeVisible();
  await expect(page.getByText(/^7 players · about 15\sminutes$/)).toBeVisible();
  await shot(page, 'odds-uneven');
  await tap(page, 'Simulated players don’t read faces, and can’t judge Village Idiot.');
  await shot(page, 'odds-about');
  await tap(page, 'Close');

  await tap(page, 'Even it out');
  const swap = page.getByRole('button', { name: /Swap .* for .* Village \d+%/ }).first();
  await swap.waitFor();
  await expectAccessible(page);
  await shot(page, 'odds-even-out');
  await swap.click();
  await expect(reading(page)).toHaveText(/^A close game · .* · 1,000/);
  await expect(page.getByText(/^Village [45]\d%$/)).toBeVisible();
  await tap(page, 'Back');
  await tap(page, 'Back');
  await tap(page, 'Discard');
  await expect(reading(page)).toHaveText(/^Favors the wolves/);
});

test('the games of 68 players stop under a sheet, and go on afterwards', async ({ page }) => {
  await openApp(page);
  await chooseReadyMade(page, 68);
  await reading(page).waitFor();
  await tap(page, 'Seer');
  await button(page, 'Swap Seer').waitFor();
  const covered = await reading(page).textContent();
  // Long enough for two reports, had the games gone on.
  await page.waitForTimeout(1100);
  expect(await reading(page).textContent()).toBe(covered);
  await tap(page, 'Close');
  await expect(reading(page)).not.toHaveText(covered!);
});

test('after a run of wins for the wolves, the form suggests a target', async ({ page }) => {
  await openApp(page);
  // With three wolves of seven, the first kill wins.
  for (const seed of [1, 2, 3])
    await storeGame(page, playBotGame({ roleIds: UNFAIR_SEVEN.with(3, 'werewolf'), seed }));
  await tap(page, 'Build deck');
  await expect(page.getByText('The wolves won 3 of your last 3 games.')).toBeVisible();
  await shot(page, 'odds-form');
  await tap(page, 'Use +3');
  await expect(page.getByRole('textbox', { name: 'Target balance' })).toHaveValue('+3');

  await tap(page, 'Ready-made');
  await expect(page.getByText('Needs the Extreme set.')).toHaveCount(5);
  await shot(page, 'odds-ready-made');
  await page.getByText('Bad Blood').scrollIntoViewIfNeeded();
  await shot(page, 'odds-ready-made-locked');
  await tap(page, /^The Last Laugh,/);
  await expect(page.getByText(/^Solo roles \d+%$/)).toBeVisible();
  await shot(page, 'odds-solo');
});
