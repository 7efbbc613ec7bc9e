import { format } from 'date-fns/format';
import { getServerTime } from '../api/serverClock';

const MINUTE_MS = 60 * 1000;

/** Returns "now", "5 min", "2 h" or "3 d", and a date such as "Jan 4" after a week. */
export function formatAge(timestamp) {
  const minutes = Math.floor(
    (getServerTime() - Date.parse(timestamp)) / MINUTE_MS,
  );
  const hours = Math.floor(minutes / 60);
  if (minutes < 1) {
    return 'now';
  }
  if (hours < 1) {
    return `${minutes} min`;
  }
  if (hours < 24) {
    return `${hours} h`;
  }
  const days = Math.floor(hours / 24);
  return days < 7 ? `${days} d` : format(timestamp, 'MMM d');
}
