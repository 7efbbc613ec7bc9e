import { pausePlayback, resumePlayback } from '../playback/controller';
import { isFreeTimeExhausted } from '../playback/freeTime';
import { usePlayerStore } from '../playback/stores';
import { services } from '../services/registry';
import { useSessionStore } from '../session/sessionStore';
import { savePendingReward } from './rewardStore';

/**
 * Pauses the music and shows an ad. A completed ad is handed to the reward
 * verifier. Resolves to the AdResult's outcome.
 */
export async function watchAd() {
  const { userId } = useSessionStore.getState();
  const wasPlaying = usePlayerStore.getState().isPlaying;
  await pausePlayback();
  try {
    const { outcome, networkTxnId } = await services.ads.showRewarded();
    if (outcome === 'completed') {
      savePendingReward({ userId, networkTxnId });
    }
    return outcome;
  } finally {
    if (wasPlaying && !isFreeTimeExhausted()) {
      resumePlayback();
    }
  }
}
