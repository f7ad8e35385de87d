import Constants from 'expo-constants';
import { Platform } from 'react-native';

const DEVELOPMENT_BACKEND_PORT = 8787;

/** Returns the backend's base URL; empty means the web page's own origin. */
export function getBackendUrl(): string {
  const configuredUrl = process.env.EXPO_PUBLIC_API_URL;
  if (__DEV__) {
    const metroHost = Platform.OS === 'web' ? window.location.host : Constants.expoConfig?.hostUri;
    const { hostname } = new URL(`http://${metroHost}`);
    return configuredUrl ?? `http://${hostname}:${DEVELOPMENT_BACKEND_PORT}`;
  }
  if (Platform.OS === 'web') return '';
  if (!configuredUrl?.startsWith('https://')) {
    throw new Error(`EXPO_PUBLIC_API_URL must be an HTTPS URL, received ${configuredUrl}`);
  }
  return configuredUrl;
}
