import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import {
  borderWidths,
  controlSizes,
  cornerRadii,
  layoutSizes,
  spacing,
} from '../../design/dimensions';
import type { IconName } from '../../design/icons';
import { usePalette } from '../../hooks/usePalette';
import { useStudent } from '../../hooks/useStudent';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { sessionStore } from '../../lib/store/session';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';

const MAX_LABEL_SCALE = 1.5;

interface TabProps {
  label: string;
  icon: IconName;
  isSelected: boolean;
  onPress: () => void;
}

function Tab({ label, icon, isSelected, onPress }: TabProps): ReactNode {
  const { cardColor } = useStudent();
  const { isShort } = useWindowLayout();
  const indicatorColor = { backgroundColor: isSelected ? cardColor : 'transparent' };
  // A short window has the label beside the icon, on the indicator.
  const selectedColor = isShort ? 'cardText' : 'text';
  const labelText = (
    <AppText
      variant="caption"
      isBold={isSelected}
      color={isSelected ? selectedColor : 'secondaryText'}
      maxScale={MAX_LABEL_SCALE}
    >
      {label}
    </AppText>
  );
  return (
    <Touchable
      role="tab"
      label={label}
      aria-selected={isSelected}
      onPress={onPress}
      style={styles.tab}
    >
      <View style={[styles.indicator, indicatorColor]}>
        <Icon name={icon} color={isSelected ? 'cardText' : 'secondaryText'} />
        {isShort && labelText}
      </View>
      {!isShort && labelText}
    </Touchable>
  );
}

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const palette = usePalette();
  const isGateOpen = useStore(sessionStore, (session) => session.isGateOpen);
  const selectedRouteName = state.routes[state.index].name;
  // The gate takes the whole screen.
  if (selectedRouteName === 'settings' && !isGateOpen) return null;

  const getRouteProps = (routeName: string): Pick<TabProps, 'isSelected' | 'onPress'> => ({
    isSelected: routeName === selectedRouteName,
    onPress: () => navigation.navigate(routeName),
  });
  const barStyle = {
    backgroundColor: palette.background,
    borderColor: palette.border,
    paddingBottom: insets.bottom,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  return (
    <View style={[styles.bar, barStyle]}>
      <View role="tablist" style={styles.tabList}>
        <Tab label="Read" icon="book-open" {...getRouteProps('read')} />
        <Tab label="Words" icon="credit-card" {...getRouteProps('words')} />
        <Tab
          label="Settings"
          icon={isGateOpen ? 'unlock' : 'lock'}
          {...getRouteProps('settings')}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { alignItems: 'center', borderTopWidth: borderWidths.hairline },
  tabList: { width: '100%', maxWidth: layoutSizes.maxContentWidth, flexDirection: 'row' },
  tab: {
    flex: 1,
    minHeight: controlSizes.childButton,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxs,
    paddingVertical: spacing.xs,
  },
  indicator: {
    minWidth: 64,
    height: 34,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    borderRadius: cornerRadii.pill,
    overflow: 'hidden',
  },
});
