import { requireNativeModule } from 'expo';
import { Directory, File, Paths } from 'expo-file-system';
import type { recognizeText } from 'expo-mlkit-ocr';
import { printAsync } from 'expo-print';
import { Linking } from 'react-native';
import type { Size } from '../../data/types';
import { MicroQrDecoder } from './MicroQrDecoder';
import type { NameReader, Printer, ScanningServices, ScratchPictures } from './types';

const POINTS_PER_MM = 72 / 25.4;
/** Where expo-camera and expo-image-manipulator write, on both platforms. */
const SCRATCH_FOLDERS = ['Camera', 'ImageManipulator'];

/** In a turned picture, lines run from top to bottom. */
function letterSize({ width, height }: Size): number {
  return Math.min(width, height);
}

const nameReader: NameReader = {
  async read(uri) {
    // Importing the package would throw at launch in Expo Go, which lacks its native part.
    const recognizer = requireNativeModule<{ recognizeText: typeof recognizeText }>('ExpoMlkitOcr');
    const { blocks } = await recognizer.recognizeText(uri);
    const lines = blocks.flatMap((block) => block.lines);
    return lines.sort((a, b) => letterSize(b.boundingBox) - letterSize(a.boundingBox))[0]?.text ?? null;
  },
};

const printer: Printer = {
  async print(html, { widthMm, heightMm }) {
    const width = Math.round(widthMm * POINTS_PER_MM);
    const height = Math.round(heightMm * POINTS_PER_MM);
    await printAsync({ html, width, height }).catch((error: { code?: string }) => {
      // iOS reports a canceled dialog as an error.
      if (error.code !== 'ERR_PRINT_INCOMPLETE') throw error;
    });
  },
};

function remove(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

const scratchPictures: ScratchPictures = {
  discard: (uri) => remove(new File(uri)),
  discardAll: () => SCRATCH_FOLDERS.forEach((name) => remove(new Directory(Paths.cache, name))),
};

export function phoneScanning(): ScanningServices {
  return {
    nameReader,
    printer,
    scratchPictures,
    CodeDecoder: MicroQrDecoder,
    openSystemSettings: () => Linking.openSettings(),
  };
}
