import type { ReactNode } from 'react';

import type { ProfileForm } from '../../hooks/useProfileForm';
import { keyboardLayoutOptions, phonicsModelOptions } from '../../lib/profile/profileOptions';
import { SPEECH_RATE_RANGE } from '../../lib/store/profiles';
import { ListGroup } from '../ListGroup';
import { ListRow } from '../ListRow';
import { Section } from '../Section';
import { SegmentedControl } from '../SegmentedControl';
import { SliderRow } from '../SliderRow';
import { PhonicsSampleRow } from './PhonicsSampleRow';
import { PhonogramSwitch } from './PhonogramSwitch';

export function PhonicsFields({ form }: { form: ProfileForm }): ReactNode {
  const { fields, changeFields } = form;
  return (
    <Section title="Phonics model">
      <SegmentedControl
        label="Phonics model"
        options={Object.values(phonicsModelOptions)}
        value={fields.phonicsModel}
        onChange={(phonicsModel) => changeFields({ phonicsModel })}
      />
      <ListGroup>
        <PhonicsSampleRow fields={fields} />
        <SliderRow
          title="Speech rate"
          valueText={`${Math.round(fields.speechRate * 100)}%`}
          range={SPEECH_RATE_RANGE}
          value={fields.speechRate}
          onChange={(speechRate) => changeFields({ speechRate })}
        />
        <PhonogramSwitch
          value={fields.phonogramsAsUnit}
          onChange={(phonogramsAsUnit) => changeFields({ phonogramsAsUnit })}
        />
        <ListRow title="Keyboard">
          <SegmentedControl
            label="Keyboard"
            isCompact
            options={Object.values(keyboardLayoutOptions)}
            value={fields.keyboardLayout}
            onChange={(keyboardLayout) => changeFields({ keyboardLayout })}
          />
        </ListRow>
      </ListGroup>
    </Section>
  );
}
