import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { openOverlay } from '../../src/navigation/overlayStore';
import { showSnackbar } from '../../src/utils/snackbar';
import { pressButton, renderApp } from '../support/renderApp';
import { fixtures } from '../support/runtime';

beforeEach(async () => {
  await renderApp({ session: await fixtures.createListener() });
  await screen.findByRole('heading', { name: 'Port report' });
});

afterEach(() => jest.restoreAllMocks());

test('opening a sheet hides the snackbar that would cover it', async () => {
  act(() => showSnackbar('Added to queue'));

  await pressButton('Profile menu');

  expect(screen.queryByText('Added to queue')).toBeNull();
});

test('the tab bar hides before the iOS keyboard slides in', () => {
  const keyboardEvent = { endCoordinates: { screenY: 500, height: 344 } };

  act(() => DeviceEventEmitter.emit('keyboardWillShow', keyboardEvent));

  expect(screen.queryByRole('tab', { name: 'Home' })).toBeNull();
});

test('Try again returns to Home after a render error', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  act(() => openOverlay('TrackMenu', { track: null }));

  await pressButton('Try again');

  expect(await screen.findByRole('tab', { name: 'Home' })).toBeOnTheScreen();
});
