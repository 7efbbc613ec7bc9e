import { NativeModules } from 'react-native';

const SERVICE = 'fm.portside.app.session';

const nativeModule = {
  getGenericPasswordForOptions: jest.fn(),
  resetGenericPasswordForOptions: jest.fn(),
  setGenericPasswordForOptions: jest.fn(),
};
// The library reads its native module at import time.
NativeModules.RNKeychainManager = nativeModule;
const { keychain } = require('../../src/services/keychain');

test('setToken stores a token that a locked phone can read and a backup cannot', async () => {
  await keychain.setToken('secret');

  expect(nativeModule.setGenericPasswordForOptions).toHaveBeenCalledWith(
    expect.objectContaining({
      service: SERVICE,
      accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
    }),
    'session',
    'secret',
  );
});

test('getToken resolves to the stored password', async () => {
  nativeModule.getGenericPasswordForOptions.mockImplementation(
    async ({ service }) => service === SERVICE && { password: 'secret' },
  );

  expect(await keychain.getToken()).toBe('secret');
});

test("getToken turns the library's false into null", async () => {
  nativeModule.getGenericPasswordForOptions.mockResolvedValue(false);

  expect(await keychain.getToken()).toBeNull();
});

test('removeToken resets the entry that setToken wrote', async () => {
  await keychain.removeToken();

  expect(nativeModule.resetGenericPasswordForOptions).toHaveBeenCalledWith({
    service: SERVICE,
  });
});
