import { useEffect, useEffectEvent, useMemo, useState } from 'react';
import { useStore } from 'zustand';

import type { DictionaryEntry } from '../../lib/dictionary/types';
import type { CuePlayer, Pace } from '../../lib/phonics/cues/cuePlayer';
import { getStepCues, planInitialCues, planSteps } from '../../lib/phonics/cues/planCues';
import type { Step } from '../../lib/phonics/cues/types';
import { useIsScreenActive } from '../useIsScreenActive';
import { useStudent } from '../useStudent';
import { useCuePlayer } from './useCuePlayer';

export interface SoundOut {
  player: CuePlayer;
  pace: Pace;
  steps: Step[];
  stepIndex: number;
  isLastStep: boolean;
  replaySteps: () => void;
  toggleSlower: () => void;
  playNextStep: () => void;
  /** Plays one step and stays on it, so that the child has time to tap or slide. */
  selectStep: (stepIndex: number) => void;
}

/** Plays the steps of `entry` from the start, and again whenever `entry` changes. */
export function useSoundOut(entry: DictionaryEntry): SoundOut {
  const { phonicsModel, phonogramsAsUnit, speechRate } = useStudent();
  const player = useCuePlayer();
  const [isSlower, setIsSlower] = useState(false);
  const pace = useMemo(() => ({ speechRate, isSlower }), [speechRate, isSlower]);
  const steps = useMemo(
    () => planSteps(entry, { phonicsModel, phonogramsAsUnit }),
    [entry, phonicsModel, phonogramsAsUnit],
  );
  const stepName = useStore(player.store, (state) => state.step);
  const stepIndex = Math.max(
    0,
    steps.findIndex((step) => step.name === stepName),
  );
  const isLastStep = stepIndex === steps.length - 1;

  const isActive = useIsScreenActive();
  const startSteps = useEffectEvent((newSteps: Step[]) => {
    if (isActive) player.playCues(planInitialCues(newSteps), pace);
  });
  useEffect(() => startSteps(steps), [steps]);

  function playSteps(firstIndex: number, newPace = pace): void {
    player.playCues(getStepCues(steps.slice(firstIndex)), newPace);
  }

  return {
    player,
    pace,
    steps,
    stepIndex,
    isLastStep,
    replaySteps: () => playSteps(0),
    selectStep: (index) => player.playCues(steps[index].cues, pace),
    toggleSlower() {
      setIsSlower(!isSlower);
      playSteps(isLastStep ? 0 : stepIndex, { speechRate, isSlower: !isSlower });
    },
    playNextStep() {
      // All that is left of the last step is its pause, and then the word.
      if (isLastStep) player.playCues(steps[stepIndex].parts, pace);
      else playSteps(stepIndex + 1);
    },
  };
}
