import { spawnSync } from 'node:child_process';
import { readdirSync, statSync } from 'node:fs';
import path from 'node:path';

export const ROOT = path.resolve(__dirname, '..');

export function filesUnder(place: string, skippedNames: ReadonlySet<string> = new Set()): string[] {
  if (!statSync(place).isDirectory()) return [place];
  return readdirSync(place)
    .filter((name) => !skippedNames.has(name))
    .sort()
    .flatMap((name) => filesUnder(path.join(place, name), skippedNames));
}

interface ExpoOptions {
  cwd?: string;
  env?: Record<string, string>;
}

/** Runs Expo's command line without the network, and returns what it printed. */
export function runExpo(args: string[], { cwd = ROOT, env }: ExpoOptions = {}): string {
  const { status, stdout, stderr } = spawnSync(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    cwd,
    env: { ...process.env, NODE_ENV: 'production', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...env },
    encoding: 'utf8',
    maxBuffer: Infinity,
  });
  if (status !== 0) throw new Error(`expo ${args.join(' ')} failed:\n${stdout}\n${stderr}`);
  return stdout;
}
