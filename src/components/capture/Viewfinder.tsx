import { CameraView } from 'expo-camera';
import { type ReactNode, useRef, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { cornerRadii, spacing } from '../../design/dimensions';
import { useShutter } from '../../hooks/capture/useShutter';
import { usePalette } from '../../hooks/usePalette';
import type { CapturedPhoto } from '../../lib/images/types';
import { prepareBrowserCamera } from '../../lib/platform/browserCamera';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';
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
  const containerRef = useRef<View & HTMLElement>(null);
  const cameraRef = useRef<CameraView>(null);
  const [isReady, setIsReady] = useState(false);
  const { isCapturing, pressShutter } = useShutter(cameraRef, onCapture);

  async function handleCameraReady(): Promise<void> {
    if (Platform.OS === 'web') await prepareBrowserCamera(containerRef.current);
    setIsReady(true);
  }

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
      <View ref={containerRef} style={styles.preview}>
        {isActive && (
          <CameraView
            ref={cameraRef}
            // With a ratio, Android shows the whole frame rather than filling the view.
            ratio="4:3"
            onCameraReady={() => void handleCameraReady()}
            onMountError={onMountError}
            style={styles.preview}
          />
        )}
      </View>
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
