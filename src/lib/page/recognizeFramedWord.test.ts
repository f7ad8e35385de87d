import { afterEach, expect, test, vi } from 'vitest';

import { createFakeRecognizer } from '../../../dev/fakeRecognizer';
import { createTestLayout } from '../../../test/support/createTestLayout';
import { createDictionary } from '../dictionary/createDictionary';
import { getCenter } from './boxes';
import { recognizeFramedWord } from './recognizeFramedWord';

const layout = createTestLayout({ x: 100, y: 200, wordCounts: [3, 3] });
const [firstWord, , lineEndWord] = layout.lines[0].words.map(({ box }) => box);
const dictionary = createDictionary();

/** The recognizer answers each request with the next of `texts`. */
function createContext(...texts) {
  const release = vi.fn();
  const renderImage = vi.fn(async () => ({ uri: 'crop.jpg', release }));
  const recognizeWord = vi.fn(async () => ({ text: texts.shift(), confidence: 1 }));
  const source = { width: layout.width, height: layout.height, renderImage };
  return { layout, dictionary, source, recognizer: { recognizeWord }, release };
}

const recognizeFrame = (context, frame) =>
  recognizeFramedWord(context, frame, new AbortController());

afterEach(() => vi.useRealTimers());

test.each([
  ['some-', 'thing', 'something'],
  ['Sun-', 'shine', 'Sunshine'],
  ['well-', 'known', 'well-known'],
  ['some-', '', ''],
])(
  '"%s" at a line end and "%s" on the next line give "%s"',
  async (firstHalf, secondHalf, expectedWord) => {
    const context = createContext(firstHalf, secondHalf);
    expect(await recognizeFrame(context, lineEndWord)).toBe(expectedWord);
    const [{ crop }] = context.source.renderImage.mock.lastCall;
    expect(getCenter(crop)).toEqual({ x: 140, y: expect.closeTo(260, -1) });
    expect(context.release).toHaveBeenCalledTimes(2);
  },
);

test.each([
  ['ing', 'morn-', 'morning', 2],
  ['tion', 'sta-', 'station', 2],
  ['zorblat', 'the', 'zorblat', 2],
  ['zorblat', '', 'zorblat', 2],
  ['Kopano', 'said-', 'Kopano', 1],
  ['rain', 'the', 'rain', 1],
])(
  '"%s" at a line start, after "%s", gives "%s" in %i requests',
  async (text, precedingText, expectedWord, requestCount) => {
    const context = createContext(text, precedingText);
    expect(await recognizeFrame(context, layout.lines[1].words[0].box)).toBe(expectedWord);
    expect(context.recognizer.recognizeWord).toHaveBeenCalledTimes(requestCount);
  },
);

test('a dash within a line joins nothing, and is dropped', async () => {
  const context = createContext('said-');
  expect(await recognizeFrame(context, firstWord)).toBe('said');
  expect(context.recognizer.recognizeWord).toHaveBeenCalledOnce();
});

test.each(['', '  ', '248'])('"%s" is not a word', async (text) => {
  expect(await recognizeFrame(createContext(text), firstWord)).toBe('');
});

test('an error gives no word, is not retried, and deletes the crop', async () => {
  const context = createContext();
  context.recognizer.recognizeWord.mockRejectedValue(new Error('Network Error'));
  expect(await recognizeFrame(context, firstWord)).toBe('');
  expect(context.recognizer.recognizeWord).toHaveBeenCalledOnce();
  expect(context.release).toHaveBeenCalledOnce();
});

test('recognition is abandoned after 8 seconds', async () => {
  vi.useFakeTimers();
  const handleWord = vi.fn();
  recognizeFrame({ ...createContext(), recognizer: createFakeRecognizer('delay') }, firstWord).then(
    handleWord,
  );
  await vi.advanceTimersByTimeAsync(7999);
  expect(handleWord).not.toHaveBeenCalled();
  await vi.advanceTimersByTimeAsync(1);
  expect(handleWord).toHaveBeenCalledWith('');
});

test('no frame uploads more than a quarter of the page', async () => {
  const context = createContext('cat');
  await recognizeFrame(context, { x: 0, y: 0, width: 2000, height: 2000 });
  const [{ crop, maxSide }] = context.source.renderImage.mock.lastCall;
  expect(crop.width * crop.height).toBe(1_000_000);
  expect(maxSide).toBe(1024);
});
