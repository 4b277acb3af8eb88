import type { Page } from '@playwright/test';
import { Board } from './board';
import { expect, test } from './fixtures';
import { startGameWith } from './tables';
import { thumbOn } from './touch';

test.use({ hasTouch: true });

const ROLES = [...Array(4).fill('werewolf'), 'seer', ...Array(19).fill('villager')];
const NAMES = ROLES.map((_, seat) => `P${seat + 1}`);

async function crowdedBoard(page: Page) {
  const board = new Board(page);
  await startGameWith(page, { roles: ROLES, names: NAMES });
  await board.skipOpening();
  await expect(board.tile('P1')).toHaveAccessibleName(/awake/);
  return board;
}

/** Gives a function that reads the labels of the first drawing to have `label` among them. */
async function firstDrawingWith(page: Page, label: string) {
  const watch = await page.evaluateHandle((wanted) => {
    const labels = () => [...document.querySelectorAll('[aria-label]')].map((it) => it.ariaLabel).join('\n');
    const seen = new Promise((resolve) =>
      new MutationObserver(() => labels().includes(wanted) && resolve(labels())).observe(document.body, {
        subtree: true,
        attributes: true,
      }),
    );
    return { seen };
  }, label);
  return () => watch.evaluate(({ seen }) => seen);
}

test('a thumb that slides off makes no move and leaves no sheet, and one that lifts does', async ({
  page,
}) => {
  const board = await crowdedBoard(page);
  const menuRow = page.getByText('Seat a latecomer');
  const thumb = await thumbOn(board.button('Game menu'));
  await expect(menuRow).toBeAttached();
  await expect(menuRow).toBeHidden();
  await thumb.slideOff();
  await expect(menuRow).not.toBeAttached();

  await board.tile('P9').click();
  await (await thumbOn(board.bigButton)).slideOff();
  await expect(board.title).toHaveText('Werewolves');
  await (await thumbOn(board.bigButton)).lift();
  await expect(board.title).toHaveText('Seer');
  await expect(board.tile('P5')).toHaveAccessibleName(/awake/);
  await expect(board.bigButton).toBeDisabled();

  const hidden = await firstDrawingWith(page, 'Show secrets');
  await board.press('Hide secrets');
  expect(await hidden()).not.toMatch(/Seer|Werewolf/);
});

test('a crowded board draws a pick and its buttons together, so that no button does the opposite of its label', async ({
  page,
}) => {
  const board = await crowdedBoard(page);
  const picked = await firstDrawingWith(page, ', picked');
  await (await thumbOn(board.tile('P9'))).lift();
  expect(await picked()).toMatch(/^Next$/m);
});
