import { type ReactNode, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../design/dimensions';
import { useMeasuredSize } from '../../hooks/useMeasuredSize';
import type { Size } from '../../lib/word-layout/fitLines';
import { AppText } from '../AppText';

/** Fixed at two lines of the largest text, so that a new caption never moves the word. */
const CAPTION_HEIGHT = 60;
const CAPTION_SIZE = 20;
const MAX_CAPTION_SCALE = 1.1;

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
        <AppText size={CAPTION_SIZE} color="secondaryText" maxScale={MAX_CAPTION_SCALE} isCentered>
          {caption}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, alignItems: 'center', justifyContent: 'center', marginHorizontal: spacing.sm },
  caption: { height: CAPTION_HEIGHT, alignSelf: 'stretch', justifyContent: 'center' },
});
