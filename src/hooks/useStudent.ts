import { createContext, useContext } from 'react';

import type { StudentProfile } from '../lib/store/profiles';

export const StudentContext = createContext<StudentProfile | null>(null);

/** Returns the active student, who always exists in the `(reader)` routes. */
export function useStudent(): StudentProfile {
  const student = useContext(StudentContext);
  if (!student) throw new Error('useStudent was called outside the (reader) routes');
  return student;
}
