import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { borderWidths, cornerRadii } from '../../design/dimensions';
import type { OpenPage } from '../../hooks/page-viewer/useOpenPage';
import { usePalette } from '../../hooks/usePalette';
import { getCenter } from '../../lib/page/boxes';
import type { Box, PageLayout } from '../../lib/page/types';
import { getLevelRegion } from '../../lib/page/wordFrames';
import { getPageImageStyle, PageImage } from './PageImage';

interface EnlargedCropProps {
  page: OpenPage;
  layout: PageLayout;
  frame: Box;
  height: number;
  /** The width taken by a control beside the crop. A short word is centered as if it were not. */
  endInset: number;
}

/** Shows `frame`, turned level, by clipping the stored image: no encoded crop has to be awaited. */
export function EnlargedCrop({
  page,
  layout,
  frame,
  height,
  endInset,
}: EnlargedCropProps): ReactNode {
  const [width, setWidth] = useState(0);
  const region = getLevelRegion(layout, frame);
  const scale = Math.min(width / region.width, height / region.height);
  const { x, y } = getCenter(frame);
  const imageStyle = getPageImageStyle({ scale, x: -x * scale, y: -y * scale });
  const clipStyle = {
    width: region.width * scale,
    height: region.height * scale,
    marginLeft: Math.min(endInset, width - region.width * scale),
    borderColor: usePalette().border,
  };
  return (
    <View
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      style={[styles.container, styles.centered, { height }]}
    >
      <View testID="enlarged-word" style={[styles.clip, styles.centered, clipStyle]}>
        <View style={[styles.pivot, { transform: [{ rotate: `${-region.angle}rad` }] }]}>
          <PageImage page={page} label="The word, enlarged" style={imageStyle} />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  centered: { alignItems: 'center', justifyContent: 'center' },
  clip: {
    overflow: 'hidden',
    borderWidth: borderWidths.hairline,
    borderRadius: cornerRadii.button,
  },
  pivot: { width: 1, height: 1 },
});
