// Exports the iOS and Android bundles, and fails if Hermes can't compile them or they hold
// anything that a phone should not carry.
import path from 'node:path';
import { fonts } from '../src/theme/type';
import { hermesErrors } from './hermes';
import { exportForPhone, type PhoneExport } from './phoneExport';

const NOT_FOR_RELEASE = /^\/(dev|test|scripts)\/|^\/src\/.*__tests__/;
const BROWSER_ONLY = /tesseract|traineddata|wa-sqlite|\.wasm$/;
const FONTS_IN_USE = [...Object.values(fonts), 'Emblems', 'MaterialCommunityIcons'].sort().join(', ');

function problemsOf({ inputs, outputs, bundle }: PhoneExport): string[] {
  const bundledFonts = inputs
    .filter((file) => /\.(ttf|otf)$/.test(file))
    .map((file) => path.parse(file).name);
  const fontList = [...new Set(bundledFonts)].sort().join(', ');
  return [
    ...hermesErrors(bundle),
    // Without the entry, the paths are not what the other checks expect, and those would pass blindly.
    ...(inputs.includes('/index.ts') ? [] : ['The release entry is missing']),
    ...inputs.filter((file) => NOT_FOR_RELEASE.test(file)).map((file) => `Not for release: ${file}`),
    ...[...inputs, ...outputs]
      .filter((file) => BROWSER_ONLY.test(file))
      .map((file) => `Only for a browser: ${file}`),
    ...(fontList === FONTS_IN_USE ? [] : [`The fonts are ${fontList}, but should be ${FONTS_IN_USE}`]),
  ];
}

for (const platform of ['ios', 'android'] as const) {
  const exported = exportForPhone(platform);
  const problems = problemsOf(exported);
  console.log(`${platform}: ${exported.inputs.length} files, ${problems.length} problems`);
  for (const problem of problems) console.error(`  ${problem}`);
  if (problems.length > 0) process.exitCode = 1;
}
