import { plainRoles } from '../../../test/storage/samples';
import { liveGame, openOnSql, restartStores, takeToasts } from '../../../test/storage/storeHarness';
import { newSeating } from '../../engine/seating/deal';
import { DEFAULT_SETTINGS } from '../../services/storage/settings';
import { dropPlan, planRestOfGame } from '../timePlan';
import { useLiveGame } from '../liveGame';
import { useSeating } from '../seating';
import { useSettings } from '../settings';
import { beginGame } from '../setUpChanges';
import { useTimer } from '../timer';

const seconds = () => Object.values(useTimer.getState().clocks).map(({ totalMs }) => totalMs / 1000);

async function expectOverRestart(clocks: number[], doubleUntil: number | null) {
  expect(seconds()).toEqual(clocks);
  await restartStores();
  expect([seconds(), liveGame().state.doubleUntil, takeToasts()]).toEqual([clocks, doubleUntil, []]);
  expect(useSettings.getState()).toMatchObject(DEFAULT_SETTINGS);
}

it('gives a plan’s clocks and pace to its game alone, until they are changed or dropped', async () => {
  await openOnSql();
  const plan = { minutes: 45, dayMs: 180_000, nightMs: 15_000, defenseMs: 30_000 };
  const seating = newSeating({ deckId: null, deckName: null, roleIds: plainRoles(20) }, 'quick', 1);
  useSeating.getState().replace({ ...seating, timing: { plan, doubleUntil: 16, players: 20 } });
  await restartStores();
  beginGame({ updateSavedDeck: false });
  // The pack's call and the Seer's need 15 seconds each.
  await expectOverRestart([180, 30, 30], 16);

  planRestOfGame(
    liveGame(),
    { clocks: { dayMs: 120_000, nightMs: 45_000, defenseMs: 20_000 }, doubleUntil: 8 },
    20,
  );
  await expectOverRestart([120, 45, 20], 8);

  dropPlan();
  await expectOverRestart([300, 120, 60], null);

  useLiveGame.getState().replan(plan);
  useLiveGame.getState().send({ type: 'endEarly' });
  expect(seconds()).toEqual([300, 120, 60]);
});
