import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { controlSizes, cornerRadii, spacing } from '../../design/dimensions';
import type { SoundOut } from '../../hooks/sound-out/useSoundOut';
import { usePalette } from '../../hooks/usePalette';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import type { StepName } from '../../lib/phonics/cues/types';
import { AppText } from '../AppText';
import { Touchable } from '../Touchable';

const BAR_HEIGHT = 6;
const MAX_LABEL_SCALE = 1.25;

const STEP_LABELS: Record<StepName, string> = {
  chunks: 'Chunks',
  sounds: 'Sounds',
  blend: 'Blend',
  word: 'Word',
};

export function StepTabs({ soundOut }: { soundOut: SoundOut }): ReactNode {
  const palette = usePalette();
  const { isNarrow } = useWindowLayout();
  const { steps, stepIndex, selectStep } = soundOut;
  return (
    <View role="group" aria-label="Steps" style={styles.row}>
      {steps.map(({ name }, index) => (
        <Touchable
          key={name}
          label={STEP_LABELS[name]}
          isActive={index === stepIndex}
          onPress={() => selectStep(index)}
          style={styles.step}
        >
          <View
            style={[
              styles.bar,
              { backgroundColor: index <= stepIndex ? palette.text : palette.border },
            ]}
          />
          <AppText
            variant="caption"
            color={index === stepIndex ? 'text' : 'secondaryText'}
            isBold={index === stepIndex}
            maxScale={isNarrow ? 1 : MAX_LABEL_SCALE}
            isCentered
          >
            {STEP_LABELS[name]}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row' },
  step: {
    flex: 1,
    minHeight: controlSizes.roundButton,
    justifyContent: 'center',
    gap: spacing.xxs,
    paddingTop: spacing.xs,
  },
  bar: { height: BAR_HEIGHT, marginHorizontal: BAR_HEIGHT / 2, borderRadius: cornerRadii.pill },
});
