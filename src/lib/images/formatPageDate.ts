import { daysInWeek } from 'date-fns/constants';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';

/** Returns the day of `createdAt` as a child would say it, in the device's time zone. */
export function formatPageDate(createdAt: string, currentTime: Date): string {
  const dayCount = differenceInCalendarDays(currentTime, createdAt);
  if (dayCount === 0) return 'Today';
  if (dayCount === 1) return 'Yesterday';
  if (dayCount > 1 && dayCount < daysInWeek) return format(createdAt, 'EEEE');
  return format(createdAt, isSameYear(createdAt, currentTime) ? 'd MMMM' : 'd MMMM yyyy');
}
