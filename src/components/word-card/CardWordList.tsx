import type { ReactElement, ReactNode } from 'react';
import { SectionList, StyleSheet, View } from 'react-native';

import { spacing } from '../../design/dimensions';
import type { IconName } from '../../design/icons';
import { useColumnStyle } from '../../hooks/useColumnStyle';
import type { CardWord } from '../../lib/store/cardWords';
import { SectionTitle } from '../SectionTitle';
import { CardWordRow } from './CardWordRow';

/** Fills the tallest tablet in the first render. */
const INITIAL_ROW_COUNT = 18;
/** In screen heights. */
const RENDER_WINDOW_SIZE = 7;

interface CardSection {
  title: string;
  icon: IconName;
  data: CardWord[];
}

interface CardWordListProps {
  /** An empty section is omitted. */
  sections: CardSection[];
  header?: ReactElement;
  onPressWord: (cardWord: CardWord) => void;
}

export function CardWordList({ sections, header, onPressWord }: CardWordListProps): ReactNode {
  const spellings = sections.flatMap(({ data }) => data.map((cardWord) => cardWord.displayWord));
  return (
    <SectionList<CardWord, CardSection>
      sections={sections.filter(({ data }) => data.length > 0)}
      initialNumToRender={INITIAL_ROW_COUNT}
      windowSize={RENDER_WINDOW_SIZE}
      stickySectionHeadersEnabled={false}
      contentContainerStyle={[useColumnStyle(), styles.content]}
      ListHeaderComponent={header}
      renderSectionHeader={({ section }) => (
        <View style={styles.sectionHeader}>
          <SectionTitle>{section.title}</SectionTitle>
        </View>
      )}
      renderItem={({ item, index, section }) => (
        <CardWordRow
          cardWord={item}
          icon={section.icon}
          isFirst={index === 0}
          isLast={index === section.data.length - 1}
          isAmbiguous={
            spellings.indexOf(item.displayWord) !== spellings.lastIndexOf(item.displayWord)
          }
          onPress={onPressWord}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: spacing.sm },
  sectionHeader: { paddingBottom: spacing.xs },
});
