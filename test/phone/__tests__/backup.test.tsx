import { disk, launch, pickers, press, wait } from '../app';
import { act, screen } from '@testing-library/react-native';
import { services } from '../../../src/services';
import { useDecks } from '../../../src/stores/decks';
import { deleteAllData } from '../../../src/stores/lifecycle';
import { useSeating } from '../../../src/stores/seating';
import { deck, night, quickPlay } from '../states';

function withFaces(faces: string[]) {
  deck();
  night();
  quickPlay();
  faces.forEach((face, seat) => useSeating.getState().setFace(seat, face));
}

test('a file is written, and read back, in parts', async () => {
  const { create, pick } = services().backupFiles;
  const file = await create('large.backup');
  for (const part of [Uint8Array.of(1, 2, 3), Uint8Array.of(4, 5)]) await file.append(part);
  const { size, read } = await pick();
  expect([size, ...(await read(2, 3)), ...(await read(0, 2))]).toEqual([5, 3, 4, 5, 1, 2]);
});

test('a backup goes to the picked folder and back, and leaves no copy', async () => {
  const faces = ['Ada', 'Ben', 'Cy'].map((name) => btoa(name));
  await launch({ route: 'Backup', prepare: () => withFaces(faces) });
  const ownFiles = disk.files();
  await press(/^Include face photos/);
  await press('Save a backup');
  expect(pickers.files().map(({ name }) => name)).toEqual([
    expect.stringMatching(/^duskcaller-\d{4}-\d\d-\d\d-\d{6}\.backup$/),
  ]);
  expect(disk.files()).toEqual(ownFiles);
  await press('Done');

  await launch({ route: 'Backup', prepare: deleteAllData });
  await press('Restore from a file');
  expect(screen.getByLabelText('Face photos: 3')).toBeOnTheScreen();
  expect(disk.files()).toEqual([]);
  await press('Restore');
  expect(screen.getByText('Backup restored')).toBeOnTheScreen();
  expect(useDecks.getState().decks).toHaveLength(1);
  const { seats } = useSeating.getState().seating;
  const back = await Promise.all(faces.map((_face, seat) => services().photos.read(seats[seat].photoId)));
  expect(back).toEqual(faces);
  expect([disk.files().length, disk.others.size, pickers.files().length]).toEqual([3, 0, 1]);
});

test('cancelling a picker says nothing, a full folder keeps no half file, and a refused file stays', async () => {
  await launch({ route: 'Backup', prepare: night });
  pickers.cancels = true;
  for (const label of ['Save a backup', 'Restore from a file']) {
    await press(label);
    expect(screen.queryByLabelText('Close')).toBeNull();
  }

  Object.assign(pickers, { cancels: false, room: 100 });
  await press('Save a backup');
  expect(screen.getByText(/^The file could not be written/)).toBeOnTheScreen();
  expect([pickers.files(), pickers.crashed]).toEqual([[], false]);
  await press('Done');

  pickers.room = Infinity;
  await press('Save a backup');
  await press('Done');
  const [file] = pickers.files();
  file.write(file.bytesSync().subarray(0, 200));
  await press('Restore from a file');
  expect(screen.getByText(/^It is cut short/)).toBeOnTheScreen();
  expect([file.exists, disk.files()]).toEqual([true, []]);
});

test('the start after a kill in the middle of a restore clears away what it left', async () => {
  await act(async () => {
    await services().scratchDatabase.open();
    await services().photos.save('half-restored.jpg', btoa('a face'));
  });
  await launch();
  await wait(0);
  expect([disk.others.size, disk.files()]).toEqual([0, []]);
});
