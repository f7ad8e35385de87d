import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { controlSizes, spacing } from '../../design/dimensions';
import type { PageViewerState } from '../../hooks/page-viewer/usePageViewer';
import { Button, type ButtonProps } from '../Button';
import { IconButton } from '../IconButton';

interface PageControlsProps {
  viewer: PageViewerState;
  nextLineVariant: ButtonProps['variant'];
  /** Shown in place of the line arrows while the tracker card and the pointer are off. */
  placeholder?: ReactNode;
}

export function PageControls({
  viewer,
  nextLineVariant,
  placeholder,
}: PageControlsProps): ReactNode {
  const { canStep, stepLine } = viewer.guide;
  const { isRotating, startRotation } = viewer.rotation;
  return (
    <View style={styles.row}>
      <IconButton icon="rotate-cw" label="Rotate" isDisabled={isRotating} onPress={startRotation} />
      {viewer.tools.activeCount > 0 ? (
        <>
          <Button
            label="Up"
            icon="arrow-up"
            variant="secondary"
            isRepeatable
            isDisabled={!canStep(-1)}
            onPress={() => stepLine(-1)}
            style={styles.upButton}
          />
          <Button
            label="Next line"
            icon="arrow-down"
            variant={nextLineVariant}
            isRepeatable
            isDisabled={!canStep(1)}
            onPress={() => stepLine(1)}
            style={styles.nextButton}
          />
        </>
      ) : (
        <View style={styles.placeholder}>{placeholder}</View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: controlSizes.childButton,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.xs,
  },
  upButton: { flexGrow: 1 },
  nextButton: { flexGrow: 2 },
  placeholder: { flex: 1, marginRight: controlSizes.roundButton + spacing.xs },
});
