import type { Page } from '@playwright/test';
import { BUNDLED_ROLES, roleOf } from '../../src/data/catalog';
import { button, expect, expectAccessible, openApp, shot, tap, test } from './fixtures';
import { chooseReadyMade } from './readyMade';
import { allSaved, failWrites, restart, seedSamples } from './tables';
import { drag } from './touch';

const field = (page: Page, name: string) => page.getByRole('textbox', { name, exact: true });
const checkbox = (page: Page, name: string) => page.getByRole('checkbox', { name, exact: true });
const heading = (page: Page, name: string) => page.getByRole('heading', { name, exact: true });
const deckRow = (page: Page, name: string) => page.getByRole('button', { name: `${name}, ` });
const inSheet = (page: Page, name: string) =>
  page.locator('[aria-modal]').getByRole('button', { name, exact: true });
const meter = (page: Page) => page.getByRole('img', { name: /^Balance/ });

/** The deck on the screen, one name for each card. */
async function cardsShown(page: Page) {
  const rows = page.getByRole('group', { name: 'Cards' }).getByRole('button', { name: /^(?!Add a card)/ });
  await rows.first().waitFor();
  const labels = await rows.evaluateAll((found) =>
    found.map((row) => row.ariaLabel!.replace(', pinned', '').split(' × ')),
  );
  return labels.flatMap(([name, count = 1]) => Array(Number(count)).fill(name));
}

async function startBuilding(page: Page, players: number) {
  await openApp(page);
  await tap(page, 'Build deck');
  await field(page, 'Players').fill(String(players));
}

async function saveAs(page: Page, name: string) {
  await tap(page, 'Save');
  await field(page, 'Deck name').fill(name);
  await inSheet(page, 'Save').click();
}

const openCard = (page: Page, name: string) => tap(page, new RegExp(`^${name}( × \\d+)?(, pinned)?$`));

async function swap(page: Page, from: string, to: string) {
  await openCard(page, from);
  await tap(page, `Swap ${from}`);
  await page.getByRole('searchbox').fill(to);
  await inSheet(page, to).click();
}

async function swipeLeft(page: Page, name: string, distance = 140) {
  const { x, y, width, height } = (await deckRow(page, name).boundingBox())!;
  await page.mouse.move(x + width - 20, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + width - 20 - distance, y + height / 2, { steps: 8 });
  await page.mouse.up();
}

test('Acceptance 1: a fresh install has no decks, and offers to build one', async ({ page }) => {
  await openApp(page);
  await expect(heading(page, 'No decks yet')).toBeVisible();
  await expect(button(page, 'Build deck')).toBeVisible();
  await shot(page, 'decks-empty', ['phone', 'small', 'tablet']);
  await chooseReadyMade(page, 7);
  expect(await cardsShown(page)).toHaveLength(7);
  await tap(page, 'Back');
  await expect(field(page, 'Players')).toHaveValue('7');
});

test('Acceptance 2: a generated deck for 10 has a werewolf, and saves as "Friday"', async ({ page }) => {
  await startBuilding(page, 10);
  await expect(checkbox(page, 'Fourth Edition')).toBeChecked();
  await shot(page, 'decks-form');
  await expectAccessible(page);
  await tap(page, 'Generate');
  const cards = await cardsShown(page);
  expect(cards).toHaveLength(10);
  expect(cards).toContain('Werewolf');
  await shot(page, 'decks-result', ['phone', 'small', 'tablet']);
  await expectAccessible(page);

  await saveAs(page, '   ');
  await expect(page.getByText('Give the deck a name.')).toBeVisible();
  await shot(page, 'decks-save');
  await field(page, 'Deck name').fill(' Friday ');
  await page.keyboard.press('Escape');
  await tap(page, 'Keep typing');
  await field(page, 'Deck name').press('Enter');
  await expect(deckRow(page, 'Friday')).toHaveAccessibleName(
    /^Friday, 10 players · Medium · Medium, (0|[+−][12]) balance$/,
  );
});

