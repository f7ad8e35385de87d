import type { KeyboardLayout } from '../store/profiles';

export const BACKSPACE_KEY = 'Backspace';
export const SUBMIT_KEY = 'Enter';

export interface KeySlot {
  /** A `KeyboardEvent.key` value, or null for a spacer. */
  key: string | null;
  columnCount: number;
}

function createSlot(key: string | null, columnCount = 1): KeySlot {
  return { key, columnCount };
}

function createSlots(characters: string, columnCount = 1): KeySlot[] {
  return [...characters].map((character) => createSlot(character, columnCount));
}

function getQwertyRows(isCompact: boolean): KeySlot[][] {
  const [top, middle, bottom] = ['qwertyuiop', 'asdfghjkl', 'zxcvbnm'].map((row) =>
    createSlots(row),
  );
  if (isCompact) {
    return [
      [...top, createSlot(BACKSPACE_KEY, 1.5)],
      [createSlot(null, 0.5), ...middle, ...createSlots("'-")],
      [createSlot(null), ...bottom, createSlot(SUBMIT_KEY, 3.5)],
    ];
  }
  const indent = createSlot(null, 0.5);
  return [
    top,
    [indent, ...middle, indent],
    [indent, ...bottom, createSlot(BACKSPACE_KEY, 2), indent],
    [...createSlots("'-", 1.75), createSlot(SUBMIT_KEY, 6.5)],
  ];
}

function getAlphabeticalRows(isCompact: boolean): KeySlot[][] {
  if (isCompact) {
    return [
      [...createSlots('abcdefghij'), createSlot(BACKSPACE_KEY)],
      [...createSlots('klmnopqrst'), createSlot("'")],
      [...createSlots('uvwxyz-'), createSlot(SUBMIT_KEY, 4)],
    ];
  }
  return [
    ...['abcdefg', 'hijklmn', 'opqrstu'].map((row) => createSlots(row)),
    [...createSlots('vwxyz'), createSlot(BACKSPACE_KEY, 2)],
    [...createSlots("'-", 1.25), createSlot(SUBMIT_KEY, 4.5)],
  ];
}

/** A compact keyboard has three rows, for a phone in landscape. */
export function getKeyRows(layout: KeyboardLayout, isCompact: boolean): KeySlot[][] {
  return layout === 'qwerty' ? getQwertyRows(isCompact) : getAlphabeticalRows(isCompact);
}
