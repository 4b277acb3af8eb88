import { Arrange } from './arrange';
import { Board } from './board';
import { expect, expectAccessible, shot, tap, test } from './fixtures';
import { restart, startSetUpWith } from './tables';

const ROLES = [...Array(6).fill('werewolf'), 'seer', ...Array(33).fill('villager')];
const NAMES = ROLES.map((_, seat) => `P${seat + 1}`);

test('Big table: 40 players and a latecomer with an hour play at a quick pace, up to the win', async ({
  page,
}) => {
  const [arrange, board] = [new Arrange(page), new Board(page)];
  await startSetUpWith(page, { roles: ROLES, names: NAMES });
  const order = await arrange.order(40);
  const holders = (role: string) => NAMES.filter((_, seat) => order[seat] === role);
  const [wolves, villagers] = [holders('Werewolf'), holders('Villager')];

  await tap(page, 'Time');
  await page.getByRole('textbox', { name: 'Minutes' }).fill('15');
  await expect(board.sheet).toContainText('Nothing is sure to fit 15 minutes');
  await page.getByRole('textbox', { name: 'Minutes' }).fill('60');
  await expect(board.sheet).toContainText('Quick pace until');
  await expectAccessible(page);
  await tap(page, 'Use this plan');
  await tap(page, 'Begin');
  await board.skipOpening();

  async function playRound(round: number, victims: string[]) {
    await board.pick(...victims);
    await board.passUntil(`Day ${round}`);
    for (const name of victims) await expect(board.tile(name)).toHaveAccessibleName(/dead/);
    for (const wolf of wolves.splice(0, 2)) await board.eliminate(wolf);
    if (wolves.length === 0) return;
    await board.endDay();
    await board.next();
  }

  await playRound(1, villagers.splice(0, 2));
  await board.menu('Seat a latecomer');
  await page.getByRole('textbox', { name: 'Name' }).fill('Zed');
  await page.getByRole('radio', { name: 'Villager' }).click();
  await board.press('Seat the latecomer');
  await restart(page);
  await expect(board.tiles).toHaveCount(41);

  await board.press('Game menu');
  await expect(board.sheet).toContainText(/\d+ of 60 minutes playedOn time/);
  await shot(page, 'pace-menu');
  await board.press(/^Time and pace/);
  await page.getByRole('textbox', { name: 'Minutes left' }).fill('40');
  await expect(board.sheet).toContainText('Quick pace until 8 are left');
  await shot(page, 'pace');
  await board.press('Quicken the pace');

  await playRound(2, ['Zed', villagers.pop()!]);
  await playRound(3, villagers.splice(0, 2));
  await board.press('Announce');
  await expect(page.getByText('The village wins').first()).toBeVisible();
});
