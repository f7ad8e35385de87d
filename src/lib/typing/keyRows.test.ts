import { expect, test } from 'vitest';

import { getKeyRows } from './keyRows';

const LETTER_ORDERS = { qwerty: 'qwertyuiopasdfghjklzxcvbnm', abc: 'abcdefghijklmnopqrstuvwxyz' };

test.each([
  ['qwerty', false],
  ['qwerty', true],
  ['abc', false],
  ['abc', true],
] as const)(
  '%s with isCompact %s has every key once, in rows of one width',
  (layout, isCompact) => {
    const rows = getKeyRows(layout, isCompact);
    const keys = rows.flat().flatMap((slot) => slot.key ?? []);
    const isLetter = (key) => /^[a-z]$/.test(key);
    expect(keys.filter(isLetter).join('')).toBe(LETTER_ORDERS[layout]);
    expect(keys.filter((key) => !isLetter(key)).sort()).toEqual(["'", '-', 'Backspace', 'Enter']);
    const rowWidths = rows.map((row) => row.reduce((sum, slot) => sum + slot.columnCount, 0));
    expect(new Set(rowWidths).size).toBe(1);
  },
);
