import { useState } from 'react';

import { emailSchema } from '../../lib/api/schemas';
import { openSettingsStore, updateSettings } from '../../lib/store/settings';
import { useServices } from '../useServices';
import { useStoredValue } from '../useStoredValue';

interface TeacherEmailField {
  text: string;
  errorMessage: string | undefined;
  changeText(text: string): void;
  /** Returns the normalized address, or null after setting `errorMessage`. */
  validateEmail(): string | null;
}

/** The text is saved as it is typed, so leaving the screen never loses it. */
export function useTeacherEmail(): TeacherEmailField {
  const { database } = useServices();
  const text = useStoredValue(openSettingsStore(database)).teacherEmail;
  const [isErrorShown, setIsErrorShown] = useState(false);
  const { data: email = null, error } = emailSchema.safeParse(text);

  function changeText(teacherEmail: string): void {
    updateSettings(database, { teacherEmail });
  }

  function validateEmail(): string | null {
    setIsErrorShown(email === null);
    if (email !== null && email !== text) changeText(email);
    return email;
  }

  const errorMessage = isErrorShown ? error?.issues[0].message : undefined;
  return { text, errorMessage, changeText, validateEmail };
}
