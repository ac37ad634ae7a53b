const { getDefaultConfig } = require('expo/metro-config');
const fs = require('node:fs');
const path = require('node:path');

const appConfig = require('../metro.config');

// maplibre-gl loads its worker by URL, so the file is served from public/ instead of being bundled.
fs.cpSync(
  require.resolve('maplibre-gl/dist/maplibre-gl-worker.mjs'),
  path.join(__dirname, 'public/maplibre-gl-worker.mjs'),
);

const config = getDefaultConfig(__dirname);
config.watchFolders = [path.resolve(__dirname, '..')];
config.resolver.assetExts = appConfig.resolver.assetExts;
config.transformer.getTransformOptions = appConfig.transformer.getTransformOptions;

module.exports = config;
