import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { cornerRadii } from '../../design/dimensions';
import type { OpenPage } from '../../hooks/page-viewer/useOpenPage';
import { usePalette } from '../../hooks/usePalette';
import type { Box } from '../../lib/page/types';
import { getPageImageStyle, PageImage } from './PageImage';

interface EnlargedCropProps {
  page: OpenPage;
  frame: Box;
  height: number;
}

/** Shows `frame` by clipping the stored image, so that it needs no wait for an encoded crop. */
export function EnlargedCrop({ page, frame, height }: EnlargedCropProps): ReactNode {
  const palette = usePalette();
  const [width, setWidth] = useState(0);
  const scale = Math.min(width / frame.width, height / frame.height);
  const transform = { scale, x: -frame.x * scale, y: -frame.y * scale };
  return (
    <View
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      style={[styles.container, { height, backgroundColor: palette.surface }]}
    >
      <View
        testID="enlarged-word"
        style={[styles.clip, { width: frame.width * scale, height: frame.height * scale }]}
      >
        <PageImage page={page} label="The word, enlarged" style={getPageImageStyle(transform)} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: cornerRadii.button,
  },
  clip: { overflow: 'hidden', borderRadius: cornerRadii.button },
});
