import Feather from '@expo/vector-icons/Feather';
import type { ReactNode } from 'react';

import type { Palette } from '../design/colors';
import { iconSizes } from '../design/dimensions';
import type { IconName } from '../design/icons';
import { usePalette } from '../hooks/usePalette';

interface IconProps {
  name: IconName;
  size?: keyof typeof iconSizes;
  color?: keyof Palette;
}

/** Decorative: the control that holds it carries the accessible label. */
export function Icon({ name, size = 'md', color = 'text' }: IconProps): ReactNode {
  return <Feather aria-hidden name={name} size={iconSizes[size]} color={usePalette()[color]} />;
}
