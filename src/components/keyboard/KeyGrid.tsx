import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { controlSizes, cornerRadii } from '../../design/dimensions';
import { useStudent } from '../../hooks/useStudent';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { getKeyRows, SUBMIT_KEY } from '../../lib/typing/keyRows';
import { Button } from '../Button';
import { CharacterKey, keyGapStyle } from './CharacterKey';

const MAX_KEYBOARD_WIDTH = 860;
const MAX_ROW_HEIGHT = 72;
const WINDOW_HEIGHT_SHARE_PER_ROW = 0.074;

interface KeyGridProps {
  submitLabel: string;
  canSubmit: boolean;
  onPressKey: (key: string) => void;
}

/** Memoized, so that typing a letter re-renders only the pressed key. */
export const KeyGrid = memo(function KeyGrid({
  submitLabel,
  canSubmit,
  onPressKey,
}: KeyGridProps): ReactNode {
  const { height, isShort } = useWindowLayout();
  const rows = getKeyRows(useStudent().keyboardLayout, isShort);
  const rowHeight = Math.round(Math.min(MAX_ROW_HEIGHT, height * WINDOW_HEIGHT_SHARE_PER_ROW));

  function renderKey(key: string): ReactNode {
    if (key !== SUBMIT_KEY) return <CharacterKey value={key} onPress={onPressKey} />;
    return (
      <Button
        label={submitLabel}
        icon="arrow-right"
        isDisabled={!canSubmit}
        onPress={() => onPressKey(SUBMIT_KEY)}
        style={[styles.submitKey, keyGapStyle]}
      />
    );
  }

  return rows.map((slots, rowIndex) => (
    <View key={rowIndex} style={[styles.row, { height: rowHeight }]}>
      {slots.map(({ key, columnCount }, slotIndex) => (
        <View key={key ?? slotIndex} style={{ flex: columnCount }}>
          {key !== null && renderKey(key)}
        </View>
      ))}
    </View>
  ));
});

const styles = StyleSheet.create({
  row: {
    width: '100%',
    maxWidth: MAX_KEYBOARD_WIDTH,
    minHeight: controlSizes.minTarget + 2 * keyGapStyle.marginVertical,
    flexDirection: 'row',
  },
  submitKey: {
    flex: 1,
    minHeight: 0,
    flexDirection: 'row-reverse',
    paddingVertical: 0,
    borderRadius: cornerRadii.key,
  },
});
