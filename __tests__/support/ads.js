import { act, screen, waitFor } from '@testing-library/react-native';
import { openOverlay } from '../../src/navigation/overlayStore';
import { findPortId } from './browse';
import { renderApp, user } from './renderApp';
import { createTestServices, fixtures } from './runtime';

export const AD_PRICE_MICROS = 4000;

/** Resolves to the ID of a port with one sponsor ad. An ad without a port would reach every test. */
export async function createSponsoredPort(city) {
  const portId = await findPortId(city);
  await fixtures.postFixture('ads', {
    portId,
    durationSec: 1,
    sponsorName: 'Harbor Records',
    pricePerViewMicros: AD_PRICE_MICROS,
  });
  return portId;
}

/** Renders Home for a new free listener. Resolves to { session, services }. */
export async function renderFreeListener({
  services = createTestServices(),
  ...fields
}) {
  const session = await fixtures.createListener(fields);
  await renderApp({ session, services });
  await screen.findByRole('heading', { name: 'Port report' });
  return { session, services };
}

export function openAdGate() {
  act(() => openOverlay('AdGate'));
}

export async function pressWatchVideo() {
  await user.press(
    await screen.findByRole('button', { name: 'Watch video', disabled: false }),
  );
}

export function waitForAdGateToClose() {
  return waitFor(() => expect(screen.queryByText('Min left')).toBeNull());
}
