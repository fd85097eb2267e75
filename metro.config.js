const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const { escapeRegExp } = require('es-toolkit');

process.env.APTO_API_URL ??= 'http://localhost:8000';

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // Babel inlines the address, so cached transforms are valid for one address only.
  cacheVersion: process.env.APTO_API_URL,
  resolver: {
    blockList: ['build', 'server'].map(name => new RegExp(`^${escapeRegExp(path.join(__dirname, name, path.sep))}`)),
  },
});
