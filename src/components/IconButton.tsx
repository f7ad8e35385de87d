import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { controlSizes, cornerRadii } from '../design/dimensions';
import type { IconName } from '../design/icons';
import { useSurfaceStyle } from '../hooks/useSurfaceStyle';
import { Icon } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: IconName;
}

export function IconButton({ icon, style, ...props }: IconButtonProps): ReactNode {
  return (
    <Touchable style={[styles.button, useSurfaceStyle(), style]} {...props}>
      <Icon name={icon} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: controlSizes.roundButton,
    height: controlSizes.roundButton,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: cornerRadii.pill,
  },
});
