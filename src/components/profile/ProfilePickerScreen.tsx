import { router, useFocusEffect } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../../design/dimensions';
import { MAX_TITLE_SCALE } from '../../design/typography';
import { useProfiles } from '../../hooks/useProfiles';
import { allowWebUpdates } from '../../lib/platform/serviceWorker';
import type { StudentProfile } from '../../lib/store/profiles';
import { setActiveStudentId } from '../../lib/store/session';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Logo } from '../Logo';
import { Screen } from '../Screen';
import { ProfileGrid } from './ProfileGrid';

function clearActiveStudent(): void {
  setActiveStudentId(null);
}

function selectProfile(profile: StudentProfile): void {
  setActiveStudentId(profile.id);
  router.navigate('/read');
}

function openProfileEditor(): void {
  router.navigate('/settings/profile');
}

export function ProfilePickerScreen(): ReactNode {
  const profiles = useProfiles();
  // Browser history on either side of the picker then cannot reopen a previous student's screens.
  useFocusEffect(clearActiveStudent);
  useFocusEffect(allowWebUpdates);

  if (profiles.length > 0) {
    return (
      <Screen
        layout="fill"
        footer={<Button label="Add" icon="lock" variant="secondary" onPress={openProfileEditor} />}
      >
        <ProfileGrid profiles={profiles} onSelect={selectProfile} />
      </Screen>
    );
  }
  return (
    <Screen
      contentStyle={styles.welcome}
      footer={<Button label="Add" icon="plus" onPress={openProfileEditor} />}
    >
      <Logo size="large" />
      <AppText role="heading" variant="display" maxScale={MAX_TITLE_SCALE}>
        Wordsill
      </AppText>
      <AppText color="secondaryText" isCentered>
        Ask a grown-up to add a reader
      </AppText>
    </Screen>
  );
}

const styles = StyleSheet.create({
  welcome: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingTop: spacing.lg,
    paddingBottom: 0,
  },
});
