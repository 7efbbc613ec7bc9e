import { render, screen, userEvent } from '@testing-library/react-native';
import App from '../../App';
import { startApp } from './runtime';

const SAFE_AREA_METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, right: 0, bottom: 34, left: 0 },
};

export const user = userEvent.setup();

/** Starts and renders the whole app against the real server. Resolves to its services. */
export async function renderApp(options) {
  const services = await startApp(options);
  render(<App safeAreaMetrics={SAFE_AREA_METRICS} />);
  return services;
}

export async function pressButton(name) {
  await user.press(await screen.findByRole('button', { name }));
}
