const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const { getTransformOptions } = require('../metro.config').transformer;

const config = getDefaultConfig(__dirname);

config.watchFolders = [path.dirname(__dirname)];
config.transformer.getTransformOptions = getTransformOptions;

module.exports = config;
