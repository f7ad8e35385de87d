import { type ReactNode, useContext } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../design/dimensions';
import { AudienceContext } from '../hooks/useTextStyle';
import { AppText } from './AppText';

export function SectionTitle({ children }: { children: string }): ReactNode {
  const isForAdult = useContext(AudienceContext) === 'adult';
  return (
    <AppText
      role="heading"
      aria-level={2}
      variant={isForAdult ? 'caption' : 'body'}
      isBold={isForAdult}
      color="secondaryText"
      style={[styles.title, isForAdult && styles.adultTitle]}
    >
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({
  title: { marginTop: spacing.xs },
  adultTitle: { marginHorizontal: spacing.xxs, letterSpacing: 0.6, textTransform: 'uppercase' },
});
