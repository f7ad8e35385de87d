import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../../../design/dimensions';
import { AppText } from '../../AppText';
import { ListRow } from '../../ListRow';

interface NoticeRowProps {
  title: string;
  description: string;
  text: string;
}

export function NoticeRow({ title, description, text }: NoticeRowProps): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <>
      <ListRow
        title={title}
        subtitle={description}
        trailingIcon={isExpanded ? 'chevron-up' : 'chevron-down'}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && (
        <AppText variant="caption" color="secondaryText" selectable style={styles.text}>
          {text}
        </AppText>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  text: { paddingBottom: spacing.md },
});
