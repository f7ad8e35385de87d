import type { ReactNode } from 'react';

import notices from '../../../../assets/notices.json';
import { ListGroup } from '../../ListGroup';
import { ListRow } from '../../ListRow';
import { Screen } from '../../Screen';
import { ScreenHeader } from '../../ScreenHeader';
import { Section } from '../../Section';
import { NoticeRow } from './NoticeRow';

export function PrivacyScreen(): ReactNode {
  return (
    <Screen header={<ScreenHeader title="Privacy and credits" exitButton="back" />}>
      <Section title="What stays on this device">
        <ListGroup>
          <ListRow
            title="Page photos"
            subtitle="A whole page is never sent anywhere, and is left out of cloud backups."
          />
          <ListRow
            title="Profiles, word cards and hard words"
            subtitle="There are no accounts, adverts or tracking. Your phone’s own backup may include these records."
          />
          <ListRow
            title="Speech"
            subtitle="Wordsill uses only voices that work offline, and never the microphone."
          />
        </ListGroup>
      </Section>
      <Section title="What leaves this device">
        <ListGroup>
          <ListRow
            title="The picture inside the Word Window"
            subtitle="It goes to the Wordsill server, which reads the word and keeps neither the picture nor the word. If the word may be broken across two lines, its other half goes too."
          />
          <ListRow
            title="A report, when you tap Send now"
            subtitle="The reader’s name, the dates and their hard words are emailed to the address you enter. The server keeps none of them."
          />
          <ListRow
            title="A missing word, when you tap Send"
            subtitle="Only the word is emailed to the people who look after the dictionary."
          />
        </ListGroup>
      </Section>
      <Section title="Credits">
        <ListGroup>
          {notices.map((notice) => (
            <NoticeRow key={notice.title} {...notice} />
          ))}
        </ListGroup>
      </Section>
    </Screen>
  );
}
