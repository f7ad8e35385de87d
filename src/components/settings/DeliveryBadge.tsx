import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { cornerRadii, spacing } from '../../design/dimensions';
import { usePalette } from '../../hooks/usePalette';
import { AppText } from '../AppText';
import { Icon } from '../Icon';

const BADGES = {
  queued: { label: 'Queued', icon: 'clock', color: 'secondaryText' },
  sending: { label: 'Sending', icon: 'send', color: 'text' },
  sent: { label: 'Sent', icon: 'check', color: 'success' },
} as const;

export function DeliveryBadge({ state }: { state: keyof typeof BADGES }): ReactNode {
  const { label, icon, color } = BADGES[state];
  return (
    <View style={[styles.badge, { backgroundColor: usePalette().background }]}>
      <Icon name={icon} size="sm" color={color} />
      <AppText variant="caption" color={color} isBold>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xxs,
    marginVertical: spacing.xs,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.xxs,
    borderRadius: cornerRadii.pill,
  },
});
