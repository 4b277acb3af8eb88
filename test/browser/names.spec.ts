import type { Locator } from '@playwright/test';
import { SEVEN_ROLES } from '../storage/samples';
import { Arrange } from './arrange';
import { Board } from './board';
import { expect, shot, tap, test } from './fixtures';
import { AWKWARD_NAMES } from './monkey';
import { restart, startGameWith, startSetUpWith } from './tables';

test('names with quotes, markup, right-to-left text and emoji stay text everywhere', async ({ page }) => {
  const [arrange, board] = [new Arrange(page), new Board(page)];
  async function expectEveryName(place: Locator) {
    for (const name of AWKWARD_NAMES) await expect(place).toContainText(name, { useInnerText: true });
    await expect(page.locator('#root b, img[src=x]')).toHaveCount(0);
  }

  await page.setViewportSize({ width: 390, height: 1400 });
  await startSetUpWith(page, { roles: SEVEN_ROLES, deckName: AWKWARD_NAMES[1] });
  for (const [seat, name] of AWKWARD_NAMES.entries()) await arrange.field(seat + 1).fill(name);
  await tap(page, 'Begin');
  await restart(page);
  await expectEveryName(page.getByRole('group', { name: 'Players' }));
  await board.menu('Who’s who');
  await expectEveryName(board.sheet);
  await board.press('Close');

  await board.menu('Add a note');
  await page.getByRole('textbox', { name: 'Note' }).fill(AWKWARD_NAMES.join(' / '));
  await board.press('Save');
  await board.menu('Game log');
  await expectEveryName(board.sheet);
  await board.press('Close');

  await board.menu('End game early');
  await board.press('End game');
  await expect(board.banner).toHaveText('Game Over');
  await expectEveryName(page.locator('#root'));
  await board.press('Play again');
  await expect.poll(() => arrange.names()).toEqual(AWKWARD_NAMES);
  await expect(page.getByText(`${AWKWARD_NAMES[1]} · 7 players`).last()).toBeVisible();
  await tap(page, 'Players');
  await expectEveryName(board.sheet);
});

/** These words, in the order that the eye meets them, going left to right and then down. */
function asDrawn(sentence: Locator, words: string[]) {
  return sentence.evaluate((element, wanted) => {
    const placeOf = (word: string) => {
      const node = [...element.childNodes].find(({ textContent }) => textContent!.includes(word))!;
      const [range, start] = [new Range(), node.textContent!.indexOf(word)];
      range.setStart(node, start);
      range.setEnd(node, start + 1);
      return range.getBoundingClientRect();
    };
    return [...wanted].sort((one, other) => {
      const [a, b] = [placeOf(one), placeOf(other)];
      return Math.abs(a.y - b.y) > a.height / 2 ? a.y - b.y : a.x - b.x;
    });
  }, words);
}

test('a right-to-left name does not scramble the sentence around it', async ({ page }) => {
  const board = new Board(page);
  const [layla, david] = ['ليلى', 'דוד'];
  await startGameWith(page, { roles: ['werewolf', ...SEVEN_ROLES], names: [layla, `${david} לוי`] });
  await board.skipOpening();
  await board.next();

  // His own two names still run right to left.
  const words = [layla, ' and ', 'לוי', david, 'wake'];
  await shot(page, 'right-to-left');
  expect(await asDrawn(board.secrets.getByText(/wake/), words)).toEqual(words);

  await board.pick(layla);
  await board.passUntil('Dawn 1');
  await shot(page, 'right-to-left-dawn');
  await board.menu('Who’s who');
  await shot(page, 'right-to-left-roster');
  const leftOf = (text: string) =>
    board.sheet
      .getByText(text)
      .first()
      .evaluate((element) => {
        const range = new Range();
        range.selectNodeContents(element);
        return range.getBoundingClientRect().x;
      });
  expect(await leftOf(layla)).toBeCloseTo(await leftOf('Seat 3'), 0);
});
