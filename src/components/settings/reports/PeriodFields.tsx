import type { ReactNode } from 'react';

import type { ReportPeriod } from '../../../hooks/reports/useReportPeriod';
import { MAX_RANGE_DAYS } from '../../../lib/reports/dateRange';
import { FieldRow } from '../../FieldRow';
import { FormError } from '../../FormError';
import { ListGroup } from '../../ListGroup';
import { SegmentedControl, type SegmentOption } from '../../SegmentedControl';
import { DateInput } from './DateInput';

const PERIOD_OPTIONS: SegmentOption<number | null>[] = [
  ...[7, 30, MAX_RANGE_DAYS].map((dayCount) => ({ value: dayCount, label: `${dayCount} days` })),
  { value: null, label: 'Dates' },
];

export function PeriodFields({ period }: { period: ReportPeriod }): ReactNode {
  const { dayCount, range, errorMessage, selectPeriod } = period;
  return (
    <>
      <SegmentedControl
        label="Date range"
        options={PERIOD_OPTIONS}
        value={dayCount}
        onChange={(selectedDayCount) => selectPeriod(selectedDayCount ?? range)}
      />
      {dayCount === null && (
        <ListGroup>
          <FieldRow label="From">
            <DateInput
              label="From"
              value={range.from}
              onChange={(from) => selectPeriod({ ...range, from })}
            />
          </FieldRow>
          <FieldRow label="To">
            <DateInput
              label="To"
              value={range.to}
              onChange={(to) => selectPeriod({ ...range, to })}
            />
          </FieldRow>
        </ListGroup>
      )}
      {errorMessage !== undefined && <FormError message={errorMessage} />}
    </>
  );
}
