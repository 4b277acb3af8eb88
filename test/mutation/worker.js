// Lets Mocha run Jest's tests from one bundle. Jest takes a second to load a file anew for each mutant.
const { compileFunction } = require('node:vm');
const { parentPort, workerData } = require('node:worker_threads');
const { expect } = require('expect');
const { bind } = require('jest-each');
const { ModuleMocker } = require('jest-mock');
const Mocha = require('mocha');
const yaml = require('yaml');

const runBundle = compileFunction(workerData, ['module', 'require']);
/** What Stryker's switches read and write. */
const switches = { mutantCoverage: { static: {}, perTest: {} } };

// Parsing the scenarios takes longer than playing those that reach a mutant.
const parsed = new Map();
function parse(text) {
  if (!parsed.has(text)) parsed.set(text, yaml.parse(text));
  return structuredClone(parsed.get(text));
}

const packages = new Map([['yaml', { ...yaml, parse }]]);
const mocker = Object.assign(new ModuleMocker(globalThis), {
  mock: (name, make) => packages.set(name, make()),
  requireActual: require,
});
Object.assign(globalThis, { __stryker__: switches, expect, jest: mocker });

function takeReached() {
  const reached = Object.keys(switches.mutantCoverage.static);
  switches.mutantCoverage.static = {};
  return reached;
}

/** Every module is run again, so a mutant in code that runs on import takes effect. */
function load(file) {
  const mocha = new Mocha({ timeout: 0, bail: true, reporter: class {} });
  mocha.suite.emit('pre-require', globalThis, file, mocha);
  const { it, describe, before, after } = globalThis;
  it.each = bind(it, false);
  describe.each = bind(describe, false);
  Object.assign(globalThis, { test: it, beforeAll: before, afterAll: after });

  const bundle = {};
  runBundle(bundle, (name) => packages.get(name) ?? require(name));
  bundle.exports[file]();
  return mocha;
}

function keepOnly(root, places) {
  let place = 0;
  (function prune(suite) {
    suite.tests = suite.tests.filter(() => places.includes(place++));
    suite.suites.forEach(prune);
  })(root);
}

function run({ file, tests, mutantId }, done) {
  switches.activeMutant = mutantId;
  takeReached();
  const mocha = load(file);
  if (tests) keepOnly(mocha.suite, tests);

  const result = { onLoad: takeReached(), tests: [] };
  let start;
  mocha
    .run(() => {
      mocha.dispose();
      done(result);
    })
    .on('test', (test) => {
      start = process.cpuUsage();
      expect.setState({ currentTestName: test.fullTitle() });
    })
    .on('pass', () => result.tests.push({ ms: process.cpuUsage(start).user / 1000, reached: takeReached() }))
    .on('fail', (test) => (result.failure ??= test.fullTitle()));
}

parentPort.on('message', async (job) => {
  const result = await new Promise((done) => run(job, done)).catch((error) => ({
    failure: `on loading, ${String(error).split('\n')[0]}`,
    onLoad: [],
    tests: [],
  }));
  mocker.restoreAllMocks();
  parentPort.postMessage(result);
});
