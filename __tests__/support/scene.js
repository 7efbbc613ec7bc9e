import { act, screen } from '@testing-library/react-native';
import { createSceneFixtures } from '../../dev/createSceneFixtures';
import { openLinkPath } from '../../src/navigation/links';
import { pressButton, renderApp, user } from './renderApp';
import { fixtures } from './runtime';

export const scene = createSceneFixtures(fixtures);

/** Renders the app at portside://linkPath. options are those of renderApp. */
export async function renderLink(linkPath, options) {
  const services = await renderApp(options);
  await screen.findByRole('heading', { name: 'Port report' });
  act(() => openLinkPath(linkPath));
  return services;
}

export async function renderTab(name, options) {
  const services = await renderApp(options);
  await user.press(await screen.findByRole('tab', { name }));
  return services;
}

export async function sendMessage(inputLabel, body) {
  await user.paste(await screen.findByLabelText(inputLabel), body);
  await pressButton('Send');
}
