import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { cardColors } from '../../design/colors';
import {
  borderWidths,
  controlSizes,
  cornerRadii,
  layoutSizes,
  spacing,
} from '../../design/dimensions';
import { usePalette } from '../../hooks/usePalette';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';

const ROW_LENGTH = cardColors.length / 2;
const COLOR_ROWS = [cardColors.slice(0, ROW_LENGTH), cardColors.slice(ROW_LENGTH)];

interface ColorPickerProps {
  label: string;
  value: string;
  onChange: (hex: string) => void;
}

export function ColorPicker({ label, value, onChange }: ColorPickerProps): ReactNode {
  const palette = usePalette();
  const { width, isNarrow } = useWindowLayout();
  const isOneRow = width >= layoutSizes.maxContentWidth;
  const diameter = isNarrow || isOneRow ? controlSizes.minTarget : controlSizes.dragHandle;
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {(isOneRow ? [cardColors] : COLOR_ROWS).map((colors) => (
        <View key={colors[0].hex} style={styles.row}>
          {colors.map(({ name, hex }) => (
            <Touchable
              key={hex}
              role="radio"
              label={name}
              aria-checked={hex === value}
              onPress={() => onChange(hex)}
              style={[
                styles.swatch,
                { width: diameter, height: diameter, backgroundColor: hex },
                { borderColor: hex === value ? palette.text : hex },
              ]}
            >
              {hex === value && <Icon name="check" color="cardText" />}
            </Touchable>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.xs },
  row: { flexDirection: 'row', justifyContent: 'space-between' },
  swatch: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: cornerRadii.pill,
    borderWidth: borderWidths.strong,
  },
});
