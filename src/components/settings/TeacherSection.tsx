import type { ReactNode } from 'react';

import { ListGroup } from '../ListGroup';
import { Section } from '../Section';
import { LinkRow } from './LinkRow';

export function TeacherSection(): ReactNode {
  return (
    <Section title="Teacher">
      <ListGroup>
        <LinkRow title="Reports" href="/settings/reports" />
        <LinkRow title="Missing words" href="/settings/missing-words" />
      </ListGroup>
    </Section>
  );
}
