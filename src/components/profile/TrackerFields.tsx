import type { ReactNode } from 'react';

import type { ProfileForm } from '../../hooks/useProfileForm';
import { TRACKER_HEIGHT_RANGE, TRACKER_OPACITY_RANGE } from '../../lib/store/profiles';
import { ListGroup } from '../ListGroup';
import { Section } from '../Section';
import { SliderRow } from '../SliderRow';
import { ColorPicker } from './ColorPicker';
import { TrackerPreview } from './TrackerPreview';

export function TrackerFields({ form }: { form: ProfileForm }): ReactNode {
  const { fields, changeFields } = form;
  return (
    <>
      <Section title="Tracker card">
        <ListGroup>
          <TrackerPreview fields={fields} />
          <SliderRow
            title="Opacity"
            valueText={`${Math.round(fields.trackerOpacity * 100)}%`}
            range={TRACKER_OPACITY_RANGE}
            value={fields.trackerOpacity}
            onChange={(trackerOpacity) => changeFields({ trackerOpacity })}
          />
          <SliderRow
            title="Height"
            valueText={`${fields.trackerHeight} points`}
            range={TRACKER_HEIGHT_RANGE}
            value={fields.trackerHeight}
            onChange={(trackerHeight) => changeFields({ trackerHeight })}
          />
        </ListGroup>
      </Section>
      <Section title="Tracker colour">
        <ColorPicker
          label="Tracker colour"
          value={fields.trackerColor}
          onChange={(trackerColor) => changeFields({ trackerColor })}
        />
      </Section>
    </>
  );
}
