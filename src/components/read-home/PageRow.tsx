import { memo, type ReactNode, useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { spacing } from '../../design/dimensions';
import { useSwipeAction } from '../../hooks/capture/useSwipeAction';
import { formatPageDate } from '../../lib/images/formatPageDate';
import type { PageCapture } from '../../lib/store/pages';
import { DELETE_BUTTON_WIDTH, DeletePageButton } from './DeletePageButton';
import { PageCard } from './PageCard';

const ACTION_WIDTH = DELETE_BUTTON_WIDTH + spacing.xs;

interface PageRowProps {
  page: PageCapture;
  currentTime: Date;
  isDeleteVisible: boolean;
  /** Receives the page's id after a swipe that shows Delete, and null after one that hides it. */
  onSwipe: (pageId: string | null) => void;
}

export const PageRow = memo(function PageRow({
  page,
  currentTime,
  isDeleteVisible,
  onSwipe,
}: PageRowProps): ReactNode {
  const { gesture, attachGuard, revealedWidth, isSwiping } = useSwipeAction(
    ACTION_WIDTH,
    isDeleteVisible,
    useCallback((isOpen) => onSwipe(isOpen ? page.id : null), [onSwipe, page.id]),
  );
  const actionStyle = useAnimatedStyle(() => ({ width: revealedWidth.get() }));

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View ref={attachGuard} testID="page-row" collapsable={false} style={styles.row}>
        <PageCard
          page={page}
          dateText={formatPageDate(page.createdAt, currentTime)}
          hasChevron={!isDeleteVisible}
        />
        <Animated.View style={[styles.action, actionStyle]}>
          {(isDeleteVisible || isSwiping) && <DeletePageButton page={page} />}
        </Animated.View>
      </View>
    </GestureDetector>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', marginBottom: spacing.sm },
  action: { overflow: 'hidden' },
});
