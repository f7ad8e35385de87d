import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { cornerRadii, spacing } from '../../design/dimensions';
import { usePalette } from '../../hooks/usePalette';
import { useServices } from '../../hooks/useServices';
import { deletePage } from '../../lib/images/deletion';
import { openDialog } from '../../lib/store/dialog';
import type { PageCapture } from '../../lib/store/pages';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';

export const DELETE_BUTTON_WIDTH = 84;
const MAX_LABEL_SCALE = 1.4;

export function DeletePageButton({ page }: { page: PageCapture }): ReactNode {
  const services = useServices();

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await openDialog({
      title: 'Delete this page?',
      message: 'The picture goes away. Your words stay.',
      confirmLabel: 'Delete',
      cancelLabel: 'Cancel',
      isDestructive: true,
    });
    if (isConfirmed) await deletePage(services, page);
  }

  return (
    <Touchable
      label="Delete"
      onPress={() => void confirmDeletion()}
      style={[styles.button, { backgroundColor: usePalette().error }]}
    >
      <Icon name="trash-2" color="background" />
      <AppText variant="detail" color="background" maxScale={MAX_LABEL_SCALE}>
        Delete
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexGrow: 1,
    width: DELETE_BUTTON_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
    marginLeft: spacing.xs,
    borderRadius: cornerRadii.button,
    // The row clips this button, so a focus ring outside it would not show.
    outlineOffset: -spacing.xxs,
  },
});
