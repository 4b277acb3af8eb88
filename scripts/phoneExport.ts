import { readFileSync } from 'node:fs';
import path from 'node:path';
import { filesUnder, ROOT, runExpo } from './project';

export interface PhoneExport {
  /** Every source file and asset that went in, from the project's root: "/src/theme/index.ts". */
  inputs: string[];
  /** Every file that came out, from the export's own folder. */
  outputs: string[];
  /** The full path of the app's JavaScript. */
  bundle: string;
}

interface Metadata {
  fileMetadata: Record<'ios' | 'android', { bundle: string }>;
}

const readJson = <T>(file: string): T => JSON.parse(readFileSync(file, 'utf8'));
const from = (folder: string, file: string): string => file.replace(folder, '').replaceAll(path.sep, '/');

/** Exports the release entry to dist/. */
export function exportForPhone(platform: 'ios' | 'android'): PhoneExport {
  const folder = path.join(ROOT, 'dist', platform);
  // The source map of bytecode leaves out the JSON files.
  runExpo([
    'export',
    '--platform',
    platform,
    '--output-dir',
    folder,
    '--source-maps',
    '--dump-assetmap',
    '--no-bytecode',
  ]);
  const files = filesUnder(folder);
  const sources = files
    .filter((file) => file.endsWith('.map'))
    .flatMap((map) => readJson<{ sources: string[] }>(map).sources);
  const assets = Object.values(
    readJson<Record<string, { files: string[] }>>(path.join(folder, 'assetmap.json')),
  );
  const { fileMetadata } = readJson<Metadata>(path.join(folder, 'metadata.json'));
  return {
    inputs: [...sources, ...assets.flatMap((asset) => asset.files)].map((file) => from(ROOT, file)),
    outputs: files.map((file) => from(folder, file)),
    bundle: path.join(folder, fileMetadata[platform].bundle),
  };
}
