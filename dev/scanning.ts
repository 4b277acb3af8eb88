import { Platform } from 'react-native';
import Toast from 'react-native-toast-message';
import type * as Phone from '../src/services/scanning/phone';
import type { ScanningServices } from '../src/services/scanning/types';
import { BrowserCodeDecoder } from './browser/codeDecoder';
import { browserNameReader } from './browser/nameReader';
import { browserPrinter } from './browser/printer';

export function devScanning(): ScanningServices {
  if (Platform.OS !== 'web') {
    // eslint-disable-next-line @typescript-eslint/no-require-imports -- it holds a megabyte that a browser would parse at each start
    const { phoneScanning }: typeof Phone = require('../src/services/scanning/phone');
    return phoneScanning();
  }
  return {
    nameReader: browserNameReader,
    printer: browserPrinter,
    // A browser keeps its pictures in memory, so a force-quit leaves none behind.
    scratchPictures: { discard: (uri) => URL.revokeObjectURL(uri), discardAll: () => undefined },
    CodeDecoder: BrowserCodeDecoder,
    // A page can't open the browser's settings.
    openSystemSettings: async () =>
      Toast.show({ type: 'info', text1: 'Allow the camera in the address bar, then reload' }),
  };
}
