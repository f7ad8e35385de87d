import type { ReactNode } from 'react';

import { FadeStack } from '../../components/shell/FadeStack';
import { StudentScope } from '../../components/shell/StudentScope';

export default function ReaderLayout(): ReactNode {
  return (
    <StudentScope>
      <FadeStack />
    </StudentScope>
  );
}
