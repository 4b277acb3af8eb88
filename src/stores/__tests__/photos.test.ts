import { liveGame, openOnSql, restartStores } from '../../../test/storage/storeHarness';
import { setupFor, SEVEN_ROLES } from '../../../test/storage/samples';
import { newSeating } from '../../engine/seating/deal';
import { saveNow } from '../../services/storage/saveQueue';
import { deleteAllData } from '../lifecycle';
import { useLiveGame } from '../liveGame';
import { usePastGames } from '../pastGames';
import { usePhotoUris } from '../photos';
import { useSeating } from '../seating';
import { changeSetUp, playAgainChange } from '../setUpChanges';

const { replace, setFace, discard } = useSeating.getState();

function begin(id: string): void {
  useLiveGame
    .getState()
    .begin({ ...setupFor({ id, roles: SEVEN_ROLES }), seats: useSeating.getState().seating!.seats });
  discard();
}

const playAgain = () => changeSetUp(playAgainChange(liveGame(), true), async () => true);

async function withTwoFaces() {
  const opened = await openOnSql();
  replace(newSeating(setupFor({ roles: SEVEN_ROLES }), 'quick', 1));
  setFace(0, 'ada');
  setFace(1, 'ben');
  return { ...opened, kept: () => saveNow().then(() => [...opened.photoFolder.values()]) };
}

it('deletes a retaken face, and all those of an abandoned set-up', async () => {
  const { kept } = await withTwoFaces();
  await restartStores();
  setFace(0, 'ada again');
  expect(await kept()).toEqual(['ben', 'ada again']);
  discard();
  expect(await kept()).toEqual([]);
});

it('deletes a shared photo only with the last game or set-up that shows it', async () => {
  const { kept } = await withTwoFaces();
  begin('first');
  await playAgain();
  setFace(0, 'ada again');
  begin('second');
  await playAgain();
  expect(await kept()).toEqual(['ada', 'ben', 'ada again']);
  await usePastGames.getState().remove('first');
  expect(await kept()).toEqual(['ben', 'ada again']);
  await usePastGames.getState().remove('second');
  expect(await kept()).toEqual(['ben', 'ada again']);
  discard();
  expect(await kept()).toEqual([]);
});

it('keeps the photos of a game that could not be saved yet', async () => {
  const { kept, faults } = await withTwoFaces();
  faults.records = true;
  begin('first');
  expect(await kept()).toEqual(['ada', 'ben']);
  faults.records = false;
  expect(await kept()).toEqual(['ada', 'ben']);
});

it('shows a photo from memory until it is saved', async () => {
  const { faults } = await withTwoFaces();
  const id = useSeating.getState().seating!.seats[0]!.photoId!;
  faults.photos = true;
  await saveNow();
  expect(usePhotoUris.getState()[id]).toBe('data:image/jpeg;base64,ada');
  faults.photos = false;
  await saveNow();
  expect(usePhotoUris.getState()[id]).toBe(`file:///faces/${id}`);
});

it('leaves no photo after "Delete all data", not even one that was still waiting', async () => {
  const { kept, scratchPictures } = await withTwoFaces();
  await saveNow();
  setFace(2, 'cy');
  begin('first');
  expect(await deleteAllData()).toBe(true);
  expect(await kept()).toEqual([]);
  expect(usePhotoUris.getState()).toEqual({});
  expect(scratchPictures.discardAll).toHaveBeenCalled();
});
