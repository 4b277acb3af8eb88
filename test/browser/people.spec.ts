import type { Page } from '@playwright/test';
import { plainRoles, SEVEN_NAMES, SEVEN_ROLES } from '../storage/samples';
import { Arrange } from './arrange';
import { Board } from './board';
import { button, expect, openTab, shot, tap, test } from './fixtures';
import { photoCount, restart, seedSamples, sendCommand, startGameWith } from './tables';

const CLUB = 'Noah Alice Maya Ben Luis Chloe Kasia Dev Jack Elena Imani Frank Hiro Grace'.split(' ');

test.use({ ownContext: true });

const box = (page: Page, name: string) => page.getByRole('checkbox', { name, exact: true });
const labelsOf = (elements: HTMLElement[]) => elements.map(({ ariaLabel }) => ariaLabel!);

async function save(page: Page, text: string) {
  await page.getByRole('dialog').getByRole('textbox').fill(text);
  await tap(page, 'Save');
}

async function playersOn(board: Board, count: number) {
  await expect(board.tiles).toHaveCount(count);
  const labels = await board.tiles.evaluateAll(labelsOf);
  return labels.map((label, id) => ({ id, name: label.split(',')[0]!, wolf: label.includes(', Werewolf') }));
}

test('Next week: 12 of the same 14 reach night 1 with a new deck in 7 taps, and the standings add up', async ({
  page,
}) => {
  const board = new Board(page);
  const wins = Object.fromEntries(CLUB.map((name) => [name, 0]));
  await startGameWith(page, { roles: plainRoles(14), names: CLUB, faces: 3 });
  for (const wolvesWin of [false, true]) {
    if (wolvesWin) for (const label of ['Announce', 'Play again', 'Begin']) await tap(page, label);
    const players = await playersOn(board, 14);
    await board.skipOpening();
    await board.passUntil('Day 1');
    for (const { id, name, wolf } of players) {
      if (wolf === wolvesWin) wins[name] += 1;
      else await sendCommand(page, { type: 'eliminate', player: id, quietly: true });
    }
    await expect(board.banner).toHaveText('Game Over');
  }

  await page.clock.setSystemTime(Date.now() + 7 * 24 * 3_600_000);
  await restart(page);
  await page.evaluate(() =>
    addEventListener('click', () => (globalThis.taps = (globalThis.taps ?? 0) + 1), true),
  );
  await openTab(page, 'Game');
  await shot(page, 'game-tab');
  await tap(page, 'Who’s here?');
  for (const name of ['Dev', 'Jack']) await box(page, name).click();
  await shot(page, 'whos-here');
  for (const label of ['Deck for 12', 'Quick Play', 'Begin']) await tap(page, label);
  await expect(board.banner).toHaveText('Night 1');
  expect(await page.evaluate('taps')).toBe(7);
  const seated = (await playersOn(board, 12)).map(({ name }) => name);
  expect(seated).toEqual(CLUB.filter((name) => name !== 'Dev' && name !== 'Jack'));
  await expect(page.getByRole('group', { name: 'Players' }).locator('img')).toHaveCount(3);

  await board.menu('End game early');
  for (const label of [/^End (the )?game$/, 'Change deck', /^Who’s here/]) await tap(page, label);
  await expect(page.getByText('12 playing')).toBeVisible();
  for (const label of ['Back', 'Back', 'Standings']) await tap(page, label);
  await expect(page.getByText('2 games', { exact: true })).toBeVisible();
  await shot(page, 'standings');
  await page.setViewportSize({ width: 390, height: 1200 });
  const counted = CLUB.map((name) => {
    const place = 1 + CLUB.filter((other) => wins[other] > wins[name]).length;
    return `${name}, place ${place}, ${wins[name]} ${wins[name] === 1 ? 'win' : 'wins'} in 2 games`;
  });
  await expect
    .poll(async () => (await button(page, /, place \d/).evaluateAll(labelsOf)).sort())
    .toEqual(counted.sort());
  await tap(page, /^Noah, place/);
  await expect(page.getByRole('img', { name: `Wins: ${wins.Noah}` })).toBeVisible();
  await expect(button(page, /^Werewolf, \d game/)).toBeVisible();
  await shot(page, 'person');
});

test('a tweaked deck, a namesake, a group and a saved deck; then renaming, merging and forgetting', async ({
  page,
}) => {
  const [arrange, board] = [new Arrange(page), new Board(page)];
  await startGameWith(page, { roles: SEVEN_ROLES, names: SEVEN_NAMES, faces: 2 });
  await seedSamples(page, { decks: 3 });
  await board.skipOpening();
  await board.passUntil('Day 1');
  await sendCommand(page, { type: 'eliminate', player: 0, quietly: true });
  await tap(page, 'Announce');
  await shot(page, 'game-over');
  await tap(page, 'Change deck');
  await shot(page, 'next-game');
  for (const label of [/^Tweak this deck/, 'Quick Play']) await tap(page, label);
  await expect(button(page, /^Card \d: Bodyguard/)).toHaveCount(1);
  await expect.poll(() => arrange.names()).toEqual(SEVEN_NAMES);

  for (const label of ['Back', 'Who’s here?', 'Add someone']) await tap(page, label);
  await save(page, 'Ben');
  await shot(page, 'namesake');
  for (const label of ['Add Ben 2', 'New group']) await tap(page, label);
  await save(page, 'Friday club');
  await expect(box(page, 'Friday club')).toBeChecked();
  await tap(page, 'Edit group');
  await box(page, 'Gus').click();
  await expect(page.getByText('7 members')).toBeVisible();
  await shot(page, 'group');
  for (const label of ['Done', 'Saved deck']) await tap(page, label);
  await shot(page, 'saved-deck');
  for (const label of ['Deck 3, 10 cards, to be fitted to 8', /^Quick Play,/, 'Replace'])
    await tap(page, label);
  await expect.poll(() => arrange.names()).toEqual([...SEVEN_NAMES, 'Ben 2']);

  for (const label of ['Back', 'People']) await tap(page, label);
  await shot(page, 'people');
  for (const label of ['Ben 2', 'Edit', /^Merge/, 'Cy', 'Merge', 'Edit', 'Rename']) await tap(page, label);
  await save(page, 'Cyrus');
  await expect(page.getByRole('heading', { name: 'Cyrus', level: 1 })).toBeVisible();
  for (const label of ['Back', 'Ben', 'Edit', 'Forget']) await tap(page, label);
  await expect(page.getByText('Past games keep this name and face')).toBeVisible();
  await box(page, 'Remove their name and face from past games').click();
  await shot(page, 'forget');
  await tap(page, 'Forget');
  await expect(page.getByText('6 people')).toBeVisible();
  expect([await photoCount(page), await page.evaluate('workbench.saveNow()')]).toEqual([1, true]);
  await tap(page, 'Back');
  await tap(page, /^The village wins, Cyrus, Di, Ed,? and 3 others/);
  await page.getByRole('radio', { name: 'Every role' }).click();
  await expect(board.tile('Seat 2')).toBeVisible();
});
