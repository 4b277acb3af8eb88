const shared = {
  roots: ['<rootDir>/src', '<rootDir>/scripts', '<rootDir>/test', '<rootDir>/dev'],
  modulePathIgnorePatterns: ['<rootDir>/dev/(dist|public)/'],
  setupFiles: ['<rootDir>/test/jest/crypto.js', '<rootDir>/test/jest/idleCallbacks.js'],
};

/** Published only as ES modules, which Jest has to transform. */
const MESSAGE_LIBRARIES = 'intl-messageformat|@formatjs';

/** Rules, stores and scripts need no React Native, and run much faster without it. */
const node = {
  ...shared,
  displayName: 'node',
  testMatch: ['**/*.test.ts'],
  // Looking up a global is slow in Jest's sandbox, and the engine does it in every loop.
  sandboxInjectedGlobals: [
    'Array',
    'Boolean',
    'Infinity',
    'Map',
    'Math',
    'Number',
    'Object',
    'Set',
    'String',
  ],
  setupFiles: [...shared.setupFiles, '<rootDir>/test/jest/node.js'],
  transformIgnorePatterns: [`/node_modules/(?!${MESSAGE_LIBRARIES})`],
  transform: {
    '\\.[jt]sx?$': [
      'babel-jest',
      { presets: ['@babel/preset-typescript'], plugins: ['@babel/plugin-transform-modules-commonjs'] },
    ],
  },
};

const phone = (platform) => ({
  ...shared,
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['**/*.test.tsx'],
  sandboxInjectedGlobals: ['Array', 'Math', 'Object'],
  transformIgnorePatterns: require('jest-expo/jest-preset').transformIgnorePatterns.map((pattern) =>
    pattern.replace('(?!(', `(?!(${MESSAGE_LIBRARIES}|yoga-layout|`),
  ),
  resolver: 'react-native-worklets/jest/resolver',
  setupFiles: [
    'react-native-gesture-handler/jestSetup',
    ...shared.setupFiles,
    '<rootDir>/test/jest/phone.js',
  ],
  transform: { '\\.[jt]sx?$': ['<rootDir>/test/jest/phoneTransformer.js', { platform }] },
});

module.exports = {
  testTimeout: 120_000,
  testSequencer: '<rootDir>/test/jest/sequencer.js',
  projects: [node, phone('ios'), phone('android')],
};
