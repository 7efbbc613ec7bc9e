import { verifyAdView } from '../api/ads';
import { meQuery } from '../api/me';
import { invalidateResources, queryClient } from '../api/queryClient';
import { useSessionStore } from '../session/sessionStore';
import { startRetryingWorker } from '../api/retryingWorker';
import { showSnackbar } from '../utils/snackbar';
import { removePendingReward, useRewardStore } from './rewardStore';
import { REWARD_MINUTES } from './rules';

function applyFreeTime(freeTime) {
  // A GET that started before the grant would restore the old balance.
  queryClient.cancelQueries({ queryKey: meQuery.queryKey });
  queryClient.setQueryData(
    meQuery.queryKey,
    me => me && { ...me, ...freeTime },
  );
  invalidateResources(['ledgers']);
}

/** Verifies the signed-in user's pending reward until the server grants or refuses it. */
export function startRewardVerifier() {
  const { userId } = useSessionStore.getState();

  async function requestVerification(networkTxnId) {
    try {
      return { freeTime: await verifyAdView(networkTxnId) };
    } catch (error) {
      if (error.code === 'ad_view_not_found') {
        return { refusal: error.message };
      }
      throw error;
    }
  }

  function settleReward({ freeTime, refusal }) {
    if (freeTime) {
      applyFreeTime(freeTime);
    }
    showSnackbar(
      refusal ?? `${REWARD_MINUTES} minutes added. Enjoy the music.`,
    );
    removePendingReward({ userId, isGranted: Boolean(freeTime) });
  }

  return startRetryingWorker({
    store: useRewardStore,
    getNextJob: () => useRewardStore.getState().pendingTxnIds[userId],
    sendJob: requestVerification,
    onReply: (networkTxnId, result) => settleReward(result),
  });
}
