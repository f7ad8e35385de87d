import { type ReactNode, useState } from 'react';

import type { AudioPreview } from '../../../hooks/voice/useAudioPreview';
import { useVoices } from '../../../hooks/voice/useVoices';
import { formatVoiceAccent, formatVoiceName } from '../../../lib/phonics/voiceLabels';
import { findActiveVoice, type Voice } from '../../../lib/phonics/voices';
import { AppText } from '../../AppText';
import { Button } from '../../Button';
import { Icon } from '../../Icon';
import { ListGroup } from '../../ListGroup';
import { ListRow } from '../../ListRow';
import { NoVoiceNotice } from './NoVoiceNotice';

const COLLAPSED_VOICE_COUNT = 3;
const SAMPLE_TEXT = 'Hello! Let us sound out a word together.';

interface VoicePickerProps {
  voiceId: string | null;
  preview: AudioPreview;
  onChange: (voiceId: string) => void;
}

export function VoicePicker({ voiceId, preview, onChange }: VoicePickerProps): ReactNode {
  const { voices, reloadVoices } = useVoices();
  const [isExpanded, setIsExpanded] = useState(false);

  if (!voices) {
    return (
      <ListGroup>
        <ListRow title="Looking for voices…" />
      </ListGroup>
    );
  }
  if (voices.length === 0) return <NoVoiceNotice reloadVoices={reloadVoices} />;

  const activeVoice = findActiveVoice(voices, voiceId);
  const visibleVoices = voices.filter(
    (voice, index) => isExpanded || index < COLLAPSED_VOICE_COUNT || voice === activeVoice,
  );

  function selectVoice({ id }: Voice): void {
    onChange(id);
    void preview.playPreview(id, [{ kind: 'text', text: SAMPLE_TEXT }]);
  }

  return (
    <>
      <ListGroup role="radiogroup" aria-label="Voice">
        {visibleVoices.map((voice) => (
          <ListRow
            key={voice.id}
            role="radio"
            aria-checked={voice === activeVoice}
            title={formatVoiceName(voice)}
            subtitle={formatVoiceAccent(voice)}
            leading={<Icon name={preview.playingId === voice.id ? 'volume-2' : 'play-circle'} />}
            trailingIcon={voice === activeVoice ? 'check' : undefined}
            onPress={() => selectVoice(voice)}
          />
        ))}
      </ListGroup>
      {visibleVoices.length < voices.length && (
        <Button
          variant="secondary"
          label={`Show all ${voices.length} voices`}
          onPress={() => setIsExpanded(true)}
        />
      )}
      <AppText variant="caption" color="secondaryText">
        Only voices that work offline are listed. An American one matches Wordsill’s dictionary
        best.
      </AppText>
    </>
  );
}
