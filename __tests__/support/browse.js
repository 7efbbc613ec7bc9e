import { act, screen } from '@testing-library/react-native';
import { openScreen } from '../../src/navigation/actions';
import { renderApp } from './renderApp';
import { fixtures } from './runtime';

/** Tests share one database, so a test that counts a port's content needs its own city. */
export async function findPortId(city) {
  const route = `/ports?q=${encodeURIComponent(city)}`;
  const { results } = await fixtures.callApi({}, 'GET', route);
  return results[0].id;
}

/** Renders the app and opens the detail screen routeName. Resolves to the services. */
export async function renderDetailScreen(routeName, { session, params }) {
  const services = await renderApp({ session });
  await screen.findByRole('heading', { name: 'Port report' });
  act(() => openScreen(routeName, params));
  return services;
}

export function listHeadingTexts() {
  return screen
    .getAllByRole('heading')
    .map(heading => [heading.props.children].flat().join(''));
}
