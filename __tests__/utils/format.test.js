import { formatPortName, joinDetails } from '../../src/utils/format';

test('left-to-right details are joined with a dot alone', () => {
  expect(joinDetails('Salt Choir', '1.1 MB')).toBe('Salt Choir · 1.1 MB');
});

test('a right-to-left name is enclosed in left-to-right marks', () => {
  expect(joinDetails('نور', '0.9 MB')).toBe('\u200eنور\u200e · 0.9 MB');
});

test("a port that shares its region's name is shown with its country", () => {
  const port = { city: 'Lisbon', region: 'Lisbon', country: 'Portugal' };

  expect(formatPortName(port)).toBe('Lisbon, Portugal');
});
