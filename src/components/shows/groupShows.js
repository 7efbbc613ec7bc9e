import { formatVenueTime } from './formatShow';

const WEEK_MS = 7 * 24 * 60 * 60 * 1000;

function getGroupTitle(show, now) {
  const today = formatVenueTime(show, 'longDate', now);
  if (formatVenueTime(show, 'longDate') === today) {
    return 'Today';
  }
  const remainingMs = Date.parse(show.startsAt) - now;
  // The server lists a show until one day after its start.
  if (remainingMs < 0) {
    return 'Yesterday';
  }
  if (remainingMs < WEEK_MS) {
    return 'Next 7 days';
  }
  const month = formatVenueTime(show, 'monthAndYear');
  const isCurrentMonth = month === formatVenueTime(show, 'monthAndYear', now);
  return isCurrentMonth ? 'Later this month' : month;
}

/** Returns ShowList rows, with a title before each period. shows is soonest first. */
export function groupShows(shows, now) {
  const rowsByTitle = new Map();
  for (const show of shows) {
    const title = getGroupTitle(show, now);
    if (!rowsByTitle.has(title)) {
      rowsByTitle.set(title, [{ id: title, type: 'group', title }]);
    }
    rowsByTitle.get(title).push(createShowRow(show));
  }
  return [...rowsByTitle.values()].flat();
}

export function createShowRow(show) {
  return { id: show.id, type: 'show', show };
}
