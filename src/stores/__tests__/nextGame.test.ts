import { plainRoles, sampleDeck, setupFor, SEVEN_NAMES, SEVEN_ROLES } from '../../../test/storage/samples';
import { openOnSql, restartStores } from '../../../test/storage/storeHarness';
import { useBuilder } from '../builder';
import { useLiveGame } from '../liveGame';
import { draftDeckFor, hasUnusedDraft, isOnlyAttendance, seatedAsLastTime, seatingWith } from '../nextGame';
import { knownAs, loadPeople, refreshPeople } from '../people';
import { useSeating } from '../seating';
import { changeSetUp } from '../setUpChanges';

const TONIGHT = ['Ada', 'Cy', 'Ed', 'Fay', 'Gus', 'Mum'];
const namesIn = (seats) => seats.map(({ name }) => name);

async function seat(seating) {
  useSeating.getState().replace(seating);
  return true;
}

async function playersTonight() {
  await openOnSql();
  await loadPeople();
  const { begin } = useLiveGame.getState();
  begin(
    setupFor({
      roles: SEVEN_ROLES,
      names: SEVEN_NAMES,
      photoIds: ['ada.jpg'],
      startedAt: '2027-01-01T20:00:00.000Z',
    }),
  );
  begin(
    setupFor({
      roles: SEVEN_ROLES,
      names: ['Mum', 'Gus', 'Dad', 'Ada'],
      startedAt: '2027-01-03T20:00:00.000Z',
    }),
  );
  await refreshPeople();
  return seatedAsLastTime([...TONIGHT].reverse().map(knownAs));
}

it('seats people as they last sat together, with their faces, and a newcomer at the end', async () => {
  const players = await playersTonight();
  expect([namesIn(players), players[0].photoId]).toEqual([TONIGHT, 'ada.jpg']);
});

it.each([5, 6, 14])('fits a saved deck of %d to them', async (size) => {
  const players = await playersTonight();
  const deck = { deckId: 'd', deckName: 'Friday', roleIds: plainRoles(size), requiredRoleIds: ['seer'] };
  const { seats, roleIds, firstRoleIds } = seatingWith(players, deck, 'quick');
  expect([namesIn(seats), firstRoleIds]).toEqual([TONIGHT, deck.roleIds]);
  expect(seats.map(({ roleId }) => roleId).sort()).toEqual([...roleIds].sort());
  expect(roleIds).toEqual(expect.arrayContaining(['seer', 'werewolf']));
});

it('keeps them waiting over a restart, and deals them any deck without a question', async () => {
  expect(await draftDeckFor(await playersTonight(), { targetBalance: 2 }, seat)).toBe(true);
  expect(useBuilder.getState().draft).toMatchObject({ playerCount: 6, targetBalance: 2 });
  expect([isOnlyAttendance(), hasUnusedDraft()]).toEqual([true, false]);
  await restartStores();
  const confirm = jest.fn();
  await changeSetUp(
    { type: 'start', mode: 'quick', deck: { deckId: null, deckName: null, roleIds: plainRoles(6) } },
    confirm,
  );
  await refreshPeople();
  expect(confirm).not.toHaveBeenCalled();
  expect([namesIn(useSeating.getState().seating.seats), isOnlyAttendance()]).toEqual([TONIGHT, false]);
});

it('leaves a deck that is being built as it was when the set-up is not replaced', async () => {
  const players = await playersTonight();
  useBuilder.getState().open(sampleDeck(3));
  useBuilder.getState().change({ targetBalance: 4 });
  const before = useBuilder.getState();
  expect(hasUnusedDraft()).toBe(true);
  expect(await draftDeckFor(players, { targetBalance: 0 }, async () => false)).toBe(false);
  expect(useBuilder.getState()).toEqual(before);
});
