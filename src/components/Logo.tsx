import type { ReactNode } from 'react';
import { Image } from 'react-native';

import logoImage from '../../assets/images/logo.png';
import { borderWidths } from '../design/dimensions';
import { usePalette } from '../hooks/usePalette';

const LOGO_SIZES = { small: 56, large: 96 };
const CORNER_RADIUS_RATIO = 0.24;

export function Logo({ size }: { size: keyof typeof LOGO_SIZES }): ReactNode {
  const sideLength = LOGO_SIZES[size];
  // The border keeps the dark tile's outline on the dark background.
  const style = {
    width: sideLength,
    height: sideLength,
    borderRadius: sideLength * CORNER_RADIUS_RATIO,
    borderWidth: borderWidths.hairline,
    borderColor: usePalette().border,
  };
  return <Image aria-hidden source={logoImage} style={style} />;
}
