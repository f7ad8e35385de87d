import { createStore } from 'zustand/vanilla';

/** Window coordinates of the latest touch or click, and its `performance.now()` time. */
export const lastTouchStore = createStore(() => ({ x: 0, y: 0, time: -Infinity }));
