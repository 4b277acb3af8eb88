import { Board } from './board';
import { expect, openTab, shot, test } from './fixtures';
import { restart, startGameWith } from './tables';

const NAMES = ['Ann', 'Bo', 'Cy', 'Di', 'Ed', 'Flo', 'Gus', 'Hal', 'Ida', 'Jo'];
const ROLES = ['werewolf', 'huntress', 'time-bandit', 'innocent', ...Array<string>(6).fill('villager')];

test('a game is told as a story, or plainly from the moment that it is asked to be', async ({ page }) => {
  const board = new Board(page);
  const choose = (name: string) => page.getByRole('radio', { name, exact: true }).click();
  async function switchTo(style: string) {
    await board.press('Game menu');
    await choose(style);
    await shot(page, 'script-menu', ['phone']);
    await board.press('Close');
  }

  await startGameWith(page, { roles: ROLES, names: NAMES });
  await expect(board.step).toContainText('anyone could be a werewolf');
  await shot(page, 'script-welcome', ['phone']);
  await board.skipOpening();
  await board.pick('Cy');
  await board.pick('Di');
  await expect(board.step).toContainText(
    /open your eyes\..+Cy was the Time Bandit\..+Di was the Innocent\./s,
  );
  await expect(board.step).not.toContainText('Cy and Di');
  await shot(page, 'script-dawn', ['phone']);
  const dawn = await board.step.textContent();
  await switchTo('Plain');
  await expect(board.step).toContainText('Cy and Di did not live through the night.');
  await switchTo('Story');
  await restart(page);
  await expect(board.step).toHaveText(dawn!);

  await board.next();
  await board.eliminate('Ed');
  await expect(board.step).toContainText('The voting must go on');
  await shot(page, 'script-verdict', ['phone']);
  await board.press('End day');
  await expect(board.sheet).toContainText('the voting must go on');
  await board.press('End day');
  await board.next();
  await board.press('Count down 5 seconds');
  await expect(board.button(/^([1-4] seconds? left|Time is up)$/)).toBeVisible();
  await shot(page, 'script-countdown', ['phone']);

  await board.passUntil('Day 2');
  await board.eliminate('Ann');
  await shot(page, 'script-ending', ['phone']);
  await board.press('Announce');
  await choose('The story');
  await page.getByText('But Ann was secretly a wolf.').hover();
  await page.mouse.wheel(0, 500);
  await shot(page, 'script-recap', ['phone']);
  await openTab(page, 'Settings');
  await expect(page.getByRole('radio', { name: 'Story', exact: true })).toBeChecked();
  await shot(page, 'script-settings', ['phone']);
});