test('Acceptance 3: six required roles for five players disable Generate, with an error', async ({
  page,
}) => {
  await startBuilding(page, 99);
  await expect(page.getByText('Players must be from 5 to 68.')).toBeVisible();
  await expect(button(page, 'Generate')).toBeDisabled();
  await field(page, 'Players').fill('5');

  await tap(page, /^Required roles/);
  for (const name of ['Bodyguard', 'Hunter', 'Seer', 'Witch', 'Werewolf', 'Tanner']) {
    await page.getByRole('searchbox').fill(name);
    await checkbox(page, name).click();
  }
  await page.getByRole('searchbox').fill('');
  await shot(page, 'decks-required');
  await tap(page, 'Done');
  await expect(page.getByText('6 required roles are too many for 5 players.')).toBeVisible();
  await expect(button(page, 'Generate')).toBeDisabled();
  await shot(page, 'decks-overflow');

  await tap(page, 'Increase Players');
  await expect(button(page, 'Generate')).toBeEnabled();
  await tap(page, 'Back');
  await tap(page, 'Keep editing');
  await expect(field(page, 'Players')).toHaveValue('6');
});

test('Acceptance 4: a deck deleted by a swipe is still gone after a restart', async ({ page }) => {
  await openApp(page);
  await seedSamples(page, { decks: 3 });
  await shot(page, 'decks-list');
  await expectAccessible(page);
  await swipeLeft(page, 'Deck 1');
  await tap(page, 'Cancel');
  await swipeLeft(page, 'Deck 2');
  await shot(page, 'decks-swipe');
  await tap(page, 'Delete');
  await swipeLeft(page, 'Deck 3');
  await tap(page, 'Delete');

  await restart(page);
  await expect(page.getByRole('button', { name: /^Deck \d, / })).toHaveAccessibleName(/^Deck 1/);
});

test('a short swipe neither asks nor opens the deck, and the row closes again', async ({ page }) => {
  await openApp(page);
  await seedSamples(page, { decks: 1 });
  const atRest = await deckRow(page, 'Deck 1').boundingBox();
  await swipeLeft(page, 'Deck 1', 35);
  await expect.poll(() => deckRow(page, 'Deck 1').boundingBox()).toEqual(atRest);
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await deckRow(page, 'Deck 1').click();
  await expect(button(page, 'Start game')).toBeVisible();
});

test.describe('by touch,', () => {
  test.use({ hasTouch: true });

  test('a drag along the deck list scrolls it, and a drag across a row asks to delete', async ({ page }) => {
    await openApp(page);
    await seedSamples(page, { decks: 30 });
    await deckRow(page, 'Deck 30').waitFor();
    const from = { x: 250, y: 500 };

    await drag(page, from, -140, 0);
    await tap(page, 'Cancel');
    await drag(page, from, 0, -300);
    await expect(deckRow(page, 'Deck 30')).not.toBeInViewport();
    await expect(page.getByRole('dialog')).toHaveCount(0);
  });
});

test('a saved deck edited from 9 players to 8 can’t start until it holds 8 roles', async ({ page }) => {
  await startBuilding(page, 9);
  await page.getByRole('switch', { name: 'Show role info' }).click();
  await tap(page, 'Generate');
  await failWrites(page, true);
  await saveAs(page, 'Wednesday at Mariam’s');
  await expect(page.getByText('Could not save')).toBeVisible();
  await failWrites(page, false);
  await allSaved(page);
  await restart(page);

  await deckRow(page, 'Wednesday at Mariam’s').click();
  await expect(page.getByText(roleOf(BUNDLED_ROLES, 'seer').description)).toBeVisible();
  await shot(page, 'decks-detail');
  await tap(page, 'Edit');
  await tap(page, 'Decrease Players');
  await shot(page, 'decks-edit');
  await tap(page, 'Cards');
  await expect(page.getByText('8 players need 8 cards, and this deck has 9.')).toBeVisible();
  await expect(button(page, 'Quick Play')).toHaveCount(0);
  await shot(page, 'decks-mismatch');
  await tap(page, 'Fit to 8');
  await saveAs(page, 'Eight');

  await deckRow(page, 'Eight').click();
  await tap(page, 'Duplicate');
  await expect(page.getByText('2 saved decks')).toBeVisible();
  await deckRow(page, 'Eight').click();
  await tap(page, 'Delete');
  await inSheet(page, 'Delete').click();
  await deckRow(page, 'Eight copy').click();
  expect(await cardsShown(page)).toHaveLength(8);
  await tap(page, 'Start game');
  await shot(page, 'decks-deal');
  await tap(page, /^Roll call/);
  await expect(button(page, 'Begin')).toBeEnabled();
});

