import type { ReactNode, Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';

import { controlSizes, cornerRadii, spacing } from '../design/dimensions';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { usePalette } from '../hooks/usePalette';
import { useTextStyle } from '../hooks/useTextStyle';
import { AppText } from './AppText';

interface TextFieldRowProps extends TextInputProps {
  label: string;
  errorMessage?: string;
  /** Puts the input below the label, for text that is too long to fit beside it. */
  isStacked?: boolean;
  ref?: Ref<TextInput>;
}

export function TextFieldRow({
  label,
  errorMessage,
  isStacked,
  ...inputProps
}: TextFieldRowProps): ReactNode {
  const palette = usePalette();
  // A line height misaligns single-line input text on iOS.
  const textStyle = { ...useTextStyle(), lineHeight: undefined, color: palette.text };
  useAnnouncement(errorMessage);
  return (
    <View>
      <View style={[styles.row, isStacked && styles.stackedRow]}>
        <AppText color="secondaryText">{label}</AppText>
        <TextInput
          aria-label={label}
          aria-invalid={errorMessage !== undefined}
          allowFontScaling={false}
          placeholderTextColor={palette.secondaryText}
          style={[styles.input, isStacked && styles.stackedInput, textStyle]}
          {...inputProps}
        />
      </View>
      {errorMessage !== undefined && (
        <AppText role="alert" variant="caption" color="error" style={styles.error}>
          {errorMessage}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.xs,
    paddingVertical: spacing.xxs,
  },
  input: {
    flexGrow: 1,
    flexBasis: '55%',
    minWidth: 0,
    minHeight: controlSizes.minTarget,
    marginRight: -spacing.xs,
    paddingHorizontal: spacing.xs,
    borderRadius: cornerRadii.key,
    textAlign: 'right',
  },
  stackedRow: { paddingTop: spacing.sm },
  stackedInput: { flexBasis: '100%', marginLeft: -spacing.xs, textAlign: 'left' },
  error: { paddingBottom: spacing.sm },
});
