import type { ReactNode } from 'react';

import { AdultArea } from '../../../components/gate/AdultArea';
import { SettingsScreen } from '../../../components/settings/SettingsScreen';

export default function SettingsRoute(): ReactNode {
  return (
    <AdultArea>
      <SettingsScreen />
    </AdultArea>
  );
}
