import Slider from '@react-native-community/slider';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';

import { controlSizes } from '../design/dimensions';
import { usePalette } from '../hooks/usePalette';
import { ListRow } from './ListRow';

const SIGNIFICANT_DIGIT_COUNT = 4;
const SLIDER_STYLE = { width: '52%', height: controlSizes.minTarget, margin: 0 } as const;

interface SliderRowProps {
  title: string;
  /** The value with its unit. */
  valueText: string;
  range: { min: number; max: number; step: number };
  value: number;
  onChange: (value: number) => void;
}

export function SliderRow({ title, valueText, range, value, onChange }: SliderRowProps): ReactNode {
  const palette = usePalette();
  // The style sheet in public/index.html draws the track and the thumb from these properties.
  const webStyle = {
    ...SLIDER_STYLE,
    color: palette.text,
    '--track-color': palette.border,
    '--fill': `${((value - range.min) / (range.max - range.min)) * 100}%`,
  };
  return (
    <ListRow title={title} subtitle={valueText}>
      {Platform.OS === 'web' ? (
        // The library's web slider takes no keyboard input.
        <input
          type="range"
          aria-label={title}
          aria-valuetext={valueText}
          {...range}
          value={value}
          onChange={(event) => onChange(event.target.valueAsNumber)}
          style={webStyle}
        />
      ) : (
        <Slider
          accessibilityLabel={title}
          minimumValue={range.min}
          maximumValue={range.max}
          step={range.step}
          value={value}
          // Native sliders report single-precision values, which can lie just outside `range`.
          onValueChange={(rawValue) =>
            onChange(Number(rawValue.toPrecision(SIGNIFICANT_DIGIT_COUNT)))
          }
          tapToSeek
          minimumTrackTintColor={palette.text}
          maximumTrackTintColor={palette.dimmedText}
          thumbTintColor={palette.text}
          style={SLIDER_STYLE}
        />
      )}
    </ListRow>
  );
}
