import { lightFormat } from 'date-fns/lightFormat';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { controlSizes, spacing } from '../../design/dimensions';
import { useServices } from '../../hooks/useServices';
import type { Delivery } from '../../lib/reports/delivery';
import { openDialog } from '../../lib/store/dialog';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { ListRow } from '../ListRow';
import { Touchable } from '../Touchable';
import { DeliveryBadge } from './DeliveryBadge';

interface DeliveryRowProps {
  title: string;
  /** The subtitle while there is no delay or failure to explain. */
  description: string;
  /** Null for a record that no adult has sent yet. */
  delivery: Delivery | null;
  /** The question that confirms `onRemove`. */
  removalTitle: string;
  onRetry: () => void;
  onRemove: () => void;
}

function formatProblem(
  { state, lastError, nextAttemptAt }: Delivery,
  isOffline: boolean,
): string | null {
  if (state === 'failed') return `Failed: ${lastError}`;
  if (state !== 'queued') return null;
  if (isOffline) return 'Sends when you are back online';
  return nextAttemptAt && `Trying again at ${lightFormat(nextAttemptAt, 'HH:mm')}: ${lastError}`;
}

/** A report or a missing word, with its progress through the send queue. */
export function DeliveryRow({
  title,
  description,
  delivery,
  removalTitle,
  onRetry,
  onRemove,
}: DeliveryRowProps): ReactNode {
  const { isOffline } = useStore(useServices().sendQueue.networkStore);
  const state = delivery?.state;

  async function confirmRemoval(): Promise<void> {
    const isConfirmed = await openDialog({
      title: removalTitle,
      message: 'It will not be sent.',
      confirmLabel: 'Remove',
      cancelLabel: 'Cancel',
      isDestructive: true,
    });
    if (isConfirmed) onRemove();
  }

  return (
    <View role="group" aria-label={title}>
      <ListRow
        title={title}
        subtitle={(delivery && formatProblem(delivery, isOffline)) ?? description}
        subtitleColor={state === 'failed' ? 'error' : 'secondaryText'}
      >
        <View style={styles.actions}>
          {state === 'failed' ? (
            <Touchable label="Retry" onPress={onRetry} style={styles.action}>
              <AppText variant="button">Retry</AppText>
            </Touchable>
          ) : (
            state && <DeliveryBadge state={state} />
          )}
          {state !== 'sending' && state !== 'sent' && (
            <Touchable
              label="Remove"
              onPress={() => void confirmRemoval()}
              style={[styles.action, styles.removal]}
            >
              <Icon name="trash-2" size="sm" color="secondaryText" />
            </Touchable>
          )}
        </View>
      </ListRow>
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', alignItems: 'center' },
  removal: { marginRight: -spacing.sm },
  action: {
    minWidth: controlSizes.minTarget,
    minHeight: controlSizes.minTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
