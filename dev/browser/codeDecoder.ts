import { BarcodeDetector, prepareZXingModule } from 'barcode-detector/ponyfill';
import { useEffect } from 'react';
import type { CodeDecoderProps } from '../../src/services/scanning/types';

// Left alone, `locateFile` points at a CDN.
const overrides = { locateFile: (): string => '/zxing/zxing_reader.wasm' };

/** Gives expo-camera's live scanner an offline decoder. That one reads Micro QR too, so no stills are taken. */
export function BrowserCodeDecoder({ onFailure }: CodeDecoderProps): null {
  useEffect(() => {
    Object.assign(globalThis, { BarcodeDetector });
    prepareZXingModule({ overrides, fireImmediately: true }).catch(onFailure);
  }, [onFailure]);
  return null;
}
