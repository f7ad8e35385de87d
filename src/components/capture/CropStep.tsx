import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';

import { usePageImport } from '../../hooks/capture/usePageImport';
import { useHardwareBack } from '../../hooks/useHardwareBack';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import {
  FULL_CROP,
  QUARTER_TURN_COUNT,
  rotateCrop,
  toSourceCrop,
} from '../../lib/images/cropGeometry';
import type { CapturedPhoto } from '../../lib/images/types';
import { Button } from '../Button';
import { IconButton } from '../IconButton';
import { CaptureLayout } from './CaptureLayout';
import { CropStage } from './CropStage';
import { ImportProgress } from './ImportProgress';

interface CropStepProps {
  photo: CapturedPhoto;
  onRetake: () => void;
}

export function CropStep({ photo, onRetake }: CropStepProps): ReactNode {
  const crop = useSharedValue(FULL_CROP);
  const [quarterTurns, setQuarterTurns] = useState(0);
  const { isImporting, runImport } = usePageImport('replace');
  // In the landscape column, a phone would grow the buttons to the height of the screen.
  const buttonStyle = !useWindowLayout().isLandscape && styles.button;
  useHardwareBack(onRetake, !isImporting);

  function rotatePhoto(): void {
    crop.set(rotateCrop(crop.get()));
    setQuarterTurns((turnCount) => (turnCount + 1) % QUARTER_TURN_COUNT);
  }

  function importPhoto(): void {
    const edits = { crop: toSourceCrop(crop.get(), quarterTurns, photo), quarterTurns };
    void runImport({ source: 'camera', uri: photo.uri, edits });
  }

  const controls = (
    <>
      <Button
        label="Retake"
        icon="camera"
        variant="secondary"
        onPress={onRetake}
        style={buttonStyle}
      />
      <IconButton
        label="Rotate"
        icon="rotate-cw"
        isRepeatable
        onPress={rotatePhoto}
        style={styles.rotate}
      />
      <Button label="Use it" icon="check" onPress={importPhoto} style={buttonStyle} />
    </>
  );
  return (
    <>
      <CaptureLayout title="Fit the page" controls={controls}>
        <CropStage photo={photo} quarterTurns={quarterTurns} crop={crop} />
      </CaptureLayout>
      {isImporting && <ImportProgress />}
    </>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1 },
  rotate: { alignSelf: 'center' },
});
