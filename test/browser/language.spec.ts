import { languageIn } from '../../scripts/words/folders';
import { BUNDLED_ROLES } from '../../src/data/catalog';
import { LANGUAGES } from '../../src/data/messages/languages';
import { Board } from './board';
import { expect, shot, test } from './fixtures';
import { said } from './language';
import { startGameWith } from './tables';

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
