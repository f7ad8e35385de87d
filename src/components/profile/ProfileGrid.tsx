import type { ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { layoutSizes, spacing } from '../../design/dimensions';
import { MAX_TITLE_SCALE } from '../../design/typography';
import { useColumnStyle } from '../../hooks/useColumnStyle';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import type { StudentProfile } from '../../lib/store/profiles';
import { AppText } from '../AppText';
import { Logo } from '../Logo';
import { ProfileTile } from './ProfileTile';

const TILE_GAP = spacing.sm;
const MIN_TILE_WIDTHS = { large: 160, small: 100 };
const MAX_LARGE_TILE_COUNT = 8;

interface ProfileGridProps {
  profiles: StudentProfile[];
  onSelect: (profile: StudentProfile) => void;
}

export function ProfileGrid({ profiles, onSelect }: ProfileGridProps): ReactNode {
  const { width, height, screenMargin, isShort } = useWindowLayout();
  const columnStyle = useColumnStyle();
  const gridWidth = Math.min(width, layoutSizes.maxContentWidth) - 2 * screenMargin + TILE_GAP;
  const minTileWidth = MIN_TILE_WIDTHS[profiles.length > MAX_LARGE_TILE_COUNT ? 'small' : 'large'];
  const columnCount = Math.max(2, Math.floor(gridWidth / (minTileWidth + TILE_GAP)));
  const sideLength = Math.floor(gridWidth / columnCount - TILE_GAP);
  return (
    <FlatList
      key={columnCount}
      data={profiles}
      numColumns={columnCount}
      initialNumToRender={Math.floor(height / (sideLength + TILE_GAP))}
      contentContainerStyle={[styles.content, columnStyle]}
      columnWrapperStyle={styles.row}
      ListHeaderComponent={
        <View style={[styles.header, isShort && styles.shortHeader]}>
          <Logo size="small" />
          <AppText role="heading" variant="title" maxScale={MAX_TITLE_SCALE} isCentered>
            Who is reading?
          </AppText>
        </View>
      }
      renderItem={({ item }) => (
        <ProfileTile profile={item} sideLength={sideLength} onPress={() => onSelect(item)} />
      )}
    />
  );
}

const styles = StyleSheet.create({
  content: { gap: TILE_GAP, paddingBottom: spacing.md },
  row: { justifyContent: 'center', gap: TILE_GAP },
  header: {
    alignItems: 'center',
    gap: spacing.md,
    paddingTop: spacing.xl,
    paddingBottom: spacing.md,
  },
  shortHeader: {
    flexDirection: 'row',
    justifyContent: 'center',
    paddingTop: spacing.md,
    paddingBottom: spacing.xxs,
  },
});
