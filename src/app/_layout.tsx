import type { ReactNode } from 'react';

import { AppShell } from '../components/shell/AppShell';
import { FadeStack } from '../components/shell/FadeStack';
import { SystemColorScheme } from '../components/shell/SystemColorScheme';

export { CrashScreen as ErrorBoundary } from '../components/shell/CrashScreen';

export default function RootLayout(): ReactNode {
  return (
    <SystemColorScheme>
      <AppShell>
        <FadeStack />
      </AppShell>
    </SystemColorScheme>
  );
}
