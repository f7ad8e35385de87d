import { setAudioModeAsync } from 'expo-audio';

let configuration: Promise<void> | undefined;

/** Keeps speech and clips audible when the iOS silent switch is on. Never rejects. */
export function configureAudioSession(): Promise<void> {
  configuration ??= setAudioModeAsync({
    playsInSilentMode: true,
    interruptionMode: 'mixWithOthers',
  }).catch(() => {
    // Audio still plays in the default session, and the next call tries again.
    configuration = undefined;
  });
  return configuration;
}
