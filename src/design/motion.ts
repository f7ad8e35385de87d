export const PRESSED_SCALE = 0.96;

/** Milliseconds. */
export const durations = { pressIn: 80, pressOut: 150, fade: 250, doubleTap: 350 } as const;
