import { openSettings } from 'expo-linking';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';

import { useGoBack } from '../../hooks/useGoBack';
import { displayToast } from '../../lib/store/toast';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { ListGroup } from '../ListGroup';
import { ListRow } from '../ListRow';
import { Screen } from '../Screen';
import { ScreenHeader } from '../ScreenHeader';
import { Section } from '../Section';

const STEPS = Platform.select({
  ios: [
    'Open the device’s settings with the button below.',
    'Turn on Camera.',
    'Come back to Wordsill.',
  ],
  android: [
    'Open the device’s settings with the button below.',
    'Choose Permissions, then Camera, and allow it.',
    'Come back to Wordsill.',
  ],
  default: [
    'Select the icon beside the web address, at the edge of this window.',
    'Find Camera, under Permissions or Website Settings, and allow it.',
    'Select Done below.',
  ],
});

export function CameraAccessScreen(): ReactNode {
  const goBack = useGoBack();

  // Leaving the app locks the gate, so the camera screen is the one to come back to.
  function openSystemSettings(): void {
    openSettings().then(goBack, () =>
      displayToast('Open the Settings app, and choose Wordsill.', 'error'),
    );
  }

  return (
    <Screen
      header={<ScreenHeader title="Allow the camera" exitButton="back" />}
      footer={
        Platform.OS === 'web' ? (
          <Button label="Done" icon="check" onPress={goBack} />
        ) : (
          <Button label="Open device settings" icon="external-link" onPress={openSystemSettings} />
        )
      }
    >
      <AppText color="secondaryText">
        Wordsill uses the camera only to photograph a page of a book. The photo stays on this
        device.
      </AppText>
      <Section title="How to allow it">
        <ListGroup>
          {STEPS.map((step, index) => (
            <ListRow key={step} title={step} leading={<AppText isBold>{index + 1}</AppText>} />
          ))}
        </ListGroup>
      </Section>
      <AppText variant="detail" color="secondaryText">
        On a school’s device, the camera may be turned off by whoever manages it. Photos and Type
        work without it.
      </AppText>
    </Screen>
  );
}
