import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { controlSizes, spacing } from '../../../design/dimensions';
import { useReportWords } from '../../../hooks/reports/useReportWords';
import { useServices } from '../../../hooks/useServices';
import { MAX_REPORT_WORDS, type ReportWord } from '../../../lib/api/schemas';
import { formatDateRange, type DateRange } from '../../../lib/reports/dateRange';
import { formatCount, formatForms } from '../../../lib/reports/reportText';
import { AppText } from '../../AppText';
import { Button } from '../../Button';
import { FormError } from '../../FormError';
import { ListGroup } from '../../ListGroup';
import { ListRow } from '../../ListRow';
import { Section } from '../../Section';
import { PagedList } from '../PagedList';

const INITIAL_ROW_COUNT = 4;

interface ReportPreviewProps {
  studentId: string;
  range: DateRange;
  onSend: () => void;
}

function renderWord(word: ReportWord): ReactNode {
  return (
    <View key={word.lemma} role="group" aria-label={word.lemma} style={styles.row}>
      <View style={styles.labels}>
        <AppText style={styles.label}>{word.lemma}</AppText>
        <AppText variant="caption" color="secondaryText" style={styles.label}>
          {formatForms(word)}
        </AppText>
      </View>
      <AppText color="secondaryText">{word.count}×</AppText>
    </View>
  );
}

/** The words that a report would carry, and the button that sends them. */
export function ReportPreview({ studentId, range, onSend }: ReportPreviewProps): ReactNode {
  const words = useReportWords(studentId, range);
  const dates = formatDateRange(range, useServices().database.getCurrentTime());
  const isEmpty = words.length === 0;
  const isOverLimit = words.length > MAX_REPORT_WORDS;
  return (
    <>
      <Section title={isEmpty ? dates : `${formatCount(words.length, 'hard word')} · ${dates}`}>
        {isEmpty ? (
          <ListGroup>
            <ListRow
              title="No hard words in this period"
              subtitle="Try a longer period, or another reader."
            />
          </ListGroup>
        ) : (
          <PagedList items={words} initialCount={INITIAL_ROW_COUNT} renderItem={renderWord} />
        )}
      </Section>
      {isOverLimit && (
        <FormError
          message={`A report holds up to ${MAX_REPORT_WORDS} words. Choose a shorter period.`}
        />
      )}
      <Button label="Send now" icon="send" isDisabled={isEmpty || isOverLimit} onPress={onSend} />
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: controlSizes.adultButton,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.xs,
  },
  labels: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.xs,
  },
  label: { maxWidth: '100%' },
});
