import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { cornerRadii, spacing } from '../../design/dimensions';
import type { IconName } from '../../design/icons';
import { useStudent } from '../../hooks/useStudent';
import { useSurfaceStyle } from '../../hooks/useSurfaceStyle';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Touchable, type TouchableProps } from '../Touchable';

const MAX_LABEL_SCALE = 1.5;
const TILE_HEIGHT = 116;
const LARGE_TILE_HEIGHT = 150;

interface SourceTileProps extends Pick<TouchableProps, 'label' | 'onPress'> {
  icon: IconName;
  isPrimary?: boolean;
}

function SourceTile({ icon, isPrimary = false, ...props }: SourceTileProps): ReactNode {
  const { cardColor } = useStudent();
  const { isNarrow, isShort } = useWindowLayout();
  const surfaceStyle = useSurfaceStyle(isPrimary ? cardColor : undefined);
  const color = isPrimary ? 'cardText' : 'text';
  const isLarge = isPrimary && !isShort;
  const fullHeight = isLarge ? LARGE_TILE_HEIGHT : TILE_HEIGHT;
  // A small window keeps room for the first page below.
  const minHeight = isNarrow || isShort ? 0 : fullHeight;
  return (
    <Touchable
      style={[styles.tile, surfaceStyle, { minHeight }, isLarge && styles.largeTile]}
      {...props}
    >
      <Icon name={icon} size={isLarge ? 'xxl' : 'xl'} color={color} />
      <AppText
        variant={isLarge ? 'heading' : 'button'}
        isBold
        color={color}
        maxScale={MAX_LABEL_SCALE}
      >
        {props.label}
      </AppText>
    </Touchable>
  );
}

/** The three ways to get to a word. */
export function SourceButtons({ onPhotosPress }: { onPhotosPress: () => void }): ReactNode {
  return (
    <View style={styles.grid}>
      <SourceTile
        label="Camera"
        icon="camera"
        isPrimary
        onPress={() => router.navigate('/camera')}
      />
      <SourceTile label="Photos" icon="image" onPress={onPhotosPress} />
      <SourceTile label="Type" icon="type" onPress={() => router.navigate('/type')} />
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: {
    flexGrow: 1,
    flexBasis: '25%',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    padding: spacing.sm,
    borderRadius: cornerRadii.card,
  },
  largeTile: { flexBasis: '100%' },
});
