const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// A DOM component is cached with its absolute path, so two checkouts can't share a cache.
config.cacheVersion = __dirname;

module.exports = config;
