import { groupShows } from '../../../src/components/shows/groupShows';

// 10 January at 18:00 in Los Angeles.
const NOW = Date.parse('2027-01-11T02:00:00Z');

test.each([
  ['2027-01-10T05:00:00Z', 'Yesterday'],
  ['2027-01-11T01:00:00Z', 'Today'],
  ['2027-01-11T07:59:00Z', 'Today'],
  ['2027-01-11T08:00:00Z', 'Next 7 days'],
  ['2027-02-01T04:00:00Z', 'Later this month'],
  ['2027-02-01T08:00:00Z', 'February 2027'],
])('a Los Angeles show at %s is listed under %p', (startsAt, expectedTitle) => {
  const show = { id: '1', startsAt, timeZone: 'America/Los_Angeles' };

  const [heading] = groupShows([show], NOW);

  expect(heading.title).toBe(expectedTitle);
});
