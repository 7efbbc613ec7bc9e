import { formatNumber } from '../../utils/format';

export const RSVP_LABELS = { going: 'Going', interested: 'Interested' };

const DATE_FORMATS = {
  month: { month: 'short' },
  monthAndYear: { month: 'long', year: 'numeric' },
  day: { day: 'numeric' },
  weekday: { weekday: 'short' },
  date: { weekday: 'short', month: 'short', day: 'numeric' },
  longDate: { weekday: 'long', month: 'long', day: 'numeric', year: 'numeric' },
  time: { hour: 'numeric', minute: '2-digit' },
};

// Constructing a formatter is a slow native call on Hermes.
const formatters = new Map();

/**
 * Formats instant in the venue's time zone. It uses Intl, because date-fns
 * needs polyfills for named time zones on Hermes.
 *
 * @param {keyof DATE_FORMATS} formatName
 */
export function formatVenueTime(show, formatName, instant = show.startsAt) {
  const { timeZone } = show;
  const cacheKey = `${timeZone} ${formatName}`;
  if (!formatters.has(cacheKey)) {
    const options = { ...DATE_FORMATS[formatName], timeZone };
    formatters.set(cacheKey, new Intl.DateTimeFormat('en-US', options));
  }
  return formatters.get(cacheKey).format(new Date(instant));
}

/** Returns text such as "Sat, Jan 16 at 8:00 PM". */
export function formatVenueDateTime(show, instant) {
  const date = formatVenueTime(show, 'date', instant);
  return `${date} at ${formatVenueTime(show, 'time', instant)}`;
}

export function formatAttendance({ goingCount, interestedCount }) {
  const goingText = `${formatNumber(goingCount)} going`;
  return `${goingText} · ${formatNumber(interestedCount)} interested`;
}

/** Returns the accessible name of a row or card that opens show. */
export function describeShow(show) {
  const venue = `${show.venueName}, ${show.port.city}`;
  return `${show.artist.name} at ${venue}, ${formatVenueDateTime(show)}`;
}
