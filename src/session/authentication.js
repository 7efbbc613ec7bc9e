import { AppState } from 'react-native';
import { api } from '../api/client';
import { meQuery } from '../api/me';
import { queryClient } from '../api/queryClient';
import { services } from '../services/registry';
import { endSession, activateSession, useSessionStore } from './sessionStore';

const RENEWAL_INTERVAL_MS = 7 * 24 * 60 * 60 * 1000;

export function requestSignInCode({ email }) {
  return api.post('/auth/code', { body: { email } });
}

export async function signIn({ email, code }) {
  const device = services.device.getDetails();
  await startSession(
    await api.post('/auth/session', { body: { email, code, device } }),
  );
}

export async function startSession({ token, user }) {
  // First, so that a keychain failure leaves nothing of user in the stored cache.
  await services.keychain.setToken(token);
  queryClient.setQueryData(meQuery.queryKey, user);
  activateSession({ token, userId: user.id });
}

/** Signs out on this phone even when the server cannot be reached. */
export async function signOut() {
  await Promise.allSettled([api.delete('/auth/session'), endSession()]);
}

async function renewTokenIfDue() {
  const { userId, tokenIssuedAt } = useSessionStore.getState();
  if (Date.now() - tokenIssuedAt < RENEWAL_INTERVAL_MS) {
    return;
  }
  // The token stays valid for weeks, so a failure waits for the next foreground.
  const renewal = await api.post('/auth/renewal').catch(() => null);
  const isSameUser = () => useSessionStore.getState().userId === userId;
  if (!renewal || !isSameUser()) {
    return;
  }
  await services.keychain.setToken(renewal.token);
  if (isSameUser()) {
    activateSession({ token: renewal.token, userId });
  }
}

export function startTokenRenewal() {
  renewTokenIfDue();
  const subscription = AppState.addEventListener('change', appState => {
    if (appState === 'active') {
      renewTokenIfDue();
    }
  });
  return () => subscription.remove();
}
