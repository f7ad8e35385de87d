import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { borderWidths, spacing } from '../../design/dimensions';
import { useGateAnswer } from '../../hooks/useGateAnswer';
import { usePalette } from '../../hooks/usePalette';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { AppText } from '../AppText';
import { Screen } from '../Screen';
import { ScreenHeader } from '../ScreenHeader';
import { GateKeypad } from './GateKeypad';

const COMPACT_SUM_SIZE = 38;

export function GateScreen(): ReactNode {
  const palette = usePalette();
  const { isShort, isNarrow, isLandscape } = useWindowLayout();
  const { question, answer, wasRejected, ...keypadHandlers } = useGateAnswer();
  const isSideBySide = isShort && isLandscape;
  const sumSize = isNarrow || isSideBySide ? COMPACT_SUM_SIZE : undefined;
  return (
    <Screen
      header={<ScreenHeader exitButton="close" />}
      contentStyle={[styles.content, isSideBySide && styles.sideBySide]}
    >
      <View style={[styles.prompt, isSideBySide && styles.half]}>
        <AppText role="heading" variant="title" isCentered>
          For grown-ups
        </AppText>
        <AppText aria-live="polite" color={wasRejected ? 'error' : 'secondaryText'} isCentered>
          {wasRejected ? 'That was not right. Try this one.' : 'Enter the answer to continue.'}
        </AppText>
        <View aria-live="polite" style={styles.sum}>
          <AppText testID="gate-question" variant="display" size={sumSize} maxScale={1}>
            {`${question.leftAddend} + ${question.rightAddend} =`}
          </AppText>
          <AppText variant="display" size={sumSize} maxScale={1} isBold style={styles.answer}>
            {answer}
          </AppText>
          <View style={[styles.caret, { backgroundColor: palette.text }]} />
        </View>
      </View>
      <View style={isSideBySide && styles.half}>
        <GateKeypad {...keypadHandlers} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: spacing.md },
  sideBySide: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  half: { flex: 1 },
  prompt: { flexGrow: 1, justifyContent: 'center', gap: spacing.xs },
  sum: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    marginVertical: spacing.md,
  },
  answer: { marginLeft: spacing.sm, marginRight: spacing.xxs },
  caret: { width: borderWidths.strong, height: spacing.xxl },
});
