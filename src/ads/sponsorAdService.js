import { createAdView, fetchAdAvailability } from '../api/ads';
import { openOverlay } from '../navigation/overlayStore';

/**
 * @typedef {object} AdResult
 * @property {'completed' | 'closed' | 'failed'} outcome
 * @property {string} networkTxnId The server grants the reward for it after 'completed'.
 *
 * @typedef {object} AdService
 * @property {() => Promise<boolean>} isAvailable
 * @property {() => Promise<AdResult>} showRewarded Resolves once the ad has released the audio session.
 */

/**
 * Plays the sponsor videos that staff upload.
 *
 * @type {AdService}
 */
export const sponsorAdService = {
  async isAvailable() {
    return (await fetchAdAvailability()).available;
  },

  async showRewarded() {
    const adView = await createAdView();
    const outcome = await new Promise(resolve =>
      openOverlay('SponsorVideo', { adView, onUnmount: resolve }),
    );
    return { outcome, networkTxnId: adView.networkTxnId };
  },
};
