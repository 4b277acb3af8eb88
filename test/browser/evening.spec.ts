import { labelCode, labeledCard } from '../camera/pictures';
import { pretendCamera } from '../camera/pretendCamera';
import { Arrange } from './arrange';
import { Board } from './board';
import { button, expect, openApp, tap, test } from './fixtures';
import { prompt } from './scanning';

const NAMES = ['Ada', 'Ben', 'Cy', 'Di', 'Ed', 'Fay'];

test('Three games in a row', async ({ page }) => {
  test.slow();
  const [arrange, board] = [new Arrange(page), new Board(page)];
  const camera = await pretendCamera(page);
  const expectEnding = (name: string) => expect(page.getByRole('heading', { name })).toBeVisible();
  const press = async (...labels: (string | RegExp)[]) => {
    for (const label of labels) await board.press(label);
  };
  await openApp(page);

  await test.step('Quick Play, with a rewind to a day that ended on the wrong verdict', async () => {
    await press('Build deck');
    await page.getByRole('textbox', { name: 'Players' }).fill('6');
    await press('Ready-made', /^First Howl,/, 'Quick Play');
    await arrange.seatList(NAMES);
    const order = await arrange.order(6);
    const holders = (role: string) => NAMES.filter((_, seat) => order[seat] === role);
    const [[wolf], [victim, scapegoat]] = [holders('Werewolf'), holders('Villager')];
    await press('Begin');
    await board.skipOpening();
    await board.pick(victim);
    await board.passUntil('Day 1');
    await board.eliminate(scapegoat);
    await board.endDay();
    await expect(board.tile(scapegoat)).toHaveAccessibleName(/, dead/);

    await press('Game menu', 'Game log', new RegExp(`voted ${scapegoat} out.*dies`), 'Rewind');
    await expect(board.banner).toHaveText('Day 1');
    await expect(board.tile(scapegoat)).toHaveAccessibleName(/Villager$/);
    await expect(board.tile(victim)).toHaveAccessibleName(/, dead/);
    await board.eliminate(wolf);
    await expectEnding('The village wins');
  });

  await test.step('A roll call, with a late arrival and a wrong role corrected', async () => {
    await press('Announce', 'Play again', 'Players');
    await arrange.addPlayer('Gus');
    await expect(board.sheet).toContainText('Add to the deck: Villager × 1.');
    await press('Done');
    await arrange.dealBy('Roll call');
    await press('Begin');
    await board.skipOpening();
    await expect(board.tile('Gus')).toHaveAccessibleName('Gus, seat 7');
    // The wolf, their victim, and the Seer.
    for (const name of ['Gus', 'Ada', 'Ada']) await board.pick(name);

    await board.openPlayer('Ada');
    await press('Swap roles', /^Ben, seat 2/, 'Swap roles');
    await expect(board.tile('Ada')).toHaveAccessibleName(/^Ada, seat 1, Villager/);
    await expect(board.secrets).toContainText('Ben wakes');
    for (const [day, hanged, eaten] of [
      [1, 'Ben', 'Cy'],
      [2, 'Di', 'Ed'],
    ] as const) {
      await board.passUntil(`Day ${day}`);
      await board.eliminate(hanged);
      await press('End day', 'Next');
      await board.pick(eaten);
    }
    await board.passUntil('Game Over');
    await expectEnding('The werewolves win');
    await press('Announce');
    await page.getByRole('radio', { name: 'Every role' }).click();
    await board.tile(NAMES[2]!).hover();
    await page.mouse.wheel(0, 600);
    await expect(board.tile('Gus')).toHaveAccessibleName('Gus, seat 7, Werewolf, won');
  });

  await test.step('A scan of cards alone, with a player who goes home', async () => {
    await press('Play again');
    await arrange.dealBy('Scan');
    const codes = [labelCode('werewolf'), labelCode('seer')];
    for (const [seat, name] of [...NAMES, 'Gus'].entries()) {
      await expect(prompt(page, `${name}’s card`)).toBeVisible();
      await camera.show(labeledCard(codes[seat] ?? labelCode('villager', seat)));
    }
    await tap(page, 'Begin');
    await board.skipOpening();
    await expect(board.secrets).toContainText('Ada wakes');
    await board.pick('Gus');
    await board.passUntil('Day 1');
    await expect(page.getByText('6 alive · 4 votes')).toBeVisible();

    await press(/^Fay, seat 6/, 'Gone home', 'Gone home');
    await expect(board.tile('Fay')).toHaveAccessibleName('Fay, seat 6, Villager, gone home');
    await expect(page.getByText('5 alive · 3 votes')).toBeVisible();
    await board.accuse('Ada');
    await press('Eliminate');
    await expectEnding('The village wins');
  });

  await press('Back');
  await expect(page.getByRole('img', { name: 'Village: 2 wins' })).toBeVisible();
  await expect(page.getByRole('img', { name: 'Werewolves: 1 win' })).toBeVisible();
  await expect(button(page, /^The (village wins|werewolves win)/)).toHaveCount(3);
});
