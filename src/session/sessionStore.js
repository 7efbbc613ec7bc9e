import { services } from '../services/registry';
import { createStore } from '../storage/createStore';
import { STORAGE_KEYS } from '../storage/keys';

const NO_SESSION = { token: null, userId: null, tokenIssuedAt: null };

/** status is 'restoring', 'signedIn' or 'signedOut'. Only the keychain stores token. */
export const useSessionStore = createStore(
  { status: 'restoring', ...NO_SESSION },
  {
    storageKey: STORAGE_KEYS.session,
    partialize: ({ userId, tokenIssuedAt }) => ({ userId, tokenIssuedAt }),
  },
);

export async function restoreSession() {
  // The iOS keychain outlives an uninstall, so a token without userId is stale.
  const { userId } = useSessionStore.getState();
  const token =
    userId && (await services.keychain.getToken().catch(() => null));
  useSessionStore.setState(
    token
      ? { status: 'signedIn', token }
      : { status: 'signedOut', ...NO_SESSION },
  );
}

/** Call it once the keychain holds token. */
export function activateSession({ token, userId }) {
  useSessionStore.setState({
    status: 'signedIn',
    token,
    userId,
    tokenIssuedAt: Date.now(),
  });
}

export async function endSession() {
  useSessionStore.setState({ status: 'signedOut', ...NO_SESSION });
  await services.keychain.removeToken();
}
