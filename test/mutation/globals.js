// Lets Mocha run the engine's Jest tests. It keeps modules loaded between mutants, which Jest does not.
const { createContext, Script } = require('node:vm');
const { expect } = require('expect');
const { bind } = require('jest-each');
const Mocha = require('mocha');

const USUAL_TIMEOUT_MS = 5000;
const context = createContext();
const callBody = new Script('body()');

// Cuts an endless loop short here, as Stryker would wait a minute and then load everything again.
// A test that can take seconds gives its own timeout, or a busy machine would pass for a kill.
const test = (name, body, timeout = USUAL_TIMEOUT_MS) =>
  globalThis.it(name, () => callBody.runInContext(Object.assign(context, { body }), { timeout }));
test.each = bind(test, false);
Object.assign(globalThis, { expect, test });

// Stryker names a mutant's tests in one pattern with a capture group for each, which is slower than the tests.
const { grep } = Mocha.prototype;
Mocha.prototype.grep = function (pattern) {
  return grep.call(this, pattern && new RegExp(pattern.source.replace(/(^|\|)\(\^/g, '$1(?:^')));
};
