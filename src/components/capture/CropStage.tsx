import { type ReactNode, useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';

import { spacing } from '../../design/dimensions';
import { QUARTER_TURN_DEGREES, rotateSize } from '../../lib/images/cropGeometry';
import type { CapturedPhoto } from '../../lib/images/types';
import type { Box, Size } from '../../lib/page/types';
import { CropFrame } from './CropFrame';

/** Keeps each handle's whole hit area inside the stage, and away from Android's back gesture. */
const PHOTO_MARGIN = spacing.xl;

interface CropStageProps {
  photo: CapturedPhoto;
  quarterTurns: number;
  crop: SharedValue<Box>;
}

function fitPhoto({ width, height }: Size, stageSize: Size): Box {
  const scale = Math.min(
    (stageSize.width - 2 * PHOTO_MARGIN) / width,
    (stageSize.height - 2 * PHOTO_MARGIN) / height,
  );
  return {
    x: (stageSize.width - width * scale) / 2,
    y: (stageSize.height - height * scale) / 2,
    width: width * scale,
    height: height * scale,
  };
}

/** The photo, as large as fits, under the crop frame. */
export function CropStage({ photo, quarterTurns, crop }: CropStageProps): ReactNode {
  const [stageSize, setStageSize] = useState<Size | null>(null);
  const photoBox = stageSize && fitPhoto(rotateSize(photo, quarterTurns), stageSize);
  return (
    <View style={styles.stage} onLayout={({ nativeEvent }) => setStageSize(nativeEvent.layout)}>
      {photoBox && (
        <>
          <Image
            aria-label="Your photo"
            source={{ uri: photo.uri }}
            resizeMethod="resize"
            style={[
              rotateSize(photoBox, quarterTurns),
              { transform: [{ rotate: `${quarterTurns * QUARTER_TURN_DEGREES}deg` }] },
            ]}
          />
          <CropFrame crop={crop} photoBox={photoBox} />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
