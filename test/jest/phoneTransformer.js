// Jest keeps a cache for each project, so it would compile all of React Native twice. Only a file that reads EXPO_OS differs.
const { existsSync, mkdirSync, readFileSync, renameSync, writeFileSync } = require('node:fs');
const path = require('node:path');
const { createTransformer } = require('babel-jest');

const babelFor = (platform) =>
  createTransformer({
    presets: ['babel-preset-expo'],
    caller: { name: 'metro', bundler: 'jest', platform },
    overrides: [{ test: /node_modules/, sourceMaps: false }],
  });

const babelForBoth = babelFor('ios');

function compileOnce(source, file, options) {
  const folder = path.join(options.config.cacheDirectory, 'both-phones');
  const cached = path.join(folder, babelForBoth.getCacheKey(source, file, { ...options, configString: '' }));
  if (!existsSync(cached)) {
    const draft = `${cached}.${process.pid}`;
    mkdirSync(folder, { recursive: true });
    writeFileSync(draft, JSON.stringify(babelForBoth.process(source, file, options)));
    renameSync(draft, cached);
  }
  return JSON.parse(readFileSync(cached, 'utf8'));
}

exports.createTransformer = ({ platform }) => {
  const babel = babelFor(platform);
  return {
    canInstrument: true,
    getCacheKey: babel.getCacheKey,
    process: (source, ...rest) => (source.includes('EXPO_OS') ? babel.process : compileOnce)(source, ...rest),
  };
};
