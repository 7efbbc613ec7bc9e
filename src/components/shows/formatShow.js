import { formatNumber } from '../../utils/format';
import { preventWrapping } from '../../utils/preventWrapping';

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

// Hermes accepts only the zone names that the phone's own database lists.
const FALLBACK_TIME_ZONES = {
  'America/Ciudad_Juarez': 'America/Denver',
  'America/Coyhaique': 'America/Punta_Arenas',
  'America/Nuuk': 'America/Godthab',
  'Asia/Ho_Chi_Minh': 'Asia/Saigon',
  'Asia/Kathmandu': 'Asia/Katmandu',
  'Asia/Kolkata': 'Asia/Calcutta',
  'Asia/Yangon': 'Asia/Rangoon',
  'Europe/Kyiv': 'Europe/Kiev',
};

// Constructing a formatter is a slow native call on Hermes.
const formatters = new Map();

/** For a timeZone that is unknown and has no fallback, it uses the phone's zone. */
function createFormatter(options, timeZone) {
  try {
    return new Intl.DateTimeFormat('en-US', { ...options, timeZone });
  } catch {
    return new Intl.DateTimeFormat('en-US', {
      ...options,
      timeZone: FALLBACK_TIME_ZONES[timeZone],
    });
  }
}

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
    formatters.set(
      cacheKey,
      createFormatter(DATE_FORMATS[formatName], timeZone),
    );
  }
  return formatters.get(cacheKey).format(new Date(instant));
}

/** Returns text such as "Sat, Jan 16 at 8:00 PM". */
export function formatVenueDateTime(show, instant) {
  const date = formatVenueTime(show, 'date', instant);
  const time = formatVenueTime(show, 'time', instant);
  return `${preventWrapping(date)} at ${preventWrapping(time)}`;
}

export function formatAttendance({ goingCount, interestedCount }) {
  return [
    `${formatNumber(goingCount)} going`,
    `${formatNumber(interestedCount)} interested`,
  ]
    .map(preventWrapping)
    .join(' · ');
}

/** Returns the accessible name of a row or card that opens show. */
export function describeShow(show) {
  const venue = `${show.venueName}, ${show.port.city}`;
  return `${show.artist.name} at ${venue}, ${formatVenueDateTime(show)}`;
}
