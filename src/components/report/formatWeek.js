import { addDays } from 'date-fns/addDays';
import { format } from 'date-fns/format';
import { isSameMonth } from 'date-fns/isSameMonth';
import { parseISO } from 'date-fns/parseISO';

/** "2027-01-04" becomes "Jan 4 to 10", and "2026-12-28" becomes "Dec 28 to Jan 3". */
export function formatWeek(weekStart) {
  // parseISO reads a date as local midnight, so no time zone shifts the day.
  const firstDay = parseISO(weekStart);
  const lastDay = addDays(firstDay, 6);
  const lastDayPattern = isSameMonth(firstDay, lastDay) ? 'd' : 'MMM d';
  return `${format(firstDay, 'MMM d')} to ${format(lastDay, lastDayPattern)}`;
}
