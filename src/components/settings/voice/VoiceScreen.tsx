import type { ReactNode } from 'react';

import { useServices } from '../../../hooks/useServices';
import { useStoredValue } from '../../../hooks/useStoredValue';
import { useAudioPreview } from '../../../hooks/voice/useAudioPreview';
import { openSettingsStore, updateSettings } from '../../../lib/store/settings';
import { ListGroup } from '../../ListGroup';
import { Screen } from '../../Screen';
import { ScreenHeader } from '../../ScreenHeader';
import { Section } from '../../Section';
import { SwitchRow } from '../../SwitchRow';
import { SoundGrid } from './SoundGrid';
import { VoicePicker } from './VoicePicker';

export function VoiceScreen(): ReactNode {
  const { database } = useServices();
  const settings = useStoredValue(openSettingsStore(database));
  const preview = useAudioPreview();
  return (
    <Screen header={<ScreenHeader title="Voice and sounds" exitButton="back" />}>
      <Section title="Voice">
        <VoicePicker
          voiceId={settings.voiceId}
          preview={preview}
          onChange={(voiceId) => updateSettings(database, { voiceId })}
        />
      </Section>
      <ListGroup>
        <SwitchRow
          title="Pure sounds"
          subtitle="Say “sss”, not “suh”, using Wordsill’s own clip for every sound"
          value={settings.usePureSounds}
          onChange={(usePureSounds) => updateSettings(database, { usePureSounds })}
        />
      </ListGroup>
      <Section title="Vowel sounds · tap to hear">
        <SoundGrid category="vowel" preview={preview} />
      </Section>
      <Section title="Consonant sounds">
        <SoundGrid category="consonant" preview={preview} />
      </Section>
    </Screen>
  );
}
