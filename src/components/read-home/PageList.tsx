import { useFocusEffect } from 'expo-router';
import { type ReactNode, useCallback, useMemo, useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { spacing } from '../../design/dimensions';
import { useColumnStyle } from '../../hooks/useColumnStyle';
import { useServices } from '../../hooks/useServices';
import { useStoredValue } from '../../hooks/useStoredValue';
import { useStudent } from '../../hooks/useStudent';
import { openPageStore } from '../../lib/store/pages';
import { EmptyPageList } from './EmptyPageList';
import { PageListTitle } from './PageListTitle';
import { PageRow } from './PageRow';

/** Rows are mounted within this many screen heights, centred on the visible one. */
const WINDOW_SIZE = 5;
/** As many as mount within one frame. */
const BATCH_ROW_COUNT = 2;

/** The active student's pages, newest first, scrolling together with `header`. */
export function PageList({ header }: { header: ReactNode }): ReactNode {
  const { database } = useServices();
  const storedPages = useStoredValue(openPageStore(database, useStudent().id));
  const pages = useMemo(() => [...storedPages].reverse(), [storedPages]);
  const currentTime = database.getCurrentTime();
  const [isEditing, setIsEditing] = useState(false);
  const [swipedPageId, setSwipedPageId] = useState<string | null>(null);

  const selectSwipedPage = useCallback((pageId: string | null) => {
    setIsEditing(false);
    setSwipedPageId(pageId);
  }, []);
  useFocusEffect(useCallback(() => () => selectSwipedPage(null), [selectSwipedPage]));

  function toggleEditing(): void {
    setIsEditing(!isEditing);
    setSwipedPageId(null);
  }

  return (
    <FlatList
      data={pages}
      windowSize={WINDOW_SIZE}
      maxToRenderPerBatch={BATCH_ROW_COUNT}
      contentContainerStyle={[styles.content, useColumnStyle()]}
      ListHeaderComponent={
        <>
          {header}
          {pages.length > 0 && <PageListTitle isEditing={isEditing} onToggle={toggleEditing} />}
        </>
      }
      ListEmptyComponent={EmptyPageList}
      renderItem={({ item: page }) => (
        <PageRow
          page={page}
          currentTime={currentTime}
          isDeleteVisible={isEditing || page.id === swipedPageId}
          onSwipe={selectSwipedPage}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingBottom: spacing.sm },
});
