import type { ReactNode } from 'react';

import type { Voice } from '../../../lib/phonics/voices';
import { displayToast } from '../../../lib/store/toast';
import { Icon } from '../../Icon';
import { ListGroup } from '../../ListGroup';
import { ListRow } from '../../ListRow';

interface NoVoiceNoticeProps {
  reloadVoices: () => Promise<Voice[]>;
}

export function NoVoiceNotice({ reloadVoices }: NoVoiceNoticeProps): ReactNode {
  async function checkVoices(): Promise<void> {
    if ((await reloadVoices()).length === 0) displayToast('Still no voice found', 'error');
  }

  return (
    <ListGroup>
      <ListRow
        leading={<Icon name="volume-x" />}
        title="No offline English voice"
        subtitle="Single sounds still play, but chunks and words are silent. Add an English voice in this device’s text-to-speech settings."
      />
      <ListRow title="Check again" trailingIcon="refresh-cw" onPress={() => void checkVoices()} />
    </ListGroup>
  );
}