test('a deck swapped to 4 wolves of 8, or to none, doesn’t start and says why', async ({ page }) => {
  await startBuilding(page, 12);
  await chooseReadyMade(page, 8);
  await swap(page, 'Werewolf', 'Mason');
  await expect(page.getByText('There is no wolf or vampire to find.')).toBeVisible();
  await expect(heading(page, 'No odds until it can start')).toBeVisible();
  await expect(page.getByText('A lone Mason has nobody to meet.')).toBeVisible();
  await expect(button(page, 'Quick Play')).toBeDisabled();
  await shot(page, 'decks-trouble');

  for (const from of ['Mason', 'Villager', 'Villager', 'Villager']) await swap(page, from, 'Werewolf');
  await expect(page.getByText('the wolves win at the deal')).toBeVisible();
  await expect(button(page, 'Quick Play')).toBeDisabled();

  await tap(page, 'Add a card');
  await inSheet(page, 'Witch').click();
  await tap(page, '9 players');
  await expect(meter(page)).toHaveAccessibleName('Balance −10');
  await expect(button(page, 'Quick Play')).toBeEnabled();
});

test('generating again keeps what is pinned, and the deck goes on to night 1', async ({ page }) => {
  await startBuilding(page, 12);
  await checkbox(page, 'Fourth Edition').click();
  await expect(page.getByText('Choose at least one core box')).toBeVisible();
  await shot(page, 'decks-sets');
  await checkbox(page, 'Extreme').click();
  await tap(page, 'Generate');
  await swap(page, 'Villager', 'Tanner');
  await openCard(page, 'Tanner');
  await shot(page, 'decks-card');
  await tap(page, 'Pin Tanner');

  const decks = new Set();
  for (let press = 0; press < 4; press++) {
    await tap(page, 'Generate again');
    const cards = await cardsShown(page);
    expect(cards).toContain('Tanner');
    decks.add(cards.join());
  }
  expect(decks.size).toBe(4);

  await shot(page, 'decks-pinned');
  await openCard(page, 'Seer');
  await tap(page, 'Swap Seer');
  await shot(page, 'decks-swap');
  await tap(page, 'Remove this card');
  await tap(page, '11 players');
  await openCard(page, 'Tanner');
  await expect(page.getByRole('dialog', { name: 'Tanner' })).toBeVisible();
  await tap(page, 'Close');
  await tap(page, 'Quick Play');
  await tap(page, 'Begin');
  await expect(heading(page, 'Night 1')).toBeVisible();
});

test('pins hold through a starter and a fit, and the cards follow the form or say so', async ({ page }) => {
  async function requireRole(name: string) {
    await tap(page, /^Required roles/);
    await page.getByRole('searchbox').fill(name);
    await checkbox(page, name).click();
    await tap(page, 'Done');
  }

  await startBuilding(page, 4);
  await requireRole('Tanner');
  await chooseReadyMade(page, 12);
  await tap(page, 'Back');
  await expect(field(page, 'Players')).toHaveValue('12');
  await expect(button(page, 'Generate')).toBeEnabled();

  await field(page, 'Players').fill('9');
  await tap(page, 'Cards');
  await tap(page, 'Fit to 9');
  await expect(button(page, 'Tanner, pinned')).toBeVisible();

  await tap(page, 'Back');
  await requireRole('Witch');
  await page.getByRole('radio', { name: 'Short' }).click();
  await tap(page, 'Cards');
  await expect(page.getByText('Required, but not among these cards: Witch.')).toBeVisible();
  await expect(button(page, 'Save')).toHaveCount(0);
  await shot(page, 'decks-missing');
  await tap(page, 'Swap in');
  await expect(page.getByText('These cards were picked with Length at Medium, not Short.')).toBeVisible();
  await tap(page, 'Keep cards');

  await swap(page, 'Tanner', 'Hunter');
  await expect(page.getByText('This leaves out Tanner, which you pinned.')).toBeVisible();
  await tap(page, 'Give up');
  expect(await cardsShown(page)).toEqual(expect.arrayContaining(['Witch', 'Hunter']));
  await saveAs(page, 'Friday');
  await expect(deckRow(page, 'Friday')).toHaveAccessibleName(/9 players · Medium · Easy/);
});
