const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// In a browser, expo-sqlite is WebAssembly.
config.resolver.assetExts.push('wasm');
config.watchFolders = [path.resolve(__dirname, '..')];
// For Expo Go, a DOM component is cached with its absolute path, so two checkouts can't share a cache.
if (process.env.NODE_ENV !== 'production') config.cacheVersion = __dirname;

module.exports = config;
