import { screen } from '@testing-library/react-native';
import { pressButton, renderApp } from '../support/renderApp';
import { fixtures } from '../support/runtime';

async function openProfileMenu(listenerFields) {
  await renderApp({ session: await fixtures.createListener(listenerFields) });
  await pressButton('Profile menu');
}

test('a listener is offered neither moderation nor the studio', async () => {
  await openProfileMenu();

  expect(screen.getByText('Free tier · Portland, Oregon')).toBeOnTheScreen();
  expect(screen.queryByText('Moderation Queue')).toBeNull();
  expect(screen.queryByText('Artist studio')).toBeNull();
});

test.each(['My Money', 'Badges & Streaks', 'Settings', 'Moderation Queue'])(
  'a moderator can open %s',
  async name => {
    await openProfileMenu({ role: 'moderator' });

    await pressButton(new RegExp(`^${name}`));

    expect(await screen.findByRole('heading', { name })).toBeVisible();
  },
);

test('an artist can open the studio on the web', async () => {
  const { email } = await fixtures.createArtist();
  await openProfileMenu({ email });

  await pressButton(/^Artist studio/);

  const webView = await screen.findByLabelText('Web page');
  expect(webView.props.url).toMatch(/next=%2Fstudio$/);
});
