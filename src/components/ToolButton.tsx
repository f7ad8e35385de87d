import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { controlSizes, cornerRadii, spacing } from '../design/dimensions';
import type { IconName } from '../design/icons';
import type { TextVariant } from '../design/typography';
import { useStudent } from '../hooks/useStudent';
import { useSurfaceStyle } from '../hooks/useSurfaceStyle';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

const MAX_LABEL_SCALE = 1.25;

interface ToolButtonProps extends Omit<TouchableProps, 'children'> {
  icon: IconName;
  labelVariant?: TextVariant;
}

/** An icon above a word, filled with the student's card color while `isActive`. */
export function ToolButton({
  icon,
  labelVariant = 'detail',
  style,
  ...props
}: ToolButtonProps): ReactNode {
  const { cardColor } = useStudent();
  const surfaceStyle = useSurfaceStyle(props.isActive ? cardColor : undefined);
  const contentColor = props.isActive ? 'cardText' : 'text';
  return (
    <Touchable style={[styles.button, surfaceStyle, style]} {...props}>
      <Icon name={icon} color={contentColor} />
      <AppText
        variant={labelVariant}
        color={contentColor}
        isBold={props.isActive}
        maxScale={MAX_LABEL_SCALE}
        isCentered
      >
        {props.label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: controlSizes.childButton,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxs,
    padding: spacing.xxs,
    borderRadius: cornerRadii.button,
  },
});
