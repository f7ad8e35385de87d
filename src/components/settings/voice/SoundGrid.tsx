import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../../design/dimensions';
import type { AudioPreview } from '../../../hooks/voice/useAudioPreview';
import { type Sound, SOUNDS } from '../../../lib/phonics/phonemes';
import { SoundTile } from './SoundTile';

interface SoundGridProps {
  category: Sound['category'];
  preview: AudioPreview;
}

export function SoundGrid({ category, preview }: SoundGridProps): ReactNode {
  function playSound({ phoneme, exampleWord }: Sound): void {
    void preview.playPreview(phoneme, [
      { kind: 'phonemes', phonemes: phoneme.split(' ') },
      { kind: 'text', text: exampleWord },
    ]);
  }

  return (
    <View style={styles.grid}>
      {SOUNDS.filter((sound) => sound.category === category).map((sound) => (
        <View key={sound.phoneme} style={styles.cell}>
          <SoundTile
            sound={sound}
            isPlaying={preview.playingId === sound.phoneme}
            onPress={() => playSound(sound)}
          />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xxs },
  // Four to a row; with large text a cell widens to its word and the row wraps sooner.
  cell: { flexGrow: 1, minWidth: '24.9%', padding: spacing.xxs },
});
