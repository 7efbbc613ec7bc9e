import { sponsorAdService } from '../../src/ads/sponsorAdService';
import { createAdView } from '../../src/api/ads';

/**
 * An AdService with a switchable mode: 'complete' finishes an ad without
 * showing it, 'noAd' has none, and 'video' is the production service. The
 * server still verifies each reward, so it arrives after the ad's duration.
 */
export function createFakeAdService({ mode: initialMode = 'complete' } = {}) {
  let mode = initialMode;
  return {
    async isAvailable() {
      return mode !== 'noAd' && sponsorAdService.isAvailable();
    },

    async showRewarded() {
      if (mode === 'video') {
        return sponsorAdService.showRewarded();
      }
      const { networkTxnId } = await createAdView();
      return { outcome: 'completed', networkTxnId };
    },

    setMode(nextMode) {
      mode = nextMode;
    },
  };
}
