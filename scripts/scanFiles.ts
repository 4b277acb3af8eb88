// Puts the code decoder and the browser's name reader where the app finds them offline. Runs after each install.
import { cpSync, readFileSync, writeFileSync } from 'node:fs';
import { basename, join } from 'node:path';

const root = join(__dirname, '..');
const decoder = require.resolve('zxing-wasm/reader/zxing_reader.wasm');

const browserFiles = {
  zxing: [decoder],
  ocr: [
    require.resolve('tesseract.js/dist/worker.min.js'),
    require.resolve('tesseract.js-core/tesseract-core-simd-lstm.wasm.js'),
    require.resolve('@tesseract.js-data/eng/4.0.0_best_int/eng.traineddata.gz'),
  ],
};

for (const [folder, files] of Object.entries(browserFiles)) {
  for (const file of files) cpSync(file, join(root, 'dev/public', folder, basename(file)));
}

// A WebView opened from file:// can't fetch, so the phones' copy is part of the page.
writeFileSync(join(root, 'src/services/scanning/zxingWasm.json'), `"${readFileSync(decoder, 'base64')}"\n`);
