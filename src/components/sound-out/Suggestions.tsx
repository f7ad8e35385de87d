import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { controlSizes, cornerRadii, spacing } from '../../design/dimensions';
import { useStudent } from '../../hooks/useStudent';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { AppText } from '../AppText';
import { Touchable } from '../Touchable';

const MAX_TEXT_SCALE = 1.25;
const COMPACT_WORD_SIZE = 20;

export function Suggestions({ words }: { words: string[] }): ReactNode {
  const { cardColor } = useStudent();
  const { isNarrow, isShort } = useWindowLayout();
  const isCompact = isNarrow || isShort;
  const paddingHorizontal = isCompact ? spacing.sm : spacing.lg;
  return (
    <View style={styles.section}>
      <AppText color="secondaryText" maxScale={MAX_TEXT_SCALE} isCentered>
        Is it one of these?
      </AppText>
      <View style={styles.row}>
        {words.map((word) => (
          <Touchable
            key={word}
            label={word}
            onPress={() => router.setParams({ word })}
            style={[styles.suggestion, { backgroundColor: cardColor, paddingHorizontal }]}
          >
            <AppText
              variant="heading"
              size={isCompact ? COMPACT_WORD_SIZE : undefined}
              color="cardText"
              maxScale={MAX_TEXT_SCALE}
            >
              {word}
            </AppText>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.xs },
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: spacing.xs },
  suggestion: {
    minWidth: controlSizes.childButton,
    minHeight: controlSizes.childButton,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: cornerRadii.pill,
  },
});
