import { useState } from 'react';

import type { DictionaryEntry } from '../../lib/dictionary/types';
import type { CuePlayer } from '../../lib/phonics/cues/cuePlayer';
import { createMessageCue } from '../../lib/phonics/cues/planCues';
import { planPracticeParts } from '../../lib/phonics/cues/planPractice';
import type { Cue, WordPart } from '../../lib/phonics/cues/types';
import { createWholeWordPart } from '../../lib/phonics/cues/wordParts';
import { countPractice } from '../../lib/store/cardWords';
import { useCuePlayer } from '../sound-out/useCuePlayer';
import { useStudent } from '../useStudent';
import { useCardWords } from './useCardWords';

const ORDER_HINT = 'Tap this one first.';
const REVEAL_HINT = 'Say the word, then tap Reveal.';

export interface Practice {
  player: CuePlayer;
  parts: WordPart[];
  /** Equal to the number of parts once all have been tapped. */
  nextPartIndex: number;
  /** True after a tap on a later part than the next. */
  isOutOfOrder: boolean;
  isRevealed: boolean;
  hint: string;
  tapPart: (partIndex: number) => void;
  /** Voices the word. The first call counts one practice. */
  revealWord: () => void;
}

/** A hint that contains the word is only shown, because nothing may say it before Reveal. */
function planHintCues(hint: string, word: string): Cue[] {
  const containsWord = hint.toLowerCase().split(/\W+/).includes(word);
  return containsWord ? [] : [createMessageCue(hint)];
}

export function usePractice(cardWordId: string, entry: DictionaryEntry): Practice {
  const { phonogramsAsUnit, speechRate } = useStudent();
  const { store } = useCardWords();
  const player = useCuePlayer();
  const [nextPartIndex, setNextPartIndex] = useState(0);
  const [isOutOfOrder, setIsOutOfOrder] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  const parts = planPracticeParts(entry, phonogramsAsUnit);

  function getHint(): string {
    if (isRevealed) return 'Tap the word to hear it again.';
    if (isOutOfOrder) return ORDER_HINT;
    if (nextPartIndex === parts.length) return REVEAL_HINT;
    const partName = entry.syllables.length > 1 ? 'chunk' : 'sound';
    return `Tap the ${nextPartIndex === 0 ? 'first' : 'next'} ${partName}.`;
  }

  function planTapCues(partIndex: number): Cue[] {
    if (partIndex > nextPartIndex) return planHintCues(ORDER_HINT, entry.word);
    const isFinalTap = partIndex === nextPartIndex && partIndex === parts.length - 1;
    return [parts[partIndex], ...(isFinalTap ? planHintCues(REVEAL_HINT, entry.word) : [])];
  }

  return {
    player,
    parts,
    nextPartIndex,
    isOutOfOrder,
    isRevealed,
    hint: getHint(),
    tapPart(partIndex) {
      player.playCues(planTapCues(partIndex), { speechRate });
      setIsOutOfOrder(partIndex > nextPartIndex);
      if (partIndex === nextPartIndex) setNextPartIndex(partIndex + 1);
    },
    revealWord() {
      player.playCues([createWholeWordPart(entry)], { speechRate });
      if (!isRevealed) countPractice(store, cardWordId);
      setIsRevealed(true);
    },
  };
}
