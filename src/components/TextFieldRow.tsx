import type { ReactNode, Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';

import { controlSizes, cornerRadii, spacing } from '../design/dimensions';
import { usePalette } from '../hooks/usePalette';
import { useTextStyle } from '../hooks/useTextStyle';
import { FieldRow } from './FieldRow';
import { FormError } from './FormError';

interface TextFieldRowProps extends TextInputProps {
  label: string;
  errorMessage?: string;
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
  return (
    <View>
      <FieldRow label={label} isStacked={isStacked}>
        <TextInput
          aria-label={label}
          aria-invalid={errorMessage !== undefined}
          allowFontScaling={false}
          placeholderTextColor={palette.secondaryText}
          style={[styles.input, isStacked && styles.stackedInput, textStyle]}
          {...inputProps}
        />
      </FieldRow>
      {errorMessage !== undefined && <FormError message={errorMessage} style={styles.error} />}
    </View>
  );
}

const styles = StyleSheet.create({
  input: {
    flexGrow: 1,
    width: 0,
    minHeight: controlSizes.minTarget,
    marginRight: -spacing.xs,
    paddingHorizontal: spacing.xs,
    borderRadius: cornerRadii.key,
    textAlign: 'right',
  },
  stackedInput: { marginLeft: -spacing.xs, textAlign: 'left' },
  error: { paddingBottom: spacing.sm },
});
