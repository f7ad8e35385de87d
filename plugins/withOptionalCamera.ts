import { type ConfigPlugin, withAndroidManifest } from 'expo/config-plugins.js';

const CAMERA_FEATURES = ['android.hardware.camera', 'android.hardware.camera.autofocus'];

/** The camera permission implies these features, and Google Play hides the app without them. */
const withOptionalCamera: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const features = (modConfig.modResults.manifest['uses-feature'] ??= []);
    for (const name of CAMERA_FEATURES) {
      if (features.some((feature) => feature.$['android:name'] === name)) continue;
      features.push({ $: { 'android:name': name, 'android:required': 'false' } });
    }
    return modConfig;
  });

export default withOptionalCamera;
