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
  /** Keeps the control as narrow as its labels. On a phone, segments that grow would fill the row. */
  isCompact?: boolean;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value>({
  label,
  options,
  value,
  isCompact,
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
          style={[
            styles.segment,
            { flexGrow: isCompact ? 0 : 1 },
            option.value === value && selectedStyle,
          ]}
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
    minHeight: controlSizes.minTarget,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: cornerRadii.key,
    borderWidth: borderWidths.hairline,
    borderColor: 'transparent',
  },
});
