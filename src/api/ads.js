import { api } from './client';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['AdAvailability']>} */
export function fetchAdAvailability() {
  return api.get('/ads/availability');
}

/** @returns {Promise<Schemas['AdView']>} */
export function createAdView() {
  return api.post('/ads/views');
}

/**
 * A repeated networkTxnId adds nothing and returns the current balance.
 *
 * @returns {Promise<Schemas['FreeTime']>}
 */
export function verifyAdView(networkTxnId) {
  return api.post('/ads/verify', { body: { networkTxnId } });
}
