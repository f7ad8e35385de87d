import { useState } from 'react';
import { shallow } from 'zustand/shallow';

import { requestPersistentStorage } from '../lib/platform/persistentStorage';
import { studentNameSchema } from '../lib/profile/studentName';
import {
  addProfile,
  getDefaultProfileFields,
  type ProfileFields,
  type StudentProfile,
  updateProfile,
} from '../lib/store/profiles';
import { useProfiles } from './useProfiles';
import { useServices } from './useServices';

export interface ProfileForm {
  fields: ProfileFields;
  nameError: string | undefined;
  isSaved: boolean;
  hasUnsavedChanges: boolean;
  changeFields: (changes: Partial<ProfileFields>) => void;
  /** Returns false when the name is invalid or the write failed. */
  saveProfile: () => boolean;
}

/** Edits `profile`, or a new profile when it is undefined. */
export function useProfileForm(profile: StudentProfile | undefined): ProfileForm {
  const { database } = useServices();
  const profiles = useProfiles();
  const [defaultFields] = useState(() => getDefaultProfileFields(profiles));
  // Only the changed fields are written, so another tab's edits to the others are kept.
  const [changes, setChanges] = useState<Partial<ProfileFields>>({});
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const [isSaved, setIsSaved] = useState(false);

  const storedFields = profile ?? defaultFields;
  const fields = { ...storedFields, ...changes };
  const nameResult = studentNameSchema.safeParse(fields.name);
  const isNameChecked = wasSubmitted || fields.name.trim() !== '';

  function changeFields(newChanges: Partial<ProfileFields>): void {
    const { cardColor } = newChanges;
    const isTrackerLinked = cardColor !== undefined && fields.trackerColor === fields.cardColor;
    setChanges({ ...changes, ...(isTrackerLinked && { trackerColor: cardColor }), ...newChanges });
  }

  function saveProfile(): boolean {
    if (isSaved) return true;
    setWasSubmitted(true);
    if (!nameResult.success) return false;
    const name = nameResult.data;
    const isWritten = profile
      ? updateProfile(database, profile.id, { ...changes, name })
      : addProfile(database, { ...fields, name }) !== null;
    requestPersistentStorage();
    setIsSaved(isWritten);
    return isWritten;
  }

  return {
    fields,
    nameError: isNameChecked ? nameResult.error?.issues[0].message : undefined,
    isSaved,
    hasUnsavedChanges: !isSaved && !shallow(fields, storedFields),
    changeFields,
    saveProfile,
  };
}
