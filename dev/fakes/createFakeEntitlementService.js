import { entitlementService } from '../../src/services/entitlementService';

const DAY_MS = 24 * 60 * 60 * 1000;
const DEFAULT_EXPIRY_OFFSET_DAYS = { paid: 30, lapsed: -1 };

function getDefaultExpiry(tier) {
  const offsetDays = DEFAULT_EXPIRY_OFFSET_DAYS[tier];
  return offsetDays
    ? new Date(Date.now() + offsetDays * DAY_MS).toISOString()
    : null;
}

/** An EntitlementService with settable values. Those that are not set come from GET /me. */
export function createFakeEntitlementService() {
  const listeners = new Set();
  const crewAccessByArtistId = new Map();
  let tierOverride = null;

  const notifyListeners = () => listeners.forEach(listener => listener());

  return {
    getTier: () => tierOverride?.tier ?? entitlementService.getTier(),
    getTierExpiresAt: () =>
      tierOverride
        ? tierOverride.expiresAt
        : entitlementService.getTierExpiresAt(),
    getCrewAccess: artistId =>
      crewAccessByArtistId.get(artistId) ??
      entitlementService.getCrewAccess(artistId),
    subscribe(listener) {
      listeners.add(listener);
      const unsubscribe = entitlementService.subscribe(listener);
      return () => {
        listeners.delete(listener);
        unsubscribe();
      };
    },

    /** @param {'free' | 'paid' | 'lapsed' | null} tier null restores the account's tier. */
    setTier(tier, { expiresAt = getDefaultExpiry(tier) } = {}) {
      tierOverride = tier && { tier, expiresAt };
      notifyListeners();
    },

    setCrewAccess(artistId, hasAccess) {
      crewAccessByArtistId.set(artistId, hasAccess);
      notifyListeners();
    },
  };
}
