import { ROLES } from '../../src/data/catalog';
import { Arrange } from './arrange';
import { Board } from './board';
import { button, expect, expectAccessible, openApp, shot, tap, test } from './fixtures';
import { chooseReadyMade } from './readyMade';
import { restart } from './tables';

const NAMES = ['Ada', 'Ben', 'Cy', 'Di', 'Ed', 'Noah'];
const ANY_ROLE = new RegExp(ROLES.map(({ name }) => name).join('|'));

test('No box: each player is shown their card and no other, and the game reaches its winner', async ({
  page,
}) => {
  const [arrange, board] = [new Arrange(page), new Board(page)];
  const cover = page.getByRole('dialog', { name: 'Show a card' });
  const expectNoRole = () => expect(page.getByText(ANY_ROLE).filter({ visible: true })).toHaveCount(0);

  async function showCard(name: string) {
    await expect(cover).toContainText(name);
    await expect(cover).not.toContainText(ANY_ROLE);
    await button(page, 'Hold to show').hover();
    await page.mouse.down();
    await expect(cover).toContainText(`${name}, this is your card`);
    const [role] = ANY_ROLE.exec((await cover.textContent())!)!;
    await page.mouse.up();
    await expect(cover).not.toContainText(ANY_ROLE);
    return role;
  }

  await openApp(page);
  await tap(page, 'Build deck');
  await page.getByRole('switch', { name: /^Play without cards/ }).click();
  await chooseReadyMade(page, 6);
  await tap(page, 'Deal on phone');
  await arrange.seatList(NAMES);
  await tap(page, 'Show cards');

  const cards = new Map<string, string>();
  for (const name of NAMES) {
    if (name === 'Di') {
      await restart(page);
      await shot(page, 'walk');
      await tap(page, 'Close');
      await shot(page, 'no-cards');
      await expectAccessible(page);
      await expectNoRole();
      await tap(page, 'Show cards');
      await tap(page, 'Previous');
      expect(await showCard('Cy')).toBe(cards.get('Cy'));
      await tap(page, 'Next player');
    }
    cards.set(name, await showCard(name));
    await tap(page, name === 'Noah' ? 'Done' : 'Next player');
  }
  await expectNoRole();

  await tap(page, 'Shuffle again');
  await expect(board.sheet).toContainText('Everyone gets a new card');
  await tap(page, 'Cancel');
  await tap(page, 'Begin');
  await expect(board.banner).toHaveText('Night 1');
  await expectNoRole();

  await board.skipOpening();
  await board.press('Show this step');
  for (const [name, role] of cards) await expect(board.tile(name)).toHaveAccessibleName(new RegExp(role));
  const holder = (role: string) => NAMES.find((name) => cards.get(name) === role)!;
  await board.pick(holder('Villager'));
  await board.passUntil('Day 1');
  await board.eliminate(holder('Werewolf'));
  await board.press('Announce');
  await expect(page.getByText('The village wins').first()).toBeVisible();
});
