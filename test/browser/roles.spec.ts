import type { Page } from '@playwright/test';
import { Board } from './board';
import { button, expect, expectAccessible, openApp, openTab, shot, tap, test } from './fixtures';
import { restart } from './tables';

const chip = (page: Page, name: string) => page.getByRole('checkbox', { name, exact: true });
const choice = (page: Page, name: string) => page.getByRole('radio', { name, exact: true });
const field = (page: Page, name: string) => page.getByRole('textbox', { name, exact: true });
const search = (page: Page, text: string) => page.getByRole('searchbox', { name: 'Search roles' }).fill(text);

async function openFromSettings(page: Page, name: string) {
  await openTab(page, 'Settings');
  await tap(page, name);
}

test.beforeEach(({ page }) => openApp(page));

test('The role guide finds a role by name, set and team, and teaches it', async ({ page }) => {
  await openFromSettings(page, 'Role guide');
  await expect(button(page, 'Alpha Wolf')).toBeVisible();
  await shot(page, 'guide', ['phone', 'small', 'tablet']);
  await expectAccessible(page);

  await search(page, ' doppel ');
  await expect(button(page, 'Doppelgänger')).toBeVisible();
  await expect(button(page, 'Alpha Wolf')).toBeHidden();

  await chip(page, 'Fourth Edition').click();
  await expect(page.getByText('No role matches')).toBeVisible();
  await shot(page, 'guide-nothing');
  await tap(page, 'Show all roles');
  await expect(button(page, 'Alpha Wolf')).toBeVisible();

  await chip(page, 'Fourth Edition').click();
  await chip(page, 'Werewolves').click();
  await expect(page.getByRole('button')).toHaveCount(['Back', 'Sorceress', 'Werewolf', 'Wolf Cub'].length);
  await shot(page, 'guide-filtered');

  await tap(page, 'Sorceress');
  const sheet = page.getByRole('dialog', { name: 'Sorceress' });
  await expect(sheet).toContainText('Weight −3');
  await expect(sheet).toContainText(/every night/i);
  await expect(sheet).toContainText('“Sorceress, open your eyes.');
  await expect(sheet.getByRole('group', { name: 'Only for you' })).toContainText(/thumb/i);
  await shot(page, 'sheet');
  await expectAccessible(page);
  await tap(page, 'Close');

  await chip(page, 'Village').click();
  await tap(page, 'Mason');
  await expect(page.getByRole('heading', { name: 'Our rulings' })).toBeVisible();
  await shot(page, 'sheet-rulings');
});

test('My box keeps its limits, and the generator stays within them', async ({ page }) => {
  await openFromSettings(page, 'My box');
  await chip(page, 'Suggest Seer').click();
  await shot(page, 'box');
  await expectAccessible(page);
  await search(page, 'villager');
  await tap(page, 'Villager cards owned: Any');
  await field(page, 'Cards owned').fill('100');
  await expect(page.getByText('Cards owned must be from 0 to 99.')).toBeVisible();
  await expect(button(page, 'Save')).toBeDisabled();
  await shot(page, 'box-count');
  await field(page, 'Cards owned').fill('1');
  await tap(page, 'Save');

  await restart(page);
  await tap(page, 'Build deck');
  await field(page, 'Players').fill('8');
  await tap(page, 'Generate');
  await expect(button(page, /^Werewolf/)).toBeVisible();
  await expect(button(page, /^(Seer|Villager ×)/)).toHaveCount(0);
  await tap(page, 'Add a card');
  await search(page, 'er');
  await expect(page.getByRole('dialog')).toContainText(/Seer.*Never suggested.*Villager.*Only 1 in the box/);
  await shot(page, 'box-add');
  await tap(page, 'Close');

  await openFromSettings(page, 'My box');
  await expect(chip(page, 'Suggest Seer')).not.toBeChecked();
  await tap(page, 'Reset');
  await tap(page, 'Reset');
  await expect(chip(page, 'Suggest Seer')).toBeChecked();
});

test('The role editor refuses a taken name and a wild weight, and loses nothing', async ({ page }) => {
  await openFromSettings(page, 'Custom roles');
  await expect(page.getByText('No custom roles yet')).toBeVisible();
  await shot(page, 'custom-empty');
  await tap(page, 'New role');
  await shot(page, 'editor', ['phone', 'small', 'tablet']);
  await tap(page, 'Save role');
  await expect(page.getByText('Give the role a name.')).toBeVisible();
  await expect(field(page, 'Name')).toBeFocused();

  await field(page, 'Name').fill('doppelganger ');
  await choice(page, 'Werewolves').click();
  await expect(field(page, 'Weight')).toHaveValue('−6');
  await field(page, 'Weight').fill('-40');
  await expect(page.getByText('There is already a role called Doppelgänger.')).toBeVisible();
  await expect(page.getByText('Weight must be from −12 to +12.')).toBeVisible();
  await shot(page, 'editor-refused');
  await expectAccessible(page);
  await field(page, 'Name').fill('Wandering Moonlit Warden');
  await expect(button(page, 'Save role')).toBeDisabled();
  await field(page, 'Weight').fill('-8');

  await tap(page, 'Change emblem');
  await shot(page, 'editor-icons');
  await choice(page, 'Axe').click();
  await choice(page, 'Inspect').click();
  await expect(choice(page, 'Every night')).toBeChecked();
  await field(page, 'Words to read').fill('Sniff somebody out.');
  await shot(page, 'editor-power');
  await tap(page, 'Back');
  await tap(page, 'Keep editing');
  await button(page, 'Save role').dblclick();

  await restart(page);
  await openFromSettings(page, 'Custom roles');
  await shot(page, 'custom-list');
  await tap(page, 'Edit Wandering Moonlit Warden');
  await expect(field(page, 'Weight')).toHaveValue('−8');
  await choice(page, 'First night').click();
  await tap(page, 'Save role');
  await tap(page, 'Wandering Moonlit Warden');
  await expect(page.getByRole('dialog')).toContainText(
    'On the first night, learns whether one player is a wolf.',
  );
  await expect(page.getByRole('dialog')).toContainText(
    'open your eyes. Sniff somebody out. Thumbs up from me means a wolf',
  );
  await shot(page, 'custom-sheet');
});

