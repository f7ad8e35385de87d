import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { palettes } from '../../design/colors';
import {
  borderWidths,
  cornerRadii,
  iconSizes,
  layoutSizes,
  spacing,
} from '../../design/dimensions';
import type { IconName } from '../../design/icons';
import { fontStyles } from '../../design/typography';
import { useWordLookup } from '../../hooks/sound-out/useWordLookup';
import { useStudent } from '../../hooks/useStudent';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { findClosestEntry } from '../../lib/phonics/pronunciation';
import type { CardWord } from '../../lib/store/cardWords';
import { AppText } from '../AppText';
import { FittedText } from '../FittedText';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';

const ROW_HEIGHT = 68;
const WORD_SIZE = fontStyles.child.title.size;
/** The card's padding, the icon and the gap before it. */
const RESERVED_WIDTH = 2 * spacing.lg + iconSizes.md + spacing.md;

interface CardWordRowProps {
  cardWord: CardWord;
  icon: IconName;
  isFirst: boolean;
  isLast: boolean;
  /** Another word on the card has the same spelling. */
  isAmbiguous: boolean;
  onPress: (cardWord: CardWord) => void;
}

function ExamplePhrase({ cardWord }: { cardWord: CardWord }): ReactNode {
  const lookup = useWordLookup(cardWord.displayWord);
  if (lookup.status !== 'loaded') return null;
  return (
    <AppText variant="detail" color="cardText">
      {findClosestEntry(lookup.entries, cardWord.pronunciation)?.examplePhrase}
    </AppText>
  );
}

/** One slice of the card; the first and the last have its rounded corners. */
export const CardWordRow = memo(function CardWordRow({
  cardWord,
  icon,
  isFirst,
  isLast,
  isAmbiguous,
  onPress,
}: CardWordRowProps): ReactNode {
  const { width, screenMargin } = useWindowLayout();
  const cardWidth = Math.min(width, layoutSizes.maxContentWidth) - 2 * screenMargin;
  const cardStyle = { backgroundColor: useStudent().cardColor };
  return (
    <View style={[styles.slice, cardStyle, isFirst && styles.first, isLast && styles.last]}>
      {!isFirst && <View style={styles.separator} />}
      <Touchable
        label={cardWord.displayWord}
        feedback="fade"
        onPress={() => onPress(cardWord)}
        style={styles.row}
      >
        <View style={styles.labels}>
          <FittedText size={WORD_SIZE} maxWidth={cardWidth - RESERVED_WIDTH} color="cardText">
            {cardWord.displayWord}
          </FittedText>
          {isAmbiguous && <ExamplePhrase cardWord={cardWord} />}
        </View>
        <Icon name={icon} color="cardText" />
      </Touchable>
    </View>
  );
});

const styles = StyleSheet.create({
  slice: { paddingHorizontal: spacing.sm },
  first: {
    paddingTop: spacing.xxs,
    borderTopLeftRadius: cornerRadii.card,
    borderTopRightRadius: cornerRadii.card,
  },
  last: {
    marginBottom: spacing.sm,
    paddingBottom: spacing.xxs,
    borderBottomLeftRadius: cornerRadii.card,
    borderBottomRightRadius: cornerRadii.card,
  },
  row: {
    minHeight: ROW_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.sm,
  },
  // A card is light in both color schemes.
  separator: {
    height: borderWidths.hairline,
    marginHorizontal: spacing.sm,
    backgroundColor: palettes.light.border,
  },
  labels: { flex: 1, paddingVertical: spacing.xs },
});
