// Runs the Jest tests, then the browser tests, and ends with their joint totals.
import { spawnSync } from 'node:child_process';
import { existsSync, mkdirSync, readFileSync, rmSync } from 'node:fs';
import path from 'node:path';
import { ROOT } from './project';

interface Totals {
  passed: number;
  failed: number;
}

interface JestReport {
  numPassedTests: number;
  numFailedTests: number;
  numRuntimeErrorTestSuites: number;
}

interface PlaywrightReport {
  stats: { expected: number; unexpected: number; flaky: number };
}

const REPORT = path.join(ROOT, 'reports', 'last-run.json');

function run<Report>(program: string, args: string[], totalsOf: (report: Report) => Totals): Totals {
  mkdirSync(path.dirname(REPORT), { recursive: true });
  rmSync(REPORT, { force: true });
  const { status } = spawnSync(process.execPath, [require.resolve(program), ...args], {
    cwd: ROOT,
    env: { ...process.env, PLAYWRIGHT_JSON_OUTPUT_FILE: REPORT },
    stdio: 'inherit',
  });
  const totals = existsSync(REPORT)
    ? totalsOf(JSON.parse(readFileSync(REPORT, 'utf8')))
    : { passed: 0, failed: 1 };
  // A runner can fail without any test failing, as when the app doesn't build.
  return status === 0 ? totals : { ...totals, failed: Math.max(1, totals.failed) };
}

const unit = run<JestReport>(
  'jest/bin/jest',
  ['--maxWorkers=100%', '--json', `--outputFile=${REPORT}`],
  (report) => ({
    passed: report.numPassedTests,
    failed: report.numFailedTests + report.numRuntimeErrorTestSuites,
  }),
);
const browser = run<PlaywrightReport>(
  '@playwright/test/cli',
  ['test', '--reporter=list,json'],
  ({ stats }) => ({
    passed: stats.expected,
    failed: stats.unexpected + stats.flaky,
  }),
);

const failed = unit.failed + browser.failed;
console.log(`\n${unit.passed + browser.passed} passed, ${failed} failed`);
process.exitCode = failed === 0 ? 0 : 1;
