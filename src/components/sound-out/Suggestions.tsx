import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { controlSizes, cornerRadii, spacing } from '../../design/dimensions';
import { useStudent } from '../../hooks/useStudent';
import { AppText } from '../AppText';
import { Touchable } from '../Touchable';

const MAX_TEXT_SCALE = 1.25;

export function Suggestions({ words }: { words: string[] }): ReactNode {
  const { cardColor } = useStudent();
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
            style={[styles.suggestion, { backgroundColor: cardColor }]}
          >
            <AppText variant="heading" color="cardText" maxScale={MAX_TEXT_SCALE}>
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
    minHeight: controlSizes.childButton,
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    borderRadius: cornerRadii.pill,
  },
});
