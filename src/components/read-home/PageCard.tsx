import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import { cornerRadii, spacing } from '../../design/dimensions';
import { useStoredImage } from '../../hooks/capture/useStoredImage';
import { useServices } from '../../hooks/useServices';
import { useStoredValue } from '../../hooks/useStoredValue';
import { useSurfaceStyle } from '../../hooks/useSurfaceStyle';
import { getThumbnailFileName } from '../../lib/images/pageFileNames';
import type { PageCapture } from '../../lib/store/pages';
import { openPageWordStore } from '../../lib/store/pageWords';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';

const THUMBNAIL_SIZE = { width: 54, height: 70 };
const MAX_TEXT_SCALE = 1.5;

interface PageCardProps {
  page: PageCapture;
  dateText: string;
  hasChevron: boolean;
}

export function PageCard({ page, dateText, hasChevron }: PageCardProps): ReactNode {
  const { database } = useServices();
  const surfaceStyle = useSurfaceStyle();
  const thumbnail = useStoredImage(getThumbnailFileName(page.localUri));
  const words = useStoredValue(openPageWordStore(database, page.studentId, page.id));
  const isMissing = thumbnail.status === 'missing';
  const detail = isMissing ? 'Picture gone' : words.join(', ');
  return (
    <Touchable
      label={[`Page from ${dateText}`, detail].filter(Boolean).join(', ')}
      feedback="fade"
      onPress={() => router.navigate(`/page/${page.id}`)}
      style={[styles.card, surfaceStyle]}
    >
      <View style={[styles.thumbnail, surfaceStyle]}>
        {thumbnail.status === 'ready' && (
          <Image source={{ uri: thumbnail.uri }} style={StyleSheet.absoluteFill} />
        )}
        {isMissing && <Icon name="alert-circle" color="secondaryText" />}
      </View>
      <View style={styles.labels}>
        <AppText numberOfLines={1} maxScale={MAX_TEXT_SCALE}>
          {dateText}
        </AppText>
        {detail !== '' && (
          <AppText
            variant="detail"
            color="secondaryText"
            numberOfLines={1}
            maxScale={MAX_TEXT_SCALE}
          >
            {detail}
          </AppText>
        )}
      </View>
      {hasChevron && <Icon name="chevron-right" color="secondaryText" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.xs,
    borderRadius: cornerRadii.button,
  },
  thumbnail: {
    ...THUMBNAIL_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: cornerRadii.key,
  },
  labels: { flex: 1, marginLeft: spacing.sm },
});
