import type { Worker } from 'tesseract.js';
import type { NameReader } from '../../src/services/scanning/types';

/** A hand-held card is seldom level, and Tesseract reads level text only. */
const TURNS_IN_DEGREES = [0, 6, -6, 12, -12];
const SURE_CONFIDENCE = 88;
const LEAST_CONFIDENCE = 75;

async function startWorker(): Promise<Worker> {
  const { createWorker, OEM, PSM } = await import('tesseract.js');
  // A missing language file leaves `createWorker` pending, and tells only `errorHandler`.
  const worker = await new Promise<Worker>((resolve, reject) => {
    createWorker('eng', OEM.LSTM_ONLY, {
      // Left alone, each of these points at a CDN.
      workerPath: '/ocr/worker.min.js',
      corePath: '/ocr/tesseract-core-simd-lstm.wasm.js',
      langPath: '/ocr',
      workerBlobURL: false,
      cacheMethod: 'none',
      errorHandler: reject,
    }).then(resolve, reject);
  });
  await worker.setParameters({ tessedit_pageseg_mode: PSM.SINGLE_LINE, debug_file: '/dev/null' });
  return worker;
}

let starting: Promise<Worker> | undefined;

export const browserNameReader: NameReader = {
  async read(uri) {
    const worker = await (starting ??= startWorker());
    let best = { text: '', confidence: LEAST_CONFIDENCE };
    for (const degrees of TURNS_IN_DEGREES) {
      const { data } = await worker.recognize(uri, { rotateRadians: (degrees * Math.PI) / 180 });
      if (data.text.trim() && data.confidence > best.confidence) best = data;
      if (best.confidence >= SURE_CONFIDENCE) break;
    }
    return best.text.trim() || null;
  },
};
