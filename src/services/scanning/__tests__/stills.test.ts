import { ImageManipulator } from 'expo-image-manipulator';
import { cropFor, withStill } from '../stills';

jest.mock('expo-image-manipulator', () => ({ ImageManipulator: { manipulate: jest.fn() }, SaveFormat: {} }));

const framing = { view: { width: 400, height: 300 }, guide: { width: 240, height: 240 }, longestSide: 256 };

function phone({ diskFull = false } = {}) {
  const files = new Set();
  const write = (uri) => (files.add(uri), { uri, width: 1080, height: 1440, base64: 'jpeg' });
  const image = {
    saveAsync: async () => (diskFull ? Promise.reject(new Error('No space left')) : write('cropped')),
    release() {},
  };
  const context = {
    crop: () => context,
    resize: () => context,
    renderAsync: async () => image,
    release() {},
  };
  ImageManipulator.manipulate.mockReturnValue(context);

  let busy = false;
  const camera = {
    async takePictureAsync() {
      if (busy) throw new Error('Camera is not ready');
      busy = true;
      await new Promise(setImmediate);
      busy = false;
      return write('whole');
    },
  };
  return {
    files,
    capture: (work) => withStill(camera, framing, { discard: (uri) => files.delete(uri) }, work),
  };
}

it.each([
  ['Android, upright and uncropped', 1080, 1440, { originX: 216, originY: 396, width: 648, height: 648 }],
  ['iOS, cropped to the preview', 1080, 810, { originX: 216, originY: 81, width: 648, height: 648 }],
  ['a wide webcam', 1280, 720, { originX: 352, originY: 72, width: 576, height: 576 }],
])('finds the guide in a picture from %s', (_, width, height, crop) => {
  expect(cropFor({ width, height }, framing)).toEqual(crop);
});

it.each([
  ['Android', { width: 390, height: 844 }, 1920, 1080],
  ['iOS', framing.view, 810, 1080],
])('finds a wide guide in a picture that %s has turned a quarter', (_, unturned, width, height) => {
  const name = { ...framing, guide: { width: 340, height: 120 }, unturned };
  expect(cropFor({ width: height, height: width }, name)).toMatchObject({ width: 918, height: 324 });
  expect(cropFor({ width, height }, name)).toEqual({
    originX: (width - 324) / 2,
    originY: 81,
    width: 324,
    height: 918,
  });
});

it('keeps only the cropped file during the work, and none after it', async () => {
  const { files, capture } = phone();
  expect(await capture(async () => [...files])).toEqual(['cropped']);
  expect(files.size).toBe(0);
});

it('leaves no file when the work fails', async () => {
  const { files, capture } = phone();
  await expect(capture(() => Promise.reject(new Error('No reader')))).rejects.toThrow('No reader');
  expect(files.size).toBe(0);
});

it('gives null and leaves no file when the disk is full', async () => {
  const { files, capture } = phone({ diskFull: true });
  expect(await capture(async () => 'taken')).toBeNull();
  expect(files.size).toBe(0);
});

it('takes a face while a name is still being photographed', async () => {
  const { capture } = phone();
  expect(await Promise.all([capture(async () => 'name'), capture(async () => 'face')])).toEqual([
    'name',
    'face',
  ]);
});
