import { render } from '@testing-library/react-native';
import { Platform } from 'react-native';
import MapView, { Marker } from 'react-native-maps';
import { createMap } from '../../src/services/map';

jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: jest.fn(({ children }) => children),
  Marker: jest.fn(() => null),
}));

afterEach(() => jest.restoreAllMocks());

test.each([
  ['ios', undefined, true],
  ['android', 'key', true],
  ['android', '', false],
  ['android', undefined, false],
])('on %s with the API key %p, isAvailable is %p', (os, apiKey, expected) => {
  jest.replaceProperty(Platform, 'OS', os);
  jest.replaceProperty(process, 'env', { GOOGLE_MAPS_API_KEY: apiKey });

  expect(createMap().isAvailable).toBe(expected);
});

test('the map is centred on its pin', () => {
  const { PinMap } = createMap();
  const coordinate = { latitude: 52.5, longitude: 13.4 };

  render(<PinMap lat={52.5} lng={13.4} />);

  expect(MapView.mock.lastCall[0].region).toMatchObject(coordinate);
  expect(Marker.mock.lastCall[0].coordinate).toEqual(coordinate);
});
