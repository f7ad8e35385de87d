import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { controlSizes, cornerRadii } from '../../design/dimensions';
import { useStudent } from '../../hooks/useStudent';
import { ScreenHeader } from '../ScreenHeader';
import { Touchable } from '../Touchable';
import { Avatar } from './Avatar';

/** A tab's title, with the avatar that returns to the profile picker. */
export function ReaderHeader({ title }: { title: string }): ReactNode {
  const student = useStudent();
  return (
    <ScreenHeader title={title}>
      <Touchable label="Change reader" onPress={() => router.dismissTo('/')} style={styles.button}>
        <Avatar profile={student} diameter={controlSizes.roundButton} />
      </Touchable>
    </ScreenHeader>
  );
}

const styles = StyleSheet.create({
  button: { borderRadius: cornerRadii.pill },
});
