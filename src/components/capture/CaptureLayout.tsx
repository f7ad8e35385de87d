import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { layoutSizes, spacing } from '../../design/dimensions';
import { usePalette } from '../../hooks/usePalette';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { Screen } from '../Screen';
import { ScreenHeader } from '../ScreenHeader';

interface CaptureLayoutProps {
  title: string;
  /** A row below the picture, or a column beside it in landscape. */
  controls: ReactNode;
  /** The picture. It stays mounted when the device rotates. */
  children: ReactNode;
}

export function CaptureLayout({ title, controls, children }: CaptureLayoutProps): ReactNode {
  const palette = usePalette();
  const { isLandscape, screenMargin, edgePadding } = useWindowLayout();
  const padding = { paddingHorizontal: screenMargin, paddingVertical: edgePadding };
  return (
    <Screen layout="fill" contentStyle={isLandscape && styles.landscape}>
      <View style={styles.fill}>
        <View style={padding}>
          <ScreenHeader title={title} exitButton="back" />
        </View>
        <View style={[styles.fill, !isLandscape && { backgroundColor: palette.surface }]}>
          {children}
        </View>
      </View>
      <View style={[styles.controls, padding, !isLandscape && styles.controlRow]}>{controls}</View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  landscape: { flexDirection: 'row' },
  controls: { alignSelf: 'center', justifyContent: 'center', gap: spacing.sm },
  controlRow: {
    width: '100%',
    maxWidth: layoutSizes.maxContentWidth,
    flexDirection: 'row',
    flexWrap: 'wrap',
  },
});
