import { NativeModules } from 'react-native';
import { createUniqueEmail } from '../../dev/createFixtureClient';
import { fixtures } from '../support/runtime';

// The library reads its native module at import time.
NativeModules.RNDeviceInfo = {
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  model: 'iPhone 15',
  appVersion: '1.2.3',
};
const { device } = require('../../src/services/device');

test('getDetails reads the model and the app version', () => {
  expect(device.getDetails()).toEqual({
    name: 'iPhone 15',
    platform: 'ios',
    appVersion: '1.2.3',
  });
});

test('the server accepts the details at sign-in', async () => {
  const email = createUniqueEmail();
  await fixtures.callApi({}, 'POST', '/auth/code', { email });
  const code = await fixtures.getSignInCode(email);

  const session = await fixtures.callApi({}, 'POST', '/auth/session', {
    email,
    code,
    device: device.getDetails(),
  });

  expect(session.user.email).toBe(email);
});
