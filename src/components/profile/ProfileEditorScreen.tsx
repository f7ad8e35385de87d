import { router, useFocusEffect, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useCallback } from 'react';

import { useGoBack } from '../../hooks/useGoBack';
import { useProfiles } from '../../hooks/useProfiles';
import { sessionStore } from '../../lib/store/session';
import { ProfileEditor } from './ProfileEditor';

/** Edits the profile in the `id` parameter, or adds one when the parameter is absent. */
export function ProfileEditorScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id?: string }>();
  const profile = useProfiles().find((candidate) => candidate.id === id);
  const isDeleted = id !== undefined && !profile;
  const goBack = useGoBack();

  useFocusEffect(
    useCallback(() => {
      if (!isDeleted) return;
      if (sessionStore.getState().activeStudentId === id) router.dismissTo('/');
      else goBack();
    }, [id, isDeleted, goBack]),
  );

  return isDeleted ? null : <ProfileEditor key={id} profile={profile} />;
}
