import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { controlSizes, cornerRadii, layoutSizes, spacing } from '../../design/dimensions';
import type { IconName } from '../../design/icons';
import type { GateAnswer } from '../../hooks/useGateAnswer';
import { usePalette } from '../../hooks/usePalette';
import { useSurfaceStyle } from '../../hooks/useSurfaceStyle';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';

const DIGIT_ROWS = ['123', '456', '789'];
const DIGIT_SIZE = 24;

interface GateKeyProps {
  label: string;
  icon?: IconName;
  isPrimary?: boolean;
  onPress: () => void;
}

function GateKey({ label, icon, isPrimary, onPress }: GateKeyProps): ReactNode {
  const palette = usePalette();
  const surfaceStyle = useSurfaceStyle(isPrimary ? palette.text : undefined);
  const height = useWindowLayout().isShort ? controlSizes.dragHandle : controlSizes.childButton;
  return (
    <Touchable
      label={label}
      isRepeatable={!isPrimary}
      onPress={onPress}
      style={[styles.key, surfaceStyle, { height }]}
    >
      {icon ? (
        <Icon name={icon} color={isPrimary ? 'background' : 'text'} />
      ) : (
        <AppText size={DIGIT_SIZE} maxScale={1.4}>
          {label}
        </AppText>
      )}
    </Touchable>
  );
}

export function GateKeypad({
  appendDigit,
  deleteDigit,
  submitAnswer,
}: Pick<GateAnswer, 'appendDigit' | 'deleteDigit' | 'submitAnswer'>): ReactNode {
  const renderDigit = (digit: string): ReactNode => (
    <GateKey key={digit} label={digit} onPress={() => appendDigit(digit)} />
  );
  return (
    <View style={styles.keypad}>
      {DIGIT_ROWS.map((digits) => (
        <View key={digits} style={styles.row}>
          {[...digits].map(renderDigit)}
        </View>
      ))}
      <View style={styles.row}>
        <GateKey label="Backspace" icon="delete" onPress={deleteDigit} />
        {renderDigit('0')}
        <GateKey label="Continue" icon="arrow-right" isPrimary onPress={submitAnswer} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  keypad: {
    width: '100%',
    maxWidth: layoutSizes.maxDialogWidth,
    alignSelf: 'center',
    gap: spacing.xs,
  },
  row: { flexDirection: 'row', gap: spacing.xs },
  key: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: cornerRadii.button,
  },
});
