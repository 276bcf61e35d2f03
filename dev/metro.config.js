const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const tsx = require('tsx/cjs/api');

const { addPreviewRoutes } = tsx.require('./server/previewRoutes.ts', module.filename);

const config = getDefaultConfig(__dirname);
config.watchFolders = [path.resolve(__dirname, '..')];
config.resolver.assetExts.push('wasm');
// A production export serves nothing, so it must not start building the sample rentals.
if (process.env.NODE_ENV !== 'production') {
  config.server.enhanceMiddleware = addPreviewRoutes;
}

module.exports = config;
