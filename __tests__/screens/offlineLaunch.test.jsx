import { act, screen, waitFor } from '@testing-library/react-native';
import { openScreen } from '../../src/navigation/actions';
import { STORAGE_KEYS } from '../../src/storage/keys';
import { setConnected } from '../support/network';
import { renderApp } from '../support/renderApp';
import { fixtures } from '../support/runtime';

test.each([
  ['MyMoney', 'ledgers', 'No plays yet this month'],
  ['Badges', 'achievements', '0 days'],
])(
  '%s is readable after an offline launch',
  async (routeName, resource, expectedHeading) => {
    const services = await renderApp({
      session: await fixtures.createListener(),
    });
    await waitFor(() =>
      expect(services.storage.getItem(STORAGE_KEYS.queryCache)).toContain(
        `["${resource}"`,
      ),
    );
    screen.unmount();
    setConnected(false);

    await renderApp({ services });
    act(() => openScreen(routeName));

    expect(
      await screen.findByRole('heading', { name: expectedHeading }),
    ).toBeVisible();
  },
);
