import { openOnSql, skipNight } from '../../../test/storage/storeHarness';
import { setupFor, SEVEN_ROLES } from '../../../test/storage/samples';
import { saveNow } from '../../services/storage/saveQueue';
import { useLiveGame } from '../liveGame';
import { usePastGames } from '../pastGames';

it('lists games a page at a time, while counting the wins of all', async () => {
  await openOnSql();
  const { refresh, showMore, remove } = usePastGames.getState();
  const shown = () => [
    usePastGames.getState().games!.length,
    usePastGames.getState().hasMore,
    usePastGames.getState().wins,
  ];
  for (let number = 0; number < 50; number++) {
    useLiveGame.getState().begin(setupFor({ id: `g${number}`, roles: SEVEN_ROLES }));
    skipNight();
    useLiveGame.getState().send({ type: 'eliminate', player: 0, quietly: true });
  }
  await saveNow();

  await refresh();
  expect(shown()).toEqual([40, true, { village: 50 }]);
  await showMore();
  expect(shown()).toEqual([50, false, { village: 50 }]);
  await remove('g49');
  expect(shown()).toEqual([49, false, { village: 49 }]);
  expect(useLiveGame.getState().game).toBeNull();
  await saveNow();
});
