import type { ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  Platform,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '../design/dimensions';
import { useColumnStyle } from '../hooks/useColumnStyle';
import { usePalette } from '../hooks/usePalette';
import { useScreenFocus } from '../hooks/useScreenFocus';
import { useWindowLayout } from '../hooks/useWindowLayout';
import { ScrollColumn } from './ScrollColumn';

interface ScreenProps {
  /** Stays above the content. */
  header?: ReactNode;
  /** Stays below the content. */
  footer?: ReactNode;
  /**
   * `scroll` puts the children in a scrolling column. `fill` gives them the whole area without
   * margins, for a page image or a virtualized list (see `useColumnStyle`).
   */
  layout?: 'scroll' | 'fill';
  /** The tab bar covers the bottom inset itself. */
  hasTabBar?: boolean;
  contentStyle?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Screen({
  header,
  footer,
  layout = 'scroll',
  hasTabBar = false,
  contentStyle,
  children,
}: ScreenProps): ReactNode {
  const insets = useSafeAreaInsets();
  const columnStyle = useColumnStyle();
  const { edgePadding } = useWindowLayout();
  const screenStyle = {
    backgroundColor: usePalette().background,
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: hasTabBar ? 0 : insets.bottom,
  };
  return (
    <View style={[styles.fill, screenStyle]} {...useScreenFocus()}>
      {header && <View style={[columnStyle, { paddingVertical: edgePadding }]}>{header}</View>}
      {layout === 'fill' ? (
        <View style={[styles.fill, contentStyle]}>{children}</View>
      ) : (
        // An edge-to-edge Android window is not resized for the keyboard.
        <KeyboardAvoidingView
          behavior="padding"
          enabled={Platform.OS === 'android'}
          style={styles.fill}
        >
          <ScrollColumn
            automaticallyAdjustKeyboardInsets
            contentContainerStyle={[styles.scrollContent, columnStyle, contentStyle]}
          >
            {children}
          </ScrollColumn>
        </KeyboardAvoidingView>
      )}
      {footer && (
        <View style={[styles.footer, columnStyle, { paddingBottom: edgePadding }]}>{footer}</View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  scrollContent: { flexGrow: 1, gap: spacing.sm, paddingBottom: spacing.lg },
  footer: { gap: spacing.sm, paddingTop: spacing.xs },
});
