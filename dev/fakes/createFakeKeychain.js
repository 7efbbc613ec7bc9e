const TOKEN_KEY = 'keychain.token';

export function createFakeKeychain(storage) {
  return {
    getToken: async () => storage.getItem(TOKEN_KEY),
    setToken: async token => storage.setItem(TOKEN_KEY, token),
    removeToken: async () => storage.removeItem(TOKEN_KEY),
  };
}
