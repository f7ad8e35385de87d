import type { ConfigContext, ExpoConfig } from 'expo/config';

const LOCAL_PLUGINS = [
  './plugins/withOptionalCamera.ts',
  './plugins/withPageBackupExclusion.ts',
  './plugins/withRetainedActivity.ts',
];

/** EAS names its profile at the start; Xcode and Gradle run `export:embed` to bundle a release. */
function isPhoneReleaseBuild(): boolean {
  const profile = process.env.EAS_BUILD_PROFILE;
  if (profile) return profile !== 'development';
  return process.argv.includes('export:embed') && process.env.NODE_ENV === 'production';
}

/** Extends app.json. */
export default function createConfig({ config }: ConfigContext): Partial<ExpoConfig> {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL;
  if (isPhoneReleaseBuild() && !(apiUrl?.startsWith('https://') && URL.canParse(apiUrl))) {
    throw new Error(
      `a release build needs an HTTPS URL in EXPO_PUBLIC_API_URL, received ${apiUrl}`,
    );
  }
  return { ...config, plugins: [...(config.plugins ?? []), ...LOCAL_PLUGINS] };
}