async function makeRole(page: Page, name: string, ...choices: string[]) {
  await openFromSettings(page, 'Custom roles');
  await tap(page, 'New role');
  await field(page, 'Name').fill(name);
  for (const label of choices) await choice(page, label).click();
  await tap(page, 'Save role');
}

async function generateWith(page: Page, name: string, players: number) {
  await openTab(page, 'Decks');
  await tap(page, 'Build deck');
  await field(page, 'Players').fill(String(players));
  await choice(page, 'Easy').click();
  await tap(page, /^Required roles/);
  await search(page, name);
  await chip(page, name).click();
  await tap(page, `About ${name}`);
  await expect(page.getByRole('dialog', { name })).toContainText('Custom role');
  await tap(page, 'Close');
  await tap(page, 'Done');
  await tap(page, 'Generate');
}

test('A custom role is made, dealt, played and deleted, and its game plays on', async ({ page }) => {
  const board = new Board(page);
  const seatOf = async (role: RegExp) =>
    (await board.tiles.and(page.getByLabel(role)).first().getAttribute('aria-label'))!.split(',')[0]!;
  async function strike(victim: string) {
    while (!(await board.step.textContent())!.includes('Knight, open your eyes.')) await board.next();
    await board.pick(victim);
  }

  await makeRole(page, 'Knight', 'Kill');
  await generateWith(page, 'Knight', 7);
  await tap(page, 'Quick Play');
  await tap(page, 'Begin');
  await board.skipOpening();
  const villager = await seatOf(/, Villager/);
  await strike(villager);
  await board.passUntil('Day 1');
  await expect(board.tile(villager)).toHaveAccessibleName(/, dead/);

  await openTab(page, 'Settings');
  await tap(page, 'Edit Knight');
  await tap(page, 'Delete role');
  await tap(page, 'Delete');
  await expect(page.getByText('No custom roles yet')).toBeVisible();

  await restart(page);
  await expect(board.banner).toHaveText('Day 1');
  await board.tile(await seatOf(/, Knight/)).click();
  await tap(page, 'Knight');
  await expect(page.getByRole('dialog', { name: 'Knight' })).toContainText(
    'Each night, may kill one player.',
  );
  await tap(page, 'Close');
  await shot(page, 'player-sheet');
  await tap(page, 'Close');
  await board.endDay();
  const wolf = await seatOf(/, Werewolf/);
  await strike(wolf);
  await board.passUntil('Dawn 2');
  await expect(board.step).toContainText(`${wolf} was a Werewolf.`);
});

test('An edit never takes away a saved deck’s only wolf', async ({ page }) => {
  await makeRole(page, 'Warg', 'Werewolves');
  await tap(page, 'Back');
  await tap(page, 'My box');
  await chip(page, 'Werewolves').click();
  await chip(page, 'Suggest Werewolf').click();
  await chip(page, 'Suggest Wolf Cub').click();
  await tap(page, 'Back');
  await generateWith(page, 'Warg', 6);
  await tap(page, 'Save');
  await field(page, 'Deck name').fill('Friday');
  await page.keyboard.press('Enter');

  await openFromSettings(page, 'Custom roles');
  await tap(page, 'Edit Warg');
  await choice(page, 'Village').click();
  await tap(page, 'Save role');
  await expect(page.getByRole('dialog')).toContainText('“Friday” keeps the old Warg');
  await shot(page, 'editor-decks');
  await tap(page, 'Change the role');
  await expect(button(page, 'New role')).toBeVisible();

  await restart(page);
  await tap(page, /^Friday, /);
  await expect(button(page, 'Start game')).toBeEnabled();
  await button(page, 'Warg').first().click();
  await expect(page.getByRole('dialog')).toContainText('Hunts with the pack.');
});

test.describe('by touch, which leaves the cursor in a field,', () => {
  test.use({ hasTouch: true });

  test('Save brings a missing name back into view', async ({ page }) => {
    await openFromSettings(page, 'Custom roles');
    await tap(page, 'New role');
    await field(page, 'Name').tap();
    await choice(page, 'Inspect').tap();
    await page
      .getByRole('textbox')
      .last()
      .evaluate((last) => last.scrollIntoView());
    await expect(field(page, 'Name')).toBeFocused();
    await expect(field(page, 'Name')).not.toBeInViewport();

    await button(page, 'Save role').tap();
    await expect(field(page, 'Name')).toBeInViewport();
  });
});
