import { useStore } from 'zustand';

import { openProfileStore, type StudentProfile } from '../lib/store/profiles';
import { sessionStore } from '../lib/store/session';
import { useServices } from './useServices';
import { useStoredValue } from './useStoredValue';

export function useProfiles(): StudentProfile[] {
  return useStoredValue(openProfileStore(useServices().database));
}

/** Returns the profile picked at launch; undefined on the picker, or once it has been deleted. */
export function useActiveProfile(): StudentProfile | undefined {
  const activeStudentId = useStore(sessionStore, (state) => state.activeStudentId);
  return useProfiles().find((profile) => profile.id === activeStudentId);
}
