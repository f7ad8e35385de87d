import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { spacing } from '../../design/dimensions';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { Screen } from '../Screen';

const SIDE_PANEL_WIDTH = 296;

interface WordScreenProps {
  header: ReactNode;
  controls: ReactNode;
  children: ReactNode;
}

/** A screen for one large word. Its controls are below it, or beside it on a phone in landscape. */
export function WordScreen({ header, controls, children }: WordScreenProps): ReactNode {
  const { isShort, isLandscape } = useWindowLayout();
  const hasSidePanel = isShort && isLandscape;
  return (
    <Screen
      layout="fill"
      header={header}
      footer={!hasSidePanel && controls}
      contentStyle={styles.row}
    >
      <View style={styles.main}>{children}</View>
      {hasSidePanel && (
        <ScrollView style={styles.sidePanel} contentContainerStyle={styles.sidePanelContent}>
          {controls}
        </ScrollView>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  main: { flex: 1 },
  sidePanel: { flexGrow: 0, width: SIDE_PANEL_WIDTH },
  sidePanelContent: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.xs,
    paddingRight: spacing.md,
    paddingBottom: spacing.xs,
  },
});
