import { createHash } from 'node:crypto';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { filesUnder, ROOT, runExpo } from '../project';

export const WEB_BUILD = path.join(ROOT, 'dev', 'dist');

const STAMP = path.join(WEB_BUILD, '.sources');
const SOURCES = ['App.tsx', 'app.json', 'package-lock.json', 'src', 'dev'];
const NOT_SOURCES = new Set(['__tests__', 'dist', '.expo', 'node_modules']);

function fingerprint(): string {
  const hash = createHash('sha1');
  for (const file of SOURCES.flatMap((source) => filesUnder(path.join(ROOT, source), NOT_SOURCES))) {
    hash.update(file).update(readFileSync(file));
  }
  return hash.digest('hex');
}

/** Makes a production export of the dev entry, unless the last one is of the same sources. */
export function buildWeb(): void {
  const sources = fingerprint();
  if (existsSync(STAMP) && readFileSync(STAMP, 'utf8') === sources) return;
  console.error('Exporting the app for the browser…');
  runExpo(['export', '--platform', 'web'], { cwd: path.join(ROOT, 'dev') });
  writeFileSync(STAMP, sources);
}
