import { gameOf } from '../games';
import { Board } from './board';
import { button, expect, expectAccessible, openApp, shot, tap, test } from './fixtures';
import { storeGame } from './tables';

test('Game Over keeps its winners face down until they are announced, and then tells the moments', async ({
  page,
}) => {
  const board = new Board(page);
  const winners = page.getByRole('img', { name: /^Winners/ });
  const guarded = { werewolf: 'Cy', bodyguard: 'Cy' };
  const { game } = gameOf('werewolf bodyguard seer tanner', { players: 6, rules: { tannerEndsGame: false } })
    .night(guarded)
    .day({ eliminate: 'Di' })
    .night()
    .day()
    .night({ ...guarded, seer: 'Ann' });
  await openApp(page);
  await storeGame(page, game);
  await board.eliminate('Ann');
  await expect(button(page, 'Announce')).toBeVisible();
  await expect(winners.or(button(page, 'Play again'))).toHaveCount(0);

  await tap(page, 'Announce');
  await expect(winners).toHaveAccessibleName('Winners: Bo, Cy, Ed, Flo and Di');
  await expect(page.getByText('The Tanner wins: Di')).toBeVisible();
  await expect(page.getByRole('listitem')).toContainText([
    'Bo saved Cy twice',
    'Di was voted out, and won by it',
    'Cy found a wolf at the first try',
  ]);
  await expect(button(page, 'Play again')).toHaveCount(1);
  await expectAccessible(page);
  await shot(page, 'game-over');

  await tap(page, 'Undo');
  await board.eliminate('Ann');
  await expect(button(page, 'Announce')).toBeVisible();
  await expect(winners).toHaveCount(0);
});
