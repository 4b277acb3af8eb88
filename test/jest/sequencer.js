const { default: Sequencer } = require('@jest/test-sequencer');

/** One worker compiles the phone app while the others run the Node tests, so that no two compile the same file. */
module.exports = class extends Sequencer {
  sort(tests) {
    const longestFirst = super.sort(tests);
    const compiling = longestFirst.find(({ path }) => path.endsWith('layout.test.tsx'));
    const turn = (test) => (test === compiling ? 0 : test.path.endsWith('.ts') ? 1 : 2);
    return longestFirst.sort((one, other) => turn(one) - turn(other));
  }
};
