import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';

import { cornerRadii, iconSizes } from '../../design/dimensions';
import { durations } from '../../design/motion';
import { usePalette } from '../../hooks/usePalette';
import { useStudent } from '../../hooks/useStudent';
import type { Practice } from '../../hooks/word-card/usePractice';
import { SILENT_PART_INDEX, type Tile } from '../../lib/phonics/cues/planPractice';
import type { Size } from '../../lib/page/types';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';

const BORDER_WIDTH = 3;

interface PracticeTileProps {
  tile: Tile;
  size: Size;
  fontSize: number;
  practice: Practice;
}

export function PracticeTile({ tile, size, fontSize, practice }: PracticeTileProps): ReactNode {
  const palette = usePalette();
  const { cardColor } = useStudent();
  const { text, partIndex } = tile;
  const isSilent = partIndex === SILENT_PART_INDEX;
  const isTapped = !isSilent && partIndex < practice.nextPartIndex;
  const isNext = partIndex === practice.nextPartIndex;
  const label = (
    <AppText size={fontSize} maxScale={1} color={isTapped ? 'cardText' : 'text'}>
      {text}
    </AppText>
  );
  if (isSilent) return <View style={[styles.tile, size]}>{label}</View>;

  const colors = {
    backgroundColor: isTapped ? cardColor : palette.surface,
    borderColor: isNext ? palette.text : 'transparent',
  };
  return (
    <View>
      <Touchable
        label={text}
        isRepeatable
        onPress={() => practice.tapPart(partIndex)}
        style={[styles.tile, styles.button, size, colors]}
      >
        {label}
      </Touchable>
      {isNext && practice.isOutOfOrder && (
        <Animated.View
          testID="next-tile-pointer"
          entering={FadeInDown.duration(durations.fade)}
          style={styles.pointer}
        >
          <Icon name="arrow-up" size="lg" />
        </Animated.View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
  button: { borderWidth: BORDER_WIDTH, borderRadius: cornerRadii.button },
  pointer: { position: 'absolute', bottom: -iconSizes.lg - BORDER_WIDTH, alignSelf: 'center' },
});
