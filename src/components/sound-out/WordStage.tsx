import { type ReactNode, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../design/dimensions';
import { useMeasuredSize } from '../../hooks/useMeasuredSize';
import type { Size } from '../../lib/page/types';
import { FittedText } from '../FittedText';

/** Fixed, so that a new caption never moves the word. */
const CAPTION_HEIGHT = 40;
const CAPTION_SIZE = 20;
const MAX_CAPTION_SCALE = 1.4;

interface WordStageProps {
  caption: string;
  renderWord: (area: Size) => ReactNode;
}

/** Centers a word and its caption in the free space. */
export function WordStage({ caption, renderWord }: WordStageProps): ReactNode {
  const [size, measuredProps] = useMeasuredSize();
  const area = useMemo(() => size && { ...size, height: size.height - CAPTION_HEIGHT }, [size]);
  return (
    <View style={styles.stage} {...measuredProps}>
      {area && renderWord(area)}
      <View style={styles.caption}>
        {area && (
          <FittedText
            size={CAPTION_SIZE}
            maxWidth={area.width - spacing.md}
            maxScale={MAX_CAPTION_SCALE}
            color="secondaryText"
          >
            {caption}
          </FittedText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, alignItems: 'center', justifyContent: 'center', marginHorizontal: spacing.sm },
  caption: { height: CAPTION_HEIGHT, justifyContent: 'center' },
});
