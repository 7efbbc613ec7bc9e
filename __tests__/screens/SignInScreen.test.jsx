import { act, screen } from '@testing-library/react-native';
import { createUniqueEmail } from '../../dev/createFixtureClient';
import { renderApp, user } from '../support/renderApp';
import { fixtures } from '../support/runtime';

async function submitEmail(email) {
  await user.paste(screen.getByLabelText('Email'), email);
  await user.press(screen.getByRole('button', { name: 'Email me a code' }));
}

async function requestCode() {
  const email = createUniqueEmail();
  await submitEmail(email);
  await screen.findByText('Check your email');
  return fixtures.getSignInCode(email);
}

test('the emailed code signs a new listener in and asks for a name', async () => {
  await renderApp();
  const code = await requestCode();

  await user.type(screen.getByLabelText('Six-digit code'), code);

  expect(await screen.findByText('What should we call you?')).toBeVisible();
});

test('a code pasted with spaces signs in', async () => {
  await renderApp();
  const code = await requestCode();

  await user.paste(
    screen.getByLabelText('Six-digit code'),
    ` ${code.slice(0, 3)} ${code.slice(3)}`,
  );

  expect(await screen.findByText('What should we call you?')).toBeVisible();
});

test('a wrong code shows an error', async () => {
  await renderApp();
  const code = await requestCode();
  const wrongCode = code === '000000' ? '111111' : '000000';

  await user.paste(screen.getByLabelText('Six-digit code'), wrongCode);

  expect(await screen.findByRole('alert')).toHaveTextContent(/code/);
});

test('an invalid address shows its error beside the field', async () => {
  await renderApp();

  await submitEmail('robin@');

  expect(await screen.findByRole('alert')).toHaveTextContent(/valid email/);
});

test('an unreachable server shows the retry notice', async () => {
  const { network } = await renderApp();
  act(() => network.setStatus({ isConnected: false }));

  await submitEmail(createUniqueEmail());

  expect(await screen.findByRole('alert')).toHaveTextContent(
    /can't reach Portside/,
  );
  expect(screen.getByRole('button', { name: 'Try again' })).toBeVisible();
});
