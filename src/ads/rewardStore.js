import { useSessionStore } from '../session/sessionStore';
import { createStore } from '../storage/createStore';
import { STORAGE_KEYS } from '../storage/keys';

/**
 * pendingTxnIds maps a user ID to the networkTxnId of an ad that was watched
 * and not yet verified. It survives a restart and a sign-out.
 */
export const useRewardStore = createStore(
  { pendingTxnIds: {}, grantCount: 0 },
  {
    storageKey: STORAGE_KEYS.adRewards,
    partialize: ({ pendingTxnIds }) => ({ pendingTxnIds }),
  },
);

export function savePendingReward({ userId, networkTxnId }) {
  useRewardStore.setState(({ pendingTxnIds }) => ({
    pendingTxnIds: { ...pendingTxnIds, [userId]: networkTxnId },
  }));
}

export function removePendingReward({ userId, isGranted }) {
  useRewardStore.setState(({ pendingTxnIds, grantCount }) => ({
    pendingTxnIds: { ...pendingTxnIds, [userId]: undefined },
    grantCount: isGranted ? grantCount + 1 : grantCount,
  }));
}

export function useHasPendingReward() {
  const userId = useSessionStore(session => session.userId);
  return useRewardStore(({ pendingTxnIds }) => Boolean(pendingTxnIds[userId]));
}

/** Calls listener after each granted reward. Returns an unsubscribe function. */
export function subscribeToGrants(listener) {
  return useRewardStore.subscribe((state, previousState) => {
    if (state.grantCount > previousState.grantCount) {
      listener();
    }
  });
}
