import { router } from 'expo-router';

/** `pageId` is the page that the word is on; it is omitted for a typed word. */
export function openSoundOut(params: { word: string; pageId?: string }): void {
  router.navigate({ pathname: '/sound-out', params });
}
