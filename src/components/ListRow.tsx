import { type ReactNode, useId } from 'react';
import { StyleSheet, View } from 'react-native';

import { controlSizes, spacing } from '../design/dimensions';
import type { IconName } from '../design/icons';
import { AppText, type AppTextProps } from './AppText';
import { Icon } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

const LABEL_PADDING = 6;

export interface ListRowProps extends Pick<
  TouchableProps,
  'role' | 'aria-checked' | 'aria-expanded'
> {
  title: string;
  subtitle?: string;
  subtitleColor?: AppTextProps['color'];
  /** A short value or count, shown after the title. */
  detail?: string;
  leading?: ReactNode;
  trailingIcon?: IconName;
  /** Makes the whole row one control; `children` must then hold no other. */
  onPress?: () => void;
  /** Shown after the title. */
  children?: ReactNode;
}

export function ListRow({
  title,
  subtitle,
  subtitleColor = 'secondaryText',
  detail,
  leading,
  trailingIcon,
  onPress,
  children,
  ...controlProps
}: ListRowProps): ReactNode {
  const id = useId();
  const content = (
    <>
      {leading}
      <View style={styles.content}>
        <View style={styles.labels}>
          <AppText style={styles.label}>{title}</AppText>
          {subtitle !== undefined && (
            <AppText
              id={`${id}-subtitle`}
              variant="caption"
              color={subtitleColor}
              style={styles.label}
            >
              {subtitle}
            </AppText>
          )}
        </View>
        {detail !== undefined && (
          <AppText id={`${id}-detail`} variant="detail" color="secondaryText">
            {detail}
          </AppText>
        )}
        {children}
      </View>
      {trailingIcon && <Icon name={trailingIcon} size="sm" />}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable
      label={title}
      accessibilityHint={[subtitle, detail].filter(Boolean).join(', ')}
      aria-describedby={(subtitle ?? detail) && `${id}-subtitle ${id}-detail`}
      feedback="fade"
      onPress={onPress}
      style={[styles.row, styles.control]}
      {...controlProps}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: controlSizes.adultButton,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.xxs,
  },
  // Keeps the focus ring clear of the text.
  control: { marginHorizontal: -spacing.xs, paddingHorizontal: spacing.xs },
  // A control that does not fit beside the labels wraps below them.
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  labels: { flexGrow: 1, flexShrink: 1, flexBasis: '35%', paddingVertical: LABEL_PADDING },
  // A right-to-left name would otherwise align to the far edge.
  label: { textAlign: 'left' },
});
