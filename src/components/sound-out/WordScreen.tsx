import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { spacing } from '../../design/dimensions';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { Screen } from '../Screen';

const SIDE_PANEL_WIDTH = 304;

interface WordScreenProps {
  header: ReactNode;
  controls: ReactNode;
  children: ReactNode;
}

/** A screen for one large word. Its controls are below it, or beside it on a phone in landscape. */
export function WordScreen({ header, controls, children }: WordScreenProps): ReactNode {
  const { isShort, isLandscape } = useWindowLayout();
  if (!isShort || !isLandscape) {
    return (
      <Screen layout="fill" header={header} footer={controls}>
        {children}
      </Screen>
    );
  }
  return (
    <Screen layout="fill">
      <View style={styles.wideHeader}>{header}</View>
      <View style={styles.row}>
        <View style={styles.main}>{children}</View>
        <ScrollView style={styles.sidePanel} contentContainerStyle={styles.sidePanelContent}>
          {controls}
        </ScrollView>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  wideHeader: { paddingTop: spacing.xs, paddingHorizontal: spacing.md },
  row: { flex: 1, flexDirection: 'row' },
  main: { flex: 1 },
  sidePanel: { flexGrow: 0, width: SIDE_PANEL_WIDTH },
  sidePanelContent: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.xs,
    paddingRight: spacing.md,
    paddingVertical: spacing.xs,
  },
});
