import { resolve } from 'node:path';

import { getDefaultConfig } from 'expo/metro-config.js';

import appConfig from '../metro.config.js';

// This directory is a second project root, whose entry imports the app from the first.
const config = getDefaultConfig(import.meta.dirname);
config.watchFolders = [resolve(import.meta.dirname, '..')];
config.transformer.getTransformOptions = appConfig.transformer.getTransformOptions;

export default config;
