import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Dimensions } from 'react-native';
import { renderApp, user } from '../support/renderApp';
import { fixtures } from '../support/runtime';

async function renderPortSetup() {
  return renderApp({
    session: await fixtures.createListener({ portId: undefined }),
  });
}

test('location suggests the nearest city', async () => {
  await renderPortSetup();

  await user.press(screen.getByRole('button', { name: 'Use my location' }));

  expect(await screen.findByText('Oregon, United States')).toBeVisible();
});

test('a denied location permission points to manual entry', async () => {
  const { location } = await renderPortSetup();
  location.denyPermission();

  await user.press(screen.getByRole('button', { name: 'Use my location' }));

  expect(
    await screen.findByText(/Location is off.*Type your city/),
  ).toBeVisible();
});

test('an unknown city shows the empty state', async () => {
  await renderPortSetup();

  await user.paste(screen.getByLabelText('City'), 'zzzzqqq');

  expect(await screen.findByText('No city found')).toBeVisible();
});

test('a region that has the name of its country is named once', async () => {
  await renderPortSetup();

  await user.paste(screen.getByLabelText('City'), 'Le Port');

  expect(await screen.findByText('Reunion')).toBeVisible();
});

test('on a small phone, the title makes room for results above the keyboard', async () => {
  Dimensions.set({
    window: { width: 320, height: 640, scale: 2, fontScale: 1 },
  });
  await renderPortSetup();
  const title = screen.getByText('Choose your port');
  const keyboardEvent = { endCoordinates: { screenY: 350, height: 290 } };

  act(() => DeviceEventEmitter.emit('keyboardWillShow', keyboardEvent));

  expect(title).not.toBeOnTheScreen();
});
