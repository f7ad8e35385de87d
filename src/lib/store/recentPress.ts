import { createStore } from 'zustand/vanilla';

import type { Point } from '../page/types';

/** The window coordinates of the latest press, until the double-tap interval has passed. */
export const recentPressStore = createStore<{ point: Point | null }>(() => ({ point: null }));

export function setRecentPress(point: Point | null): void {
  recentPressStore.setState({ point });
}
