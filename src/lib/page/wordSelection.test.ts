import { expect, test } from 'vitest';

import { createTestLayout } from '../../../test/support/createTestLayout';
import { getCenter } from './boxes';
import { applyRecognizedWord, applyTap, createPlacingSelection } from './wordSelection';

const layout = createTestLayout({ x: 100, y: 200, wordCounts: [3] });
const wordTap = { x: 140, y: 210, scale: 1 };
const blankTap = { x: 900, y: 900, scale: 1 };

test('a tap away from any word closes the window, and does not open it', () => {
  expect(applyTap(applyTap(null, wordTap, layout), blankTap, layout)).toBeNull();
  expect(applyTap(null, blankTap, layout)).toBeNull();
});

test('a tap frames its own point where detection found nothing', () => {
  const selection = applyTap(null, blankTap, createTestLayout());
  expect(selection.status).toBe('recognizing');
  expect(getCenter(selection.frame)).toEqual({ x: 900, y: 900 });
});

test("a tap places the toolbar's frame on a word that detection missed", () => {
  const placingSelection = createPlacingSelection({ x: 0, y: 0, width: 50, height: 20 });
  const selection = applyTap(placingSelection, blankTap, layout);
  expect(getCenter(selection.frame)).toEqual({ x: expect.closeTo(900, -1), y: 900 });
  expect(applyTap(selection, blankTap, layout)).toBe(selection);
});

test('a tap during detection is kept, to snap later', () => {
  expect(applyTap(null, wordTap, { ...createTestLayout(), isPending: true }).pendingTap).toBe(
    wordTap,
  );
});

test('after a failure the keyboard stays open until a word is recognized', () => {
  const failedSelection = applyRecognizedWord(applyTap(null, wordTap, layout), '');
  const nextSelection = applyTap(failedSelection, wordTap, layout);
  expect(nextSelection.isKeyboardOpen).toBe(true);
  expect(applyRecognizedWord(nextSelection, 'night').isKeyboardOpen).toBe(false);
});
