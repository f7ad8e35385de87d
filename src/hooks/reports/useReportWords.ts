import { isWithinInterval } from 'date-fns/isWithinInterval';
import { useMemo } from 'react';

import type { ReportWord } from '../../lib/api/schemas';
import { aggregateWords } from '../../lib/reports/aggregateWords';
import { getTimeInterval, type DateRange } from '../../lib/reports/dateRange';
import { openHardWordStores } from '../../lib/store/hardWords';
import { useServices } from '../useServices';
import { useMergedRecords } from './useMergedRecords';

/** Returns the words that a report on the valid range would carry now. */
export function useReportWords(studentId: string, { from, to }: DateRange): ReportWord[] {
  const { database } = useServices();
  const interval = useMemo(() => getTimeInterval({ from, to }), [from, to]);
  const events = useMergedRecords(
    useMemo(
      () => openHardWordStores(database, studentId, interval),
      [database, studentId, interval],
    ),
  );
  return useMemo(
    () => aggregateWords(events.filter(({ createdAt }) => isWithinInterval(createdAt, interval))),
    [events, interval],
  );
}
