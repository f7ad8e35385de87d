import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { controlSizes, spacing } from '../../design/dimensions';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { SectionTitle } from '../SectionTitle';
import { Touchable } from '../Touchable';

interface PageListTitleProps {
  isEditing: boolean;
  onToggle: () => void;
}

/** Its Edit button shows every row's Delete button, as the alternative to a swipe. */
export function PageListTitle({ isEditing, onToggle }: PageListTitleProps): ReactNode {
  const label = isEditing ? 'Done' : 'Edit';
  return (
    <View style={styles.row}>
      <SectionTitle>My pages</SectionTitle>
      <Touchable label={label} onPress={onToggle} style={styles.button}>
        <Icon name={isEditing ? 'check' : 'edit-2'} size="sm" />
        <AppText>{label}</AppText>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginBottom: spacing.xxs,
  },
  button: {
    minHeight: controlSizes.childButton,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingTop: spacing.xs,
    paddingLeft: spacing.md,
  },
});
