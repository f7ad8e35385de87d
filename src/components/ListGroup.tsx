import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { borderWidths, cornerRadii, spacing } from '../design/dimensions';
import { usePalette } from '../hooks/usePalette';
import { useSurfaceStyle } from '../hooks/useSurfaceStyle';

/** A rounded surface with a hairline between its children. */
export function ListGroup({ children, style, ...viewProps }: ViewProps): ReactNode {
  const separatorStyle = [styles.separator, { backgroundColor: usePalette().border }];
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View style={[styles.group, useSurfaceStyle(), style]} {...viewProps}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <View style={separatorStyle} />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { paddingHorizontal: spacing.md, borderRadius: cornerRadii.button },
  separator: { height: borderWidths.hairline },
});
