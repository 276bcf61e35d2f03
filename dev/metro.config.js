const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const tsx = require('tsx/cjs/api');

const phoneConfig = require('../metro.config');

const { addPreviewRoutes } = tsx.require('./server/previewRoutes.ts', module.filename);

const config = getDefaultConfig(__dirname);
config.watchFolders = [path.resolve(__dirname, '..')];
config.resolver.assetExts.push('wasm');
if (process.env.NODE_ENV === 'production') {
  // The benchmark's export has no server, and loads its modules as the phone's bundle does.
  config.transformer.getTransformOptions = phoneConfig.transformer.getTransformOptions;
} else {
  config.server.enhanceMiddleware = addPreviewRoutes;
}

module.exports = config;
