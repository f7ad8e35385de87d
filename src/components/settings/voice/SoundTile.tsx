import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { cornerRadii, spacing } from '../../../design/dimensions';
import { usePalette } from '../../../hooks/usePalette';
import { useSurfaceStyle } from '../../../hooks/useSurfaceStyle';
import type { Sound } from '../../../lib/phonics/phonemes';
import { AppText } from '../../AppText';
import { Touchable } from '../../Touchable';

interface SoundTileProps {
  sound: Sound;
  isPlaying: boolean;
  onPress: () => void;
}

export function SoundTile({ sound, isPlaying, onPress }: SoundTileProps): ReactNode {
  const { exampleWord, exampleGrapheme } = sound;
  const palette = usePalette();
  const surfaceStyle = useSurfaceStyle(isPlaying ? palette.text : undefined);
  const graphemeColor = isPlaying ? 'background' : 'text';
  const graphemeIndex = exampleWord.indexOf(exampleGrapheme);
  return (
    <Touchable
      label={`${exampleGrapheme} as in ${exampleWord}`}
      onPress={onPress}
      style={[styles.tile, surfaceStyle]}
    >
      <AppText audience="child" variant="heading" color={graphemeColor}>
        {exampleGrapheme}
      </AppText>
      <AppText
        audience="child"
        variant="caption"
        color={isPlaying ? 'background' : 'secondaryText'}
      >
        {exampleWord.slice(0, graphemeIndex)}
        <AppText audience="child" variant="caption" color={graphemeColor} isBold>
          {exampleGrapheme}
        </AppText>
        {exampleWord.slice(graphemeIndex + exampleGrapheme.length)}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    paddingHorizontal: spacing.xxs,
    paddingVertical: spacing.xs,
    borderRadius: cornerRadii.button,
  },
});
