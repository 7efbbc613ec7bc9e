import { useMutation } from '@tanstack/react-query';
import { useCallback, useEffect, useState } from 'react';
import { useAdStatus } from '../../ads/availability';
import { subscribeToGrants, useHasPendingReward } from '../../ads/rewardStore';
import { isAdOffered } from '../../ads/rules';
import { watchAd } from '../../ads/watchAd';
import { useIsOnline } from '../../api/connectionStore';
import { useFreeTime } from '../../hooks/useFreeMinutesLeft';
import { useOverlay } from '../../hooks/useOverlay';
import { resumePlayback } from '../../playback/controller';
import { usePlayerStore } from '../../playback/stores';

const OUTCOME_NOTICES = {
  closed: 'You closed the video early, so no minutes were added.',
  failed: "That video wouldn't play. Please try again.",
};

function getStateName({ hasPendingReward, isOnline, isBelowThreshold, query }) {
  if (hasPendingReward) {
    return isOnline ? 'verifying' : 'reward_saved';
  }
  if (!isOnline) {
    return 'offline';
  }
  if (query.isError) {
    return 'check_failed';
  }
  // Until the server replies, the phone's own balance predicts its answer.
  return query.data ?? (isBelowThreshold ? 'available' : 'balance_sufficient');
}

/** Returns the Ad Gate's stateName, a key of AD_GATE_STATES, and its actions. */
export function useAdGate({ hasPausedPlayback }) {
  const { isClosing, close } = useOverlay();
  const [shouldResume] = useState(
    () => hasPausedPlayback || usePlayerStore.getState().isPlaying,
  );
  const isOnline = useIsOnline();
  const hasPendingReward = useHasPendingReward();
  const isBelowThreshold = useFreeTime(isAdOffered);
  const query = useAdStatus({
    isBelowThreshold,
    isEnabled: isOnline && !hasPendingReward && !isClosing,
  });
  const viewing = useMutation({
    mutationFn: watchAd,
    // The ad's budget can be exhausted between the check and the tap. The new status explains it.
    onError: () => query.refetch(),
    meta: { hasInlineError: true },
  });

  const continueListening = useCallback(() => {
    close();
    if (shouldResume) {
      resumePlayback();
    }
  }, [close, shouldResume]);
  useEffect(() => subscribeToGrants(continueListening), [continueListening]);

  function checkAgain() {
    viewing.reset();
    query.refetch();
  }

  const stateName = getStateName({
    hasPendingReward,
    isOnline,
    isBelowThreshold,
    query,
  });
  return {
    stateName,
    notice:
      stateName === 'available' &&
      (viewing.error?.message ?? OUTCOME_NOTICES[viewing.data]),
    actions: {
      watch: {
        onPress: () => viewing.mutate(),
        isPending: viewing.isPending || query.isPending,
      },
      retry: { onPress: checkAgain, isPending: query.isFetching },
      resume: { onPress: continueListening },
      wait: { isPending: true },
    },
  };
}
