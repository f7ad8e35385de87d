import { format } from 'date-fns/format';
import type { ReactNode } from 'react';

import { useClassRecords, type WithStudentName } from '../../../hooks/reports/useClassRecords';
import { useServices } from '../../../hooks/useServices';
import { isolateName } from '../../../lib/profile/studentName';
import { isPending, NEW_DELIVERY } from '../../../lib/reports/delivery';
import { formatCount } from '../../../lib/reports/reportText';
import {
  type MissingWord,
  openMissingWordStore,
  saveMissingWordDelivery,
} from '../../../lib/store/missingWords';
import { removeRecord } from '../../../lib/store/recordList';
import { AppText } from '../../AppText';
import { Button } from '../../Button';
import { EmptyState } from '../../EmptyState';
import { Screen } from '../../Screen';
import { ScreenHeader } from '../../ScreenHeader';
import { Section } from '../../Section';
import { DeliveryRow } from '../DeliveryRow';
import { PagedList } from '../PagedList';

const INITIAL_SENT_ROW_COUNT = 5;

export function MissingWordsScreen(): ReactNode {
  const { database, sendQueue } = useServices();
  const records = useClassRecords(openMissingWordStore);
  const sentRecords = records.filter(({ state }) => state === 'sent');
  const unsentRecords = records.filter(({ state }) => state !== 'sent');
  const sendableRecords = unsentRecords.filter(({ delivery }) => !delivery || !isPending(delivery));

  function sendRecords(selectedRecords: MissingWord[]): void {
    for (const record of selectedRecords) saveMissingWordDelivery(database, record, NEW_DELIVERY);
    void sendQueue.runDueJobs();
  }

  function renderRow(record: WithStudentName<MissingWord>): ReactNode {
    return (
      <DeliveryRow
        key={record.id}
        title={record.word}
        description={`${isolateName(record.studentName)} · ${format(record.createdAt, 'd MMM')}`}
        delivery={record.delivery}
        removalTitle={`Remove “${record.word}”?`}
        onRetry={() => sendRecords([record])}
        onRemove={() => removeRecord(openMissingWordStore(database, record.studentId), record.id)}
      />
    );
  }

  return (
    <Screen
      header={<ScreenHeader title="Missing words" exitButton="back" />}
      footer={
        unsentRecords.length > 0 && (
          <Button
            label="Send"
            icon="send"
            isDisabled={sendableRecords.length === 0}
            onPress={() => sendRecords(sendableRecords)}
          />
        )
      }
    >
      {records.length === 0 ? (
        <EmptyState
          icon="inbox"
          title="No missing words"
          message="When Wordsill does not know a word, a reader can tap “Tell a grown-up”. The word then waits here for you."
        />
      ) : (
        <AppText variant="detail" color="secondaryText">
          Wordsill did not know these words. Remove any typing slips, then send the rest to the
          people who look after the dictionary. No reader’s name goes with them.
        </AppText>
      )}
      {unsentRecords.length > 0 && (
        <Section title={`${formatCount(unsentRecords.length, 'word')} to send`}>
          <PagedList items={unsentRecords} renderItem={renderRow} />
        </Section>
      )}
      {sentRecords.length > 0 && (
        <Section title="History">
          <PagedList
            items={sentRecords}
            initialCount={INITIAL_SENT_ROW_COUNT}
            renderItem={renderRow}
          />
        </Section>
      )}
    </Screen>
  );
}
