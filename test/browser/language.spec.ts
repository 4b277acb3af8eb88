import { languageIn } from '../../scripts/words/folders';
import { BUNDLED_ROLES } from '../../src/data/catalog';
import { LANGUAGES } from '../../src/data/messages/languages';
import { renderer } from '../../src/engine/messages/render';
import { Board } from './board';
import { expect, expectAccessible, openTab, shot, tap, test } from './fixtures';
import { said } from './language';
import { savingEnded, startGameWith } from './tables';

const TABLE = {
  roles: ['werewolf', 'seer', 'villager', 'villager', 'villager'],
  names: ['Ann', 'Bo', 'Seat 3', 'Di', 'Ed'],
};
const seer = BUNDLED_ROLES.get('seer')!;

for (const { id, name } of LANGUAGES) {
  // English also serves a phone whose language the app lacks.
  const locale = id === 'en' ? 'ja-JP' : languageIn(id).messages['system.languageTag'];

  test.describe(() => {
    test.use({ locale });

    test(`Language: a browser in ${locale} plays a game in ${name}, and loads no other`, async ({ page }) => {
      const scripts: Promise<string>[] = [];
      page.on('response', (it) => it.request().resourceType() === 'script' && scripts.push(it.text()));
      const board = new Board(page);
      const victim = said('seating.seatName', { seat: 3 });
      await startGameWith(page, TABLE);
      await expect(board.title).toHaveText(said('opening.welcome'));
      await board.skipOpening();
      await board.pick(victim);
      await expect(board.step).toContainText(said('call.open.one', { role: seer }));
      await shot(page, `call-${id}`);
      await board.pick('Ann');
      await board.passUntil('Day 1');
      await board.menu('Game log');
      await expect(board.sheet).toContainText(said('answer.wolf.yes', { players: ['Ann'] }));
      await expect(board.sheet).toContainText(said('event.dies', { player: victim }));
      await board.press('Close');
      await board.eliminate('Ann');
      await expect(page.getByRole('heading', { name: said('win.village') })).toBeVisible();

      const catalogs = (await Promise.all(scripts)).filter((script) =>
        /system\.languageTag['"]:/.test(script),
      );
      expect(catalogs).toHaveLength(new Set(['en', id]).size);
    });
  });
}

test('Language: an English app turns to a Spanish table in mid-game, and then to Spanish itself', async ({
  page,
}) => {
  const render = renderer(languageIn('es'));
  const spanish: typeof said = (key, args) => render({ key, args });
  const board = new Board(page);
  const chooseSpanish = () => page.getByRole('radio', { name: 'Español' }).click();
  await startGameWith(page, TABLE);
  await board.skipOpening();
  await board.pick('Seat 3');
  await board.menu('Table language');
  await expectAccessible(page);
  await shot(page, 'table-language');
  await chooseSpanish();

  const [openingMark] = spanish('kit.quoted', { words: '' });
  await expect(board.step).toContainText(openingMark + spanish('call.open.one', { role: seer }));
  await expect(board.secrets).toContainText('Bo wakes.');
  await board.tile('Ann').click();
  await tap(page, 'Show a card');
  await board.button('Hold to show').press('Enter');
  await expect(board.sheet).toContainText(spanish('show.ask.wolf', { names: ['Ann'] }));
  await page.keyboard.press('Enter');
  await tap(page, 'Done');
  await board.passUntil('Day 1');
  await board.menu('Town square');
  const graveyard = page.getByRole('group', { name: spanish('square.graveyard') });
  await expect(graveyard).toContainText(spanish('seating.seatName', { seat: 3 }));
  await tap(page, 'Close');

  await openTab(page, 'Decks');
  await tap(page, 'Build deck');
  await openTab(page, 'Settings');
  await shot(page, 'languages');
  await tap(page, /^App language/);
  await chooseSpanish();
  await page.getByRole('tab', { name: spanish('kit.tabDecks') }).click();
  await expect(page.getByRole('heading', { name: spanish('decks.newDeck') })).toBeVisible();
  await savingEnded(page);
  await page.reload();
  await tap(page, spanish('board.menu'));
  await tap(page, spanish('board.log'));
  await expect(board.sheet).toContainText(spanish('dawn.deaths', { players: ['Seat 3'] }));
});
