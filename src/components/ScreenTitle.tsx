import { type ReactNode, useContext } from 'react';
import { StyleSheet, View } from 'react-native';

import { fontStyles, MAX_TITLE_SCALE } from '../design/typography';
import { useMeasuredSize } from '../hooks/useMeasuredSize';
import { AudienceContext } from '../hooks/useTextStyle';
import { FittedText } from './FittedText';

/** Two lines of this size are no taller than the header's round buttons. */
const MIN_SIZE = 18;
/** Text is measured as Andika, and Inter is slightly wider. */
const USABLE_WIDTH_SHARE = 0.96;

interface ScreenTitleProps {
  variant: 'title' | 'heading';
  children: string;
}

/** Takes the free width of a header, and shrinks so that a long name leaves its height alone. */
export function ScreenTitle({ variant, children }: ScreenTitleProps): ReactNode {
  const [area, measuredProps] = useMeasuredSize();
  return (
    <View style={styles.area} {...measuredProps}>
      <FittedText
        role="heading"
        variant={variant}
        size={fontStyles[useContext(AudienceContext)][variant].size}
        minSize={MIN_SIZE}
        maxWidth={area ? USABLE_WIDTH_SHARE * area.width : Infinity}
        maxScale={MAX_TITLE_SCALE}
        numberOfLines={2}
        style={styles.title}
      >
        {children}
      </FittedText>
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1 },
  title: { textAlign: 'left' },
});
