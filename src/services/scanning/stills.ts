import type { CameraView } from 'expo-camera';
import { ImageManipulator, SaveFormat, type ActionCrop, type ImageResult } from 'expo-image-manipulator';
import pLimit from 'p-limit';
import type { Size } from '../../data/types';
import type { ScratchPictures } from './types';

export interface Framing {
  /** The preview, in points. */
  view: Size;
  /** The part of it to keep, around its center. */
  guide: Size;
  /** The most pixels to keep along it. */
  longestSide: number;
  /** The shape of a picture that lies as the preview does. Left out where pictures never turn. */
  unturned?: Size;
}

export interface Still {
  uri: string;
  base64: string;
}

function isWide({ width, height }: Size): boolean {
  return width > height;
}

function turned({ width, height }: Size): Size {
  return { width: height, height: width };
}

/**
 * The pixels under the guide, for a preview that the picture fills from edge to edge. A phone turns its picture
 * by gravity, so one that is tilted over a table gives a picture that lies a quarter turn from the preview.
 */
export function cropFor(picture: Size, framing: Framing): ActionCrop['crop'] {
  const sideways = isWide(picture) !== isWide(framing.unturned ?? picture);
  const { view, guide } = sideways ? { view: turned(framing.view), guide: turned(framing.guide) } : framing;
  const scale = Math.min(picture.width / view.width, picture.height / view.height);
  const width = Math.floor(guide.width * scale);
  const height = Math.floor(guide.height * scale);
  const originX = Math.floor((picture.width - width) / 2);
  const originY = Math.floor((picture.height - height) / 2);
  return { originX, originY, width, height };
}

async function cropped(picture: Size & { uri: string }, framing: Framing): Promise<ImageResult> {
  const crop = cropFor(picture, framing);
  const shrink = Math.min(1, framing.longestSide / Math.max(crop.width, crop.height));
  const context = ImageManipulator.manipulate(picture.uri)
    .crop(crop)
    .resize({ width: Math.round(crop.width * shrink) });
  const image = await context.renderAsync();
  try {
    return await image.saveAsync({ format: SaveFormat.JPEG, compress: 0.8, base64: true });
  } finally {
    context.release();
    image.release();
  }
}

type Camera = Pick<CameraView, 'takePictureAsync'>;

/** iOS refuses a picture while the same camera is taking another. */
const queues = new WeakMap<Camera, pLimit.Limit>();

async function takeStill(camera: Camera, framing: Framing, scratch: ScratchPictures): Promise<Still> {
  const inTurn = queues.get(camera) ?? pLimit(1);
  queues.set(camera, inTurn);
  const picture = await inTurn(() =>
    camera.takePictureAsync({ imageType: 'jpg', quality: 0.85, shutterSound: false }),
  );
  const { uri, base64 = '' } = await cropped(picture, framing).finally(() => scratch.discard(picture.uri));
  return { uri, base64 };
}

/**
 * Takes a cropped JPEG and lends it to `work`; no file outlives the call. Null when no picture could be taken,
 * as while the camera starts or with the disk full.
 */
export async function withStill<T>(
  camera: Camera,
  framing: Framing,
  scratch: ScratchPictures,
  work: (still: Still) => Promise<T>,
): Promise<T | null> {
  const still = await takeStill(camera, framing, scratch).catch(() => null);
  return still && work(still).finally(() => scratch.discard(still.uri));
}
