const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const appConfig = require('../metro.config');

const repositoryRoot = path.resolve(__dirname, '..');
const config = getDefaultConfig(__dirname);

config.transformer.getTransformOptions = appConfig.transformer.getTransformOptions;
config.watchFolders = [repositoryRoot];
// Metro's cache is shared by all checkouts on a machine, and its key omits ../babel.config.js.
config.cacheVersion = repositoryRoot;

// start.js sets this. An export for the end-to-end tests has no device behind it.
if (process.env.PREVIEW_DIRECTORIES) {
  require('./registerBabel');
  const { createPreviewMiddleware } = require('./server/createPreviewMiddleware');
  const handleRequest = createPreviewMiddleware(JSON.parse(process.env.PREVIEW_DIRECTORIES));
  config.server.enhanceMiddleware = (metroMiddleware) => (request, response, next) =>
    handleRequest(request, response, () => metroMiddleware(request, response, next));
}

module.exports = config;
