import type { Page } from '@playwright/test';
import { SEVEN_NAMES } from '../storage/samples';
import { Board } from './board';
import { button, expect, expectAccessible, shot, tap, test } from './fixtures';
import { failWrites, savingEnded, sendCommand, startGameWith } from './tables';

const ROLES = ['werewolf', 'seer', 'lycan', 'apprentice-seer', 'villager', 'villager', 'villager'];

test.use({ painted: true });

const picture = (page: Page) => page.screenshot({ animations: 'disabled' });

async function whileHeld<Result>(page: Page, look: () => Promise<Result>) {
  await button(page, 'Hold to show').hover();
  await page.mouse.down();
  await expect(button(page, 'Done')).toBeHidden();
  const seen = await look();
  await page.mouse.up();
  await expect(button(page, 'Done')).toBeVisible();
  return seen;
}

/** The light that a picture gives off, from 0 to 1. */
const lightOf = (page: Page, png: Buffer) =>
  page.evaluate(async (base64) => {
    const image = Object.assign(new Image(), { src: `data:image/png;base64,${base64}` });
    await image.decode();
    const pen = new OffscreenCanvas(image.width, image.height).getContext('2d')!;
    pen.drawImage(image, 0, 0);
    const { data } = pen.getImageData(0, 0, image.width, image.height);
    const shares = [0.2126, 0.7152, 0.0722, 0];
    return (
      data.reduce((sum, level, at) => sum + (level / 255) ** 2.2 * shares[at % 4]!, 0) / (data.length / 4)
    );
  }, png.toString('base64'));

test('Show a card: an answer shows only while held, alone, and in the same light as its opposite', async ({
  page,
}) => {
  const board = new Board(page);
  await startGameWith(page, { roles: ROLES, names: SEVEN_NAMES });
  await board.skipOpening();
  await board.pick('Gus');

  async function check(name: string, answer: string) {
    await board.tile(name).click();
    await tap(page, 'Show a card');
    // Taken at once, and with motion left on: a fade would let the board through.
    const cover = await page.screenshot();
    const held = await whileHeld(page, async () => {
      await expect(board.sheet).toHaveText(
        new RegExp(`^Is ${name} a wolf\\?\\W*${answer}\\W*Let go to hideHolding…$`),
      );
      return picture(page);
    });
    await expect(board.sheet).not.toContainText(name);
    return { cover, light: await lightOf(page, held) };
  }

  const no = await check('Ed', 'No');
  await tap(page, 'Done');
  const yes = await check('Cy', 'Yes');
  expect(yes.cover.equals(no.cover)).toBe(true);
  expect(Math.abs(yes.light / no.light - 1)).toBeLessThan(0.05);

  await whileHeld(page, async () => {
    await failWrites(page, true);
    await sendCommand(page, { type: 'note', player: null, text: 'A save that fails' });
    await savingEnded(page);
    await page.keyboard.press('Escape');
    await expect(board.sheet).toContainText('Yes');
    expect(await page.getByText('Could not save').count()).toBe(0);
  });
  await failWrites(page, false);
  await page.keyboard.press('Escape');
  await expect(board.sheet).toHaveAccessibleName('Show a card');
  await expectAccessible(page);
  await tap(page, 'Done');
  await expect(board.step).toContainText('Cy seems to be a wolf.');
});

test('Show a card: a forgotten card, a new role at nightfall, and a pretend call', async ({ page }) => {
  const board = new Board(page);
  const expectCard = async (opener: string, words: RegExp) => {
    await tap(page, opener);
    await whileHeld(page, () => expect(board.sheet).toContainText(words));
    await shot(page, 'show-cover');
    await tap(page, 'Done');
  };
  await startGameWith(page, { roles: ROLES.with(6, 'sorceress'), names: SEVEN_NAMES });
  await board.skipOpening();
  await board.pick('Ben');
  await board.passUntil('Day 1');

  // Di has inherited, and has not been told yet.
  await board.tile('Di').click();
  await expectCard('Show their card', /Di, this is your card\W*Apprentice Seer/);
  await tap(page, 'Close');
  await board.eliminate('Gus');
  await board.endDay();
  await expectCard('Show a card', /Di, you are now…\W*Seer/);

  await board.next();
  while (!/Sorceress/.test((await board.title.textContent())!)) await board.pick('Ed');
  await expect(board.step).toContainText('Pretend');
  await board.tile('Fay').click();
  await expectCard('Show a card', /For you tonight\W*Nothing/);
});
