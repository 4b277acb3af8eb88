import { disk, launch, press } from '../app';
import { CameraView } from 'expo-camera';
import { ImageManipulator } from 'expo-image-manipulator';
import { useLiveGame } from '../../../src/stores/liveGame';
import { keepPhoto } from '../../../src/stores/photos';
import { useSeating } from '../../../src/stores/seating';
import { setupFor, SEVEN_ROLES } from '../../storage/samples';
import { quickPlay } from '../states';

async function leavePhotos() {
  useLiveGame.getState().begin(setupFor({ roles: SEVEN_ROLES, photoIds: [keepPhoto(btoa('in a game'))] }));
  quickPlay();
  useSeating.getState().setFace(0, btoa('in a set-up'));
  // What a force-quit in the middle of a picture leaves behind.
  const { uri } = await new CameraView().takePictureAsync();
  await (await ImageManipulator.manipulate(uri).renderAsync()).saveAsync();
}

test('Delete all data removes every photo file', async () => {
  await launch({ route: 'Settings', prepare: leavePhotos });
  const folders = disk.files().map((uri) => uri.split('/').at(-2));
  expect(folders.sort()).toEqual(['Camera', 'ImageManipulator', 'faces', 'faces']);
  await press('Delete all data');
  await press('Delete everything');
  expect(disk.files()).toEqual([]);
});
