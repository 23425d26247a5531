const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const appConfig = require('../../metro.config');

const repositoryRoot = path.resolve(__dirname, '../..');
const config = getDefaultConfig(__dirname);

config.transformer.getTransformOptions = appConfig.transformer.getTransformOptions;
config.watchFolders = [repositoryRoot];
// Metro's cache is shared by all checkouts on a machine, and its key omits the root babel.config.js.
config.cacheVersion = repositoryRoot;

module.exports = config;
