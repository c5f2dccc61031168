const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

// The preview is a second Expo project. The app and its packages are in the parent directory.
module.exports = {
  ...getDefaultConfig(__dirname),
  watchFolders: [path.resolve(__dirname, '..')],
};
