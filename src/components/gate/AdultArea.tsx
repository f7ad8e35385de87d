import { useIsFocused } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { AudienceContext } from '../../hooks/useTextStyle';
import { sessionStore } from '../../lib/store/session';
import { GateScreen } from './GateScreen';

/** Shows the adult gate in place of `children` while it is locked. */
export function AdultArea({ children }: { children: ReactNode }): ReactNode {
  const isFocused = useIsFocused();
  const isGateOpen = useStore(sessionStore, (state) => state.isGateOpen);
  // A screen that locks while in use stays mounted but hidden, so its unsaved input survives.
  const [wasMounted, setWasMounted] = useState(isGateOpen);
  const isMounted = isGateOpen || (wasMounted && isFocused);
  if (isMounted !== wasMounted) setWasMounted(isMounted);

  return (
    <AudienceContext value="adult">
      {isMounted && <View style={isGateOpen ? styles.content : styles.hidden}>{children}</View>}
      {!isGateOpen && isFocused && <GateScreen />}
    </AudienceContext>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  hidden: { display: 'none' },
});
