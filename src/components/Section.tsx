import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../design/dimensions';
import { SectionTitle } from './SectionTitle';

export function Section({ title, children }: { title: string; children: ReactNode }): ReactNode {
  return (
    <View style={styles.section}>
      <SectionTitle>{title}</SectionTitle>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.xs },
});
