import { formatVenueTime } from '../../../src/components/shows/formatShow';

afterEach(() => jest.restoreAllMocks());

/** Makes Intl refuse timeZone, as Hermes does when the phone's database lacks it. */
function removeTimeZone(timeZone) {
  const { DateTimeFormat } = Intl;
  jest.spyOn(Intl, 'DateTimeFormat').mockImplementation((locale, options) => {
    if (options.timeZone === timeZone) {
      throw new RangeError('Incorrect timeZone information provided');
    }
    return new DateTimeFormat(locale, options);
  });
}

test('a phone that lacks the current name of a zone still shows venue time', () => {
  removeTimeZone('Asia/Kolkata');
  const show = { timeZone: 'Asia/Kolkata', startsAt: '2027-07-10T14:30:00Z' };

  expect(formatVenueTime(show, 'time')).toMatch(/^8:00\sPM$/);
});
