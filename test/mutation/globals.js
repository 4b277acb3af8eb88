// Lets Mocha run the engine's Jest tests. It keeps modules loaded between mutants, which Jest does not.
const { expect } = require('expect');
const { bind } = require('jest-each');

const test = (...args) => globalThis.it(...args.slice(0, 2));
test.each = bind(test, false);
Object.assign(globalThis, { expect, test });
