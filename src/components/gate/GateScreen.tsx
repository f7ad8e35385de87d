import { type ReactNode, useEffect } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { borderWidths, spacing } from '../../design/dimensions';
import { MAX_TITLE_SCALE } from '../../design/typography';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useGateAnswer } from '../../hooks/useGateAnswer';
import { usePalette } from '../../hooks/usePalette';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { AppText } from '../AppText';
import { Screen } from '../Screen';
import { ScreenHeader } from '../ScreenHeader';
import { GateKeypad } from './GateKeypad';

const COMPACT_SUM_SIZE = 34;
const REJECTION_MESSAGE = 'That was not right. Try this one.';

export function GateScreen(): ReactNode {
  const palette = usePalette();
  const { isShort, isNarrow, isLandscape } = useWindowLayout();
  const { question, answer, wasRejected, ...keypadHandlers } = useGateAnswer();
  const isSideBySide = isShort && isLandscape;
  const sumSize = isNarrow || isSideBySide ? COMPACT_SUM_SIZE : undefined;
  const sumText = `${question.leftAddend} + ${question.rightAddend} =`;
  useAnnouncement(wasRejected ? `${REJECTION_MESSAGE} ${sumText}` : undefined);
  // A form that the gate hides would leave the system keyboard open over the keypad.
  useEffect(() => Keyboard.dismiss(), []);
  return (
    <Screen
      header={<ScreenHeader exitButton="close" />}
      contentStyle={[styles.content, isSideBySide && styles.sideBySide]}
    >
      <View style={[styles.prompt, isSideBySide && styles.half]}>
        <AppText role="heading" variant="title" maxScale={MAX_TITLE_SCALE} isCentered>
          For grown-ups
        </AppText>
        <AppText aria-live="polite" color={wasRejected ? 'error' : 'secondaryText'} isCentered>
          {wasRejected ? REJECTION_MESSAGE : 'Enter the answer to continue.'}
        </AppText>
        <View aria-live="polite" style={styles.sum}>
          <AppText testID="gate-question" variant="display" size={sumSize} maxScale={1}>
            {sumText}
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
