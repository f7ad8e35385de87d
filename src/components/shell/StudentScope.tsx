import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';

import { useActiveProfile } from '../../hooks/useProfiles';
import { StudentContext } from '../../hooks/useStudent';

/** Provides the active student, or returns to the profile picker when there is none. */
export function StudentScope({ children }: { children: ReactNode }): ReactNode {
  const student = useActiveProfile();
  if (!student) return <Redirect href="/" />;
  // The key discards all screen state when the student changes.
  return (
    <StudentContext key={student.id} value={student}>
      {children}
    </StudentContext>
  );
}
