import { AndroidConfig, type ConfigPlugin, withAndroidManifest } from 'expo/config-plugins.js';

/** A new text size, and a hardware keyboard that is connected or disconnected. */
const HANDLED_CHANGES = ['fontScale', 'navigation'];

/**
 * Android recreates an activity for each configuration change that it does not declare, which
 * discards unsaved input and returns to the profile picker.
 */
const withRetainedActivity: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const attributes = AndroidConfig.Manifest.getMainActivityOrThrow(modConfig.modResults).$;
    const declaredChanges = attributes['android:configChanges']?.split('|') ?? [];
    const changes = new Set([...declaredChanges, ...HANDLED_CHANGES]);
    attributes['android:configChanges'] = [...changes].join('|');
    return modConfig;
  });

export default withRetainedActivity;
