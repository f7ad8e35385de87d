import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { spacing } from '../../design/dimensions';
import type { CuePlayer } from '../../lib/phonics/cues/cuePlayer';
import { AppText } from '../AppText';
import { Icon } from '../Icon';

const MAX_TEXT_SCALE = 1.25;

export const NO_VOICE_NOTICE = 'No voice on this device';

/** Its row is always there, so the notice does not move the word when it appears. */
export function VoiceNotice({ player }: { player: CuePlayer }): ReactNode {
  const isVoiceUnavailable = useStore(player.store, (state) => state.isVoiceUnavailable);
  return (
    <View aria-live="polite" style={styles.notice}>
      {isVoiceUnavailable && (
        <>
          <Icon name="volume-x" size="sm" color="secondaryText" />
          <AppText variant="caption" color="secondaryText" maxScale={MAX_TEXT_SCALE}>
            {NO_VOICE_NOTICE}
          </AppText>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    height: spacing.lg,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
  },
});
