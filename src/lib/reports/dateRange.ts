import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { endOfDay } from 'date-fns/endOfDay';
import { format } from 'date-fns/format';
import { formatISO } from 'date-fns/formatISO';
import { isSameMonth } from 'date-fns/isSameMonth';
import { isSameYear } from 'date-fns/isSameYear';
import { parseISO } from 'date-fns/parseISO';
import { subDays } from 'date-fns/subDays';

export const MAX_RANGE_DAYS = 90;

/** Calendar dates as yyyy-MM-dd, both inclusive, in the device's time zone. */
export interface DateRange {
  from: string;
  to: string;
}

export function formatIsoDate(date: Date): string {
  return formatISO(date, { representation: 'date' });
}

/** Returns the `dayCount` calendar days that end with `today`. */
export function getRecentRange(dayCount: number, today: Date): DateRange {
  return { from: formatIsoDate(subDays(today, dayCount - 1)), to: formatIsoDate(today) };
}

/** Counts both ends, so the result is below 1 only when `to` precedes `from`. */
export function countDays({ from, to }: DateRange): number {
  return differenceInCalendarDays(parseISO(to), parseISO(from)) + 1;
}

/** Returns the first and the last millisecond of `range`. */
export function getTimeInterval({ from, to }: DateRange): { start: Date; end: Date } {
  return { start: parseISO(from), end: endOfDay(parseISO(to)) };
}

/** Returns "1–7 Jan 2027", or "1–7 Jan" when the whole range lies in the year of `today`. */
export function formatDateRange({ from, to }: DateRange, today?: Date): string {
  const start = parseISO(from);
  const end = parseISO(to);
  if (!isSameYear(start, end)) {
    return `${format(start, 'd MMM yyyy')} – ${format(end, 'd MMM yyyy')}`;
  }

  const endText = format(end, today && isSameYear(end, today) ? 'd MMM' : 'd MMM yyyy');
  if (from === to) return endText;
  return isSameMonth(start, end)
    ? `${format(start, 'd')}–${endText}`
    : `${format(start, 'd MMM')} – ${endText}`;
}
