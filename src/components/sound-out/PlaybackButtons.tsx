import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../design/dimensions';
import type { SoundOut } from '../../hooks/sound-out/useSoundOut';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { ToolButton } from '../ToolButton';

export function PlaybackButtons({ soundOut }: { soundOut: SoundOut }): ReactNode {
  const { isNarrow, isShort } = useWindowLayout();
  const isCompact = isNarrow || isShort;
  const style = [styles.button, !isCompact && styles.tallButton];
  return (
    <View style={[styles.row, { gap: isCompact ? spacing.xs : spacing.sm }]}>
      <ToolButton label="Replay" icon="rotate-ccw" onPress={soundOut.replaySteps} style={style} />
      <ToolButton
        label="Slower"
        icon="clock"
        isActive={soundOut.pace.isSlower}
        onPress={soundOut.toggleSlower}
        style={style}
      />
      <ToolButton
        label="Next step"
        icon="skip-forward"
        isRepeatable
        onPress={soundOut.playNextStep}
        style={style}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  button: { flex: 1, paddingHorizontal: 0 },
  tallButton: { paddingVertical: spacing.sm },
});
