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

/** A longer list of profiles goes last, or it would push Reports several screens down. */
const MAX_LEADING_PROFILE_COUNT = 6;

function formatProfileSummary({ phonicsModel, keyboardLayout }: StudentProfile): string {
  return `${phonicsModelOptions[phonicsModel].label} · ${keyboardLayoutOptions[keyboardLayout].label}`;
}

function ProfileSection({ profiles }: { profiles: StudentProfile[] }): ReactNode {
  return (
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
  );
}

export function SettingsScreen(): ReactNode {
  const { database } = useServices();
  const student = useStudent();
  const profiles = useProfiles();
  const isLargeClass = profiles.length > MAX_LEADING_PROFILE_COUNT;
  return (
    <Screen hasTabBar header={<ScreenHeader title="Settings" />}>
      {!isLargeClass && <ProfileSection profiles={profiles} />}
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
      {isLargeClass && <ProfileSection profiles={profiles} />}
    </Screen>
  );
}
