import type { ReactNode } from 'react';

import { useProfiles } from '../../hooks/useProfiles';
import { useServices } from '../../hooks/useServices';
import { useStudent } from '../../hooks/useStudent';
import { keyboardLayoutOptions, phonicsModelOptions } from '../../lib/profile/profileOptions';
import { type StudentProfile, updateProfile } from '../../lib/store/profiles';
import { ListGroup } from '../ListGroup';
import { Avatar } from '../profile/Avatar';
import { PhonogramSwitch } from '../profile/PhonogramSwitch';
import { Screen } from '../Screen';
import { ScreenHeader } from '../ScreenHeader';
import { Section } from '../Section';
import { LinkRow } from './LinkRow';
import { TeacherSection } from './TeacherSection';

function formatProfileSummary({ phonicsModel, keyboardLayout }: StudentProfile): string {
  return `${phonicsModelOptions[phonicsModel].label} · ${keyboardLayoutOptions[keyboardLayout].label}`;
}

export function SettingsScreen(): ReactNode {
  const { database } = useServices();
  const student = useStudent();
  const profiles = useProfiles();
  return (
    <Screen hasTabBar header={<ScreenHeader title="Settings" />}>
      <Section title="Profiles">
        <ListGroup>
          {profiles.map((profile) => (
            <LinkRow
              key={profile.id}
              title={profile.name}
              subtitle={formatProfileSummary(profile)}
              leading={<Avatar profile={profile} />}
              href={{ pathname: '/settings/profile', params: { id: profile.id } }}
            />
          ))}
          <LinkRow title="Add a reader" trailingIcon="plus" href="/settings/profile" />
        </ListGroup>
      </Section>
      <Section title={`Sounding out · ${student.name}`}>
        <ListGroup>
          <PhonogramSwitch
            value={student.phonogramsAsUnit}
            onChange={(phonogramsAsUnit) =>
              updateProfile(database, student.id, { phonogramsAsUnit })
            }
          />
        </ListGroup>
      </Section>
      <TeacherSection />
      <Section title="This device">
        <ListGroup>
          <LinkRow title="Voice and sounds" href="/settings/voice" />
          <LinkRow title="Privacy and credits" href="/settings/privacy" />
        </ListGroup>
      </Section>
    </Screen>
  );
}
