import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import type { PendingLookup } from '../../hooks/sound-out/useWordLookup';
import { usePalette } from '../../hooks/usePalette';
import { Button } from '../Button';
import { ProblemScreen } from '../ProblemScreen';
import { Screen } from '../Screen';
import { ScreenHeader } from '../ScreenHeader';

/** The screen while the dictionary loads, or after it has failed to. */
export function LookupStatus({ lookup }: { lookup: PendingLookup }): ReactNode {
  const { secondaryText } = usePalette();
  if (lookup.status === 'failed') {
    return (
      <ProblemScreen
        icon="cloud-off"
        title="I could not open my dictionary"
        message="Try again, or ask a grown-up to check the internet."
      >
        <Button label="Try again" icon="refresh-cw" onPress={lookup.retryLookup} />
      </ProblemScreen>
    );
  }
  return (
    <Screen layout="fill" header={<ScreenHeader exitButton="close" />}>
      <ActivityIndicator
        aria-label="Finding the word"
        color={secondaryText}
        style={styles.spinner}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  spinner: { flex: 1 },
});
