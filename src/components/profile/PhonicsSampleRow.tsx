import { type ReactNode, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { controlSizes, spacing } from '../../design/dimensions';
import { useCuePlayer } from '../../hooks/sound-out/useCuePlayer';
import { useWordLookup } from '../../hooks/sound-out/useWordLookup';
import { hasChunks } from '../../lib/phonics/cues/phonicsModels';
import { getStepCues, planSteps } from '../../lib/phonics/cues/planCues';
import { phonicsModelOptions } from '../../lib/profile/profileOptions';
import type { ProfileFields } from '../../lib/store/profiles';
import { layOutEntry } from '../../lib/word-layout/layOutWord';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { NO_VOICE_NOTICE } from '../sound-out/VoiceNotice';
import { WordFigure } from '../sound-out/WordFigure';
import { Touchable } from '../Touchable';

const SAMPLE_WORD = 'rabbit';
const LAYOUT_OPTIONS = { area: { width: 180, height: 40 }, dividerGap: 0.4 };

/** Sounds out a sample word with the unsaved `fields`. */
export function PhonicsSampleRow({ fields }: { fields: ProfileFields }): ReactNode {
  const { phonicsModel, phonogramsAsUnit, speechRate, cardColor } = fields;
  const player = useCuePlayer();
  const { isPlaying, isVoiceUnavailable } = useStore(player.store);
  const lookup = useWordLookup(SAMPLE_WORD);
  const entry = lookup.status === 'loaded' ? lookup.entries[0] : undefined;
  const layout =
    entry && layOutEntry(entry, { ...LAYOUT_OPTIONS, hasDividers: hasChunks(phonicsModel) });

  // A sample that is playing no longer matches the form once one of these changes.
  useEffect(() => player.stopCues, [player, phonicsModel, phonogramsAsUnit, speechRate]);

  function playSample(): void {
    if (lookup.status === 'failed') lookup.retryLookup();
    if (!entry) return;
    // The last step is the child's turn, and is the same in every model.
    const steps = planSteps(entry, fields).slice(0, -1);
    player.playCues(getStepCues(steps), { speechRate });
  }

  return (
    <View style={styles.row}>
      <View style={styles.labels}>
        <View style={styles.word}>
          {layout && <WordFigure layout={layout} player={player} highlightColor={cardColor} />}
        </View>
        <AppText variant="caption" color="secondaryText">
          {phonicsModelOptions[phonicsModel].description}
          {isVoiceUnavailable && `\n${NO_VOICE_NOTICE}`}
        </AppText>
      </View>
      <Touchable
        label={isPlaying ? 'Stop sample' : 'Play sample'}
        onPress={isPlaying ? player.stopCues : playSample}
        style={styles.button}
      >
        <Icon name={isPlaying ? 'stop-circle' : 'play-circle'} size="lg" />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.xs },
  labels: { flex: 1, paddingBottom: spacing.xxs },
  // The margin aligns the first letter, rather than its highlight, with the description.
  word: { height: LAYOUT_OPTIONS.area.height, marginLeft: -6, alignItems: 'flex-start' },
  button: {
    width: controlSizes.minTarget,
    height: controlSizes.minTarget,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
});
