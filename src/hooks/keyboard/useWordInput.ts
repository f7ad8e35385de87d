import { useCallback, useEffect, useLayoutEffect, useRef, useState } from 'react';

import { dismissToast, displayToast } from '../../lib/store/toast';
import { BACKSPACE_KEY, SUBMIT_KEY } from '../../lib/typing/keyRows';
import { hasLetter, keepWordCharacters, MAX_WORD_LENGTH } from '../../lib/typing/typedWord';
import { useKeyDown } from '../useKeyDown';
import { useSpokenMessage } from '../useSpokenMessage';

const LIMIT_MESSAGE = `Only ${MAX_WORD_LENGTH} letters fit.`;

export interface WordInputOptions {
  word: string;
  onChangeWord: (word: string) => void;
  /** Called only with a word that has a letter. */
  onSubmit: (word: string) => void;
}

interface WordInput {
  /** Applies a `KeyboardEvent.key` value. Its identity is stable, so keys do not re-render. */
  pressKey: (key: string) => void;
  changeWord: (word: string) => void;
}

export function useWordInput(options: WordInputOptions): WordInput {
  const [isOverLimit, setIsOverLimit] = useState(false);
  const latestOptions = useRef(options);
  useLayoutEffect(() => {
    latestOptions.current = options;
  });

  const changeWord = useCallback((word: string) => {
    const previous = latestOptions.current;
    const isRejected = word.length > Math.max(MAX_WORD_LENGTH, previous.word.length);
    setIsOverLimit(isRejected);
    if (isRejected) return;
    // A second key can be pressed before React has rendered the first.
    latestOptions.current = { ...previous, word };
    previous.onChangeWord(word);
  }, []);

  const pressKey = useCallback(
    (key: string) => {
      const { word, onSubmit } = latestOptions.current;
      if (key !== SUBMIT_KEY) {
        changeWord(key === BACKSPACE_KEY ? word.slice(0, -1) : word + keepWordCharacters(key));
      } else if (hasLetter(word)) {
        setIsOverLimit(false);
        onSubmit(word);
      }
    },
    [changeWord],
  );

  useKeyDown((key) => {
    const isWordCharacter = key.length === 1 && keepWordCharacters(key) !== '';
    if (!isWordCharacter && key !== BACKSPACE_KEY && key !== SUBMIT_KEY) return false;
    pressKey(key);
    return true;
  });

  useSpokenMessage(isOverLimit ? LIMIT_MESSAGE : null);
  useEffect(() => {
    if (!isOverLimit) return;
    displayToast(LIMIT_MESSAGE, 'error');
    return dismissToast;
  }, [isOverLimit]);

  return { pressKey, changeWord };
}
