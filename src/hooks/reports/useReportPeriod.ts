import { useState } from 'react';
import { useStore } from 'zustand';

import { dateRangeSchema } from '../../lib/api/schemas';
import { getRecentRange, type DateRange } from '../../lib/reports/dateRange';
import { sessionStore } from '../../lib/store/session';
import { useServices } from '../useServices';

const DEFAULT_DAY_COUNT = 7;

export interface ReportPeriod {
  /** The number of days that end today, or null when the adult has chosen two dates. */
  dayCount: number | null;
  range: DateRange;
  errorMessage: string | undefined;
  selectPeriod(selection: number | DateRange): void;
}

export function useReportPeriod(): ReportPeriod {
  const { database } = useServices();
  const [selection, selectPeriod] = useState<number | DateRange>(DEFAULT_DAY_COUNT);
  // A screen left open overnight stays mounted behind the gate; unlocking it must update "today".
  useStore(sessionStore, (state) => state.isGateOpen);

  const isPreset = typeof selection === 'number';
  const range = isPreset ? getRecentRange(selection, database.getCurrentTime()) : selection;
  return {
    dayCount: isPreset ? selection : null,
    range,
    errorMessage: dateRangeSchema.safeParse(range).error?.issues[0].message,
    selectPeriod,
  };
}
