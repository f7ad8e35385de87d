import type { ReactNode } from 'react';

import { AdultArea } from '../../components/gate/AdultArea';
import { FadeStack } from '../../components/shell/FadeStack';

export default function AdultLayout(): ReactNode {
  return <FadeStack screenLayout={({ children }) => <AdultArea>{children}</AdultArea>} />;
}
