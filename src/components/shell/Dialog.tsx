import type { ReactNode } from 'react';
import { Modal, ScrollView, StyleSheet, View } from 'react-native';

import { borderWidths, cornerRadii, layoutSizes, spacing } from '../../design/dimensions';
import { usePalette } from '../../hooks/usePalette';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import type { DialogOptions } from '../../lib/store/dialog';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { ButtonRow } from '../ButtonRow';
import { DoubleTapGuard } from './DoubleTapGuard';

const MAX_TEXT_SCALE = 1.5;

interface DialogProps extends DialogOptions {
  onClose: (isConfirmed: boolean) => void;
}

export function Dialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
  onClose,
}: DialogProps): ReactNode {
  const palette = usePalette();
  const cardColors = { backgroundColor: palette.dialogSurface, borderColor: palette.border };
  const paddingVertical = useWindowLayout().isShort ? spacing.lg : spacing.xxl;
  return (
    <Modal
      aria-label={title}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      onRequestClose={() => onClose(false)}
    >
      <View style={[styles.backdrop, { backgroundColor: palette.dialogScrim, paddingVertical }]}>
        <ScrollView style={[styles.card, cardColors]} contentContainerStyle={styles.content}>
          <AppText role="heading" variant="heading" maxScale={MAX_TEXT_SCALE}>
            {title}
          </AppText>
          {message !== undefined && (
            <AppText color="secondaryText" maxScale={MAX_TEXT_SCALE}>
              {message}
            </AppText>
          )}
          <ButtonRow>
            {cancelLabel !== undefined && (
              <Button
                label={cancelLabel}
                icon="x"
                variant="secondary"
                onPress={() => onClose(false)}
              />
            )}
            <Button
              label={confirmLabel}
              icon={isDestructive ? 'trash-2' : 'check'}
              variant={isDestructive ? 'destructive' : 'primary'}
              onPress={() => onClose(true)}
            />
          </ButtonRow>
        </ScrollView>
      </View>
      <DoubleTapGuard />
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
  },
  card: {
    flexGrow: 0,
    width: '100%',
    maxWidth: layoutSizes.maxDialogWidth,
    borderRadius: cornerRadii.card,
    borderWidth: borderWidths.hairline,
  },
  content: { gap: spacing.md, padding: spacing.lg },
});
