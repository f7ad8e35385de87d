import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { borderWidths, controlSizes, cornerRadii, spacing } from '../design/dimensions';
import { usePalette } from '../hooks/usePalette';
import { useSurfaceStyle } from '../hooks/useSurfaceStyle';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

const SEGMENT_INSET = 2;

export interface SegmentOption<Value> {
  value: Value;
  label: string;
}

interface SegmentedControlProps<Value> {
  label: string;
  options: readonly SegmentOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactNode {
  const palette = usePalette();
  const selectedStyle = { backgroundColor: palette.raisedSurface, borderColor: palette.border };
  return (
    <View role="radiogroup" aria-label={label} style={[styles.group, useSurfaceStyle()]}>
      {options.map((option) => (
        <Touchable
          key={option.label}
          role="radio"
          label={option.label}
          aria-checked={option.value === value}
          onPress={() => onChange(option.value)}
          style={[styles.segment, option.value === value && selectedStyle]}
        >
          <AppText variant="detail" isBold={option.value === value}>
            {option.label}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: {
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: SEGMENT_INSET,
    borderRadius: cornerRadii.key + SEGMENT_INSET,
  },
  segment: {
    flexGrow: 1,
    minHeight: controlSizes.minTarget,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: cornerRadii.key,
    borderWidth: borderWidths.hairline,
    borderColor: 'transparent',
  },
});
