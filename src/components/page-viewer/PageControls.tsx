import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { controlSizes, spacing } from '../../design/dimensions';
import type { PageViewerState } from '../../hooks/page-viewer/usePageViewer';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { IconButton } from '../IconButton';

interface PageControlsProps {
  viewer: PageViewerState;
  /** Whether Next line is the screen's primary action. */
  isPrimary: boolean;
  /** Shown in place of the line arrows while the tracker card and the pointer are off. */
  prompt?: string;
}

export function PageControls({ viewer, isPrimary, prompt }: PageControlsProps): ReactNode {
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
            isDisabled={!canStep(-1)}
            onPress={() => stepLine(-1)}
            style={styles.upButton}
          />
          <Button
            label="Next line"
            icon="arrow-down"
            variant={isPrimary ? 'primary' : 'secondary'}
            isDisabled={!canStep(1)}
            onPress={() => stepLine(1)}
            style={styles.nextButton}
          />
        </>
      ) : (
        <AppText color="secondaryText" maxScale={1.25} isCentered style={styles.prompt}>
          {prompt}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: controlSizes.childButton,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
  upButton: { flexGrow: 1 },
  nextButton: { flexGrow: 2, flexShrink: 1 },
  prompt: { flex: 1, marginRight: controlSizes.roundButton + spacing.xs },
});
