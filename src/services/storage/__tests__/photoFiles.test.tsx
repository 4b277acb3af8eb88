// Runs on the file system that expo-file-system ships for Jest.
import { Directory, File, Paths } from 'expo-file-system';
import { photoFiles } from '../photoFiles';

it('keeps each photo as a file in the app’s folder, and removes the folder with the last', async () => {
  await photoFiles.keepOnly([]);
  await photoFiles.save('ada.jpg', btoa('ada'));
  await photoFiles.save('ben.jpg', btoa('ben'));
  const uri = await photoFiles.uriOf('ben.jpg');
  expect(uri).toBe(new File(Paths.document, 'faces', 'ben.jpg').uri);
  expect(await new File(uri!).text()).toBe('ben');

  await photoFiles.keepOnly(['ben.jpg']);
  expect([await photoFiles.uriOf('ada.jpg'), await photoFiles.uriOf('ben.jpg')]).toEqual([null, uri]);

  await photoFiles.keepOnly([]);
  expect(new Directory(Paths.document, 'faces').exists).toBe(false);
});
