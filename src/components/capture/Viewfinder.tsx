import { CameraView } from 'expo-camera';
import { type ReactNode, useRef, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { cornerRadii, spacing } from '../../design/dimensions';
import { useShutter } from '../../hooks/capture/useShutter';
import { usePalette } from '../../hooks/usePalette';
import type { CapturedPhoto } from '../../lib/images/types';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';
import { BrowserCameraView } from './BrowserCameraView';
import { CaptureLayout } from './CaptureLayout';

const SHUTTER_DIAMETER = 84;
const SHUTTER_RING_WIDTH = 3;

interface ViewfinderProps {
  /** The camera is on only while this is true. */
  isActive: boolean;
  onCapture: (photo: CapturedPhoto) => void;
  onMountError: () => void;
}

export function Viewfinder({ isActive, onCapture, onMountError }: ViewfinderProps): ReactNode {
  const palette = usePalette();
  const cameraRef = useRef<CameraView>(null);
  const [isReady, setIsReady] = useState(false);
  const { isCapturing, pressShutter } = useShutter(cameraRef, onCapture);

  const cameraProps = { ref: cameraRef, onCameraReady: () => setIsReady(true), onMountError };
  const preview =
    Platform.OS === 'web' ? (
      <BrowserCameraView {...cameraProps} />
    ) : (
      // With a ratio, Android shows the whole frame rather than filling the view.
      <CameraView {...cameraProps} ratio="4:3" style={styles.preview} />
    );

  return (
    <CaptureLayout
      title="Point at the page"
      controls={
        <Touchable
          label="Take photo"
          isDisabled={!isReady || isCapturing}
          onPress={pressShutter}
          style={[styles.shutter, { borderColor: palette.text }]}
        >
          <View style={[styles.shutterFace, { backgroundColor: palette.text }]}>
            <Icon name="camera" size="lg" color="background" />
          </View>
        </Touchable>
      }
    >
      {isActive && preview}
    </CaptureLayout>
  );
}

const styles = StyleSheet.create({
  preview: { flex: 1 },
  shutter: {
    width: SHUTTER_DIAMETER,
    height: SHUTTER_DIAMETER,
    padding: spacing.xxs,
    borderRadius: cornerRadii.pill,
    borderWidth: SHUTTER_RING_WIDTH,
  },
  shutterFace: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: cornerRadii.pill,
  },
});
