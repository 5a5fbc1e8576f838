const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const appDirectory = path.resolve(__dirname, '../..');
const config = getDefaultConfig(__dirname);
config.watchFolders = [...config.watchFolders, appDirectory];

module.exports = withNativeWind(config, {
  input: path.join(appDirectory, 'global.css'),
  inlineRem: 16,
  disableTypeScriptGeneration: true,
});
