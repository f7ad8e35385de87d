import { useLocalSearchParams } from 'expo-router';

/** Returns a route parameter: its first value if the address repeats it, empty if it is absent. */
export function useTextParam(name: string): string {
  return [useLocalSearchParams()[name]].flat()[0] ?? '';
}
