import { type ReactNode, useState } from 'react';

import { useSoundOut } from '../../hooks/sound-out/useSoundOut';
import type { DictionaryEntry } from '../../lib/dictionary/types';
import { ATTEMPT_PROMPT } from '../../lib/phonics/cues/planCues';
import type { StepName } from '../../lib/phonics/cues/types';
import { ScreenHeader } from '../ScreenHeader';
import { PlaybackButtons } from './PlaybackButtons';
import { ReadingSwitch } from './ReadingSwitch';
import { StepTabs } from './StepTabs';
import { StepWord } from './StepWord';
import { VoiceNotice } from './VoiceNotice';
import { WordActions } from './WordActions';
import { WordScreen } from './WordScreen';
import { WordStage } from './WordStage';

const STEP_CAPTIONS: Record<StepName, string> = {
  chunks: 'Hear each chunk.',
  sounds: 'Tap a sound to hear it again.',
  blend: 'Slide the sounds together.',
  word: ATTEMPT_PROMPT,
};

interface FoundWordProps {
  /** Each reading of the word, the default first. */
  entries: DictionaryEntry[];
  isFromPage: boolean;
}

export function FoundWord({ entries, isFromPage }: FoundWordProps): ReactNode {
  const [entryIndex, setEntryIndex] = useState(0);
  const entry = entries[entryIndex];
  const soundOut = useSoundOut(entry);

  const header = (
    <ScreenHeader exitButton="close">
      <StepTabs soundOut={soundOut} />
    </ScreenHeader>
  );
  const controls = (
    <>
      {entries.length > 1 && (
        <ReadingSwitch
          examplePhrase={entry.examplePhrase}
          onPress={() => setEntryIndex((entryIndex + 1) % entries.length)}
        />
      )}
      <PlaybackButtons soundOut={soundOut} />
      <WordActions entry={entry} hasPageButton={isFromPage && soundOut.isLastStep} />
    </>
  );

  return (
    <WordScreen header={header} controls={controls}>
      <VoiceNotice player={soundOut.player} />
      <WordStage
        caption={STEP_CAPTIONS[soundOut.steps[soundOut.stepIndex].name]}
        renderWord={(area) => <StepWord entry={entry} soundOut={soundOut} area={area} />}
      />
    </WordScreen>
  );
}
