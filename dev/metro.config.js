import { resolve } from 'node:path';

import { getDefaultConfig } from 'expo/metro-config.js';

// This directory is a second project root, whose entry imports the app from the first.
export default {
  ...getDefaultConfig(import.meta.dirname),
  watchFolders: [resolve(import.meta.dirname, '..')],
};
