import type { Page } from '@playwright/test';
import { labelCode, labeledCard } from '../camera/pictures';
import { pretendCamera } from '../camera/pretendCamera';
import { SEVEN_NAMES } from '../storage/samples';
import { Arrange } from './arrange';
import { Board } from './board';
import { button, expect, openApp, openTab, shot, tap, test } from './fixtures';
import { whilePainted } from './painting';
import { chooseReadyMade } from './readyMade';
import { prompt } from './scanning';
import { restart, setSettings } from './tables';

async function taps(page: Page, ...labels: (string | RegExp)[]) {
  for (const label of labels) await tap(page, label);
}

/** Who is shown with which card, in seat order. */
async function dealOn(arrange: Arrange, count: number) {
  const order = await arrange.order(count);
  return (await arrange.names()).map((name, seat) => [name, order[seat]!] as const);
}

const NAMES = SEVEN_NAMES.slice(0, 6);

test('Second thoughts: a Quick Play deal holds while the table changes, up to the win', async ({ page }) => {
  const [arrange, board] = [new Arrange(page), new Board(page)];
  await openApp(page);
  await tap(page, 'Build deck');
  await chooseReadyMade(page, 6);
  await taps(page, 'Quick Play');
  await arrange.seatList(NAMES);
  const dealt = await dealOn(arrange, 6);
  const holder = (role: string) => dealt.find(([, card]) => card === role)![0];

  await test.step('a role’s sheet hides the deal behind it', async () => {
    const dealShows = () =>
      whilePainted(page, () =>
        page
          .getByText('Card 1:', { exact: true })
          .evaluate((card) => card.checkVisibility({ opacityProperty: true })),
      );
    await arrange.cards.first().click();
    await expect.poll(dealShows).toBe(false);
    await shot(page, 'role-during-deal');
    await tap(page, 'Close');
    await expect.poll(dealShows).toBe(true);
  });

  await tap(page, 'Players');
  await arrange.addPlayer('Hal');
  await taps(page, 'Move Hal', 'Move Hal to seat 1', `Drop ${holder('Werewolf')}`, 'Drop');
  await expect(board.sheet).toContainText('Collect them and deal again.');
  await shot(page, 'deal-again');
  await taps(page, 'Cancel', `Drop ${holder('Seer')}`, 'Drop', 'Done');
  await arrange.dealBy('Roll call');
  await openTab(page, 'Decks');
  await tap(page, 'Quick Play');
  const table = [['Hal', 'Villager'], ...dealt.filter(([, card]) => card !== 'Seer')];
  expect(await dealOn(arrange, 6)).toEqual(table);
  await shot(page, 'changed-table');

  await restart(page);
  await openTab(page, 'Game');
  await taps(page, 'Continue setup', 'Begin');
  for (const [seat, [name, card]] of table.entries())
    await expect(board.tiles.nth(seat)).toHaveAccessibleName(`${name}, seat ${seat + 1}, ${card}`);
  await board.skipOpening();
  await board.pick('Hal');
  await board.passUntil('Day 1');
  await board.eliminate(holder('Werewolf'));
  await expect(page.getByRole('heading', { name: 'The village wins' })).toBeVisible();

  await restart(page);
  await tap(page, 'Build deck');
  await chooseReadyMade(page, 6);
  await taps(page, 'Quick Play', 'Seat last game’s players');
  await expect.poll(() => arrange.names()).toEqual(table.map(([name]) => name));
});

test('Second thoughts: a saved deck is left alone by latecomers, and Play again asks who went home', async ({
  page,
}) => {
  const [arrange, board] = [new Arrange(page), new Board(page)];
  await openApp(page);
  await tap(page, 'Build deck');
  await chooseReadyMade(page, 6);
  await taps(page, 'Save');
  await board.sheet.getByRole('textbox').fill('Friday');
  await taps(page, 'Save', /^Friday, 6 players/, 'Start game', /^Roll call/);
  await arrange.seatList(NAMES);
  await arrange.paste(6, '\nGus: yes\nHal: late');
  await expect(page.getByRole('checkbox', { name: 'Hal, New seat 8' })).toBeChecked();
  await shot(page, 'list-at-full-table');
  await page.getByRole('checkbox', { name: /^Hal/ }).click();
  await taps(page, 'Seat 1 player', 'Begin');
  await expect(page.getByRole('switch', { name: /^Update the saved deck/ })).not.toBeChecked();
  await shot(page, 'before-you-begin');
  await tap(page, 'Begin');

  await board.skipOpening();
  const [wolf, victim, seer] = ['Gus', 'Ben', 'Ada'];
  for (const name of [wolf, victim, seer]) await board.pick(name);
  await board.passUntil('Day 1');
  await taps(page, /^Fay, seat 6/, 'Gone home', 'Gone home');
  await board.eliminate('Gus');
  await expect(page.getByRole('heading', { name: 'The village wins' })).toBeVisible();

  await taps(page, 'Announce', 'Play again');
  await expect(board.sheet).toContainText('Play again without Fay?');
  await shot(page, 'gone-home');
  await tap(page, 'Leave out');
  await expect.poll(() => arrange.names()).toEqual(['Ada', 'Ben', 'Cy', 'Di', 'Ed', 'Gus']);
  await restart(page);
  await expect(button(page, /^Friday, 6 players/)).toBeVisible();
});

test('Second thoughts: a swap for My box is declined, and scanned cards stay with their holders up to the win', async ({
  page,
}) => {
  const [board, camera] = [new Board(page), await pretendCamera(page)];
  await openApp(page);
  await setSettings(page, { takeFaces: false });
  await tap(page, 'Build deck');
  await chooseReadyMade(page, 7);
  await openTab(page, 'Settings');
  await tap(page, /^My box/);
  await page.getByRole('checkbox', { name: 'Suggest Seer', exact: true }).click();
  await openTab(page, 'Decks');
  await tap(page, 'Back');
  await page.getByRole('textbox', { name: 'Players' }).fill('6');
  await taps(page, 'Cards', 'Fit to 6');
  await expect(board.sheet).toContainText('My box lacks or never suggests Seer.');
  await taps(page, 'Cancel', '7 players', 'Quick Play');
  await new Arrange(page).dealBy('Scan');

  const cards = ['Villager', 'Villager', 'Villager', 'Villager', 'Villager', 'Seer', 'Werewolf'];
  for (const [seat, card] of cards.entries()) {
    await expect(prompt(page, `Seat ${seat + 1}’s card`)).toBeVisible();
    await camera.show(labeledCard(labelCode(card.toLowerCase(), seat - cards.indexOf(card))));
    await page.getByRole('textbox', { name: 'Name' }).fill(SEVEN_NAMES[seat]!);
    await page.keyboard.press('Enter');
  }
  await taps(
    page,
    'Scan options',
    'Add or drop players',
    'Drop Fay',
    'Drop',
    'Move Gus',
    'Move Gus to seat 1',
    'Done',
  );

  await restart(page);
  await openTab(page, 'Game');
  await taps(page, 'Continue setup', 'Begin');
  await expect(board.tiles).toHaveCount(6);
  await expect(board.tile('Gus')).toHaveAccessibleName('Gus, seat 1, Werewolf');
  await expect(board.button(/, Villager$/)).toHaveCount(5);
  await board.skipOpening();
  await board.pick('Ada');
  await board.passUntil('Day 1');
  await board.eliminate('Gus');
  await expect(page.getByRole('heading', { name: 'The village wins' })).toBeVisible();
});
