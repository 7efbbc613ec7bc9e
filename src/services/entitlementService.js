import { meQuery } from '../api/me';
import { queryClient } from '../api/queryClient';
import { getServerTime } from '../api/serverClock';

function getMe() {
  return queryClient.getQueryData(meQuery.queryKey);
}

/** What the listener has access to. It reads the last reply of GET /me, so it works offline. */
export const entitlementService = {
  /** @returns {'free' | 'paid' | 'lapsed'} */
  getTier() {
    const me = getMe();
    if (!me?.tierExpiresAt) {
      return 'free';
    }
    const isExpired = Date.parse(me.tierExpiresAt) <= getServerTime();
    return me.tier === 'paid' && !isExpired ? 'paid' : 'lapsed';
  },

  /** Returns when the paid tier ends or ended, in ISO 8601, or null if it was never bought. */
  getTierExpiresAt: () => getMe()?.tierExpiresAt ?? null,

  getCrewAccess: artistId => getMe()?.crewArtistIds.includes(artistId) ?? false,

  /** Calls listener when any of the values may have changed. */
  subscribe(listener) {
    return queryClient.getQueryCache().subscribe(({ query, action }) => {
      if (action?.type === 'success' && query.state.data === getMe()) {
        listener();
      }
    });
  },
};
