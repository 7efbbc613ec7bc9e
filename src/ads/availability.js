import { useQuery } from '@tanstack/react-query';
import { fetchAdAvailability } from '../api/ads';
import { refreshMe } from '../api/me';
import { flushPlays } from '../playback/playUploader';
import { services } from '../services/registry';

/** Resolves to 'available', or to the server's reason for offering no ad. */
async function fetchAdStatus() {
  // The server decides by its own balance, which unsent plays would leave too high.
  await flushPlays();
  const [isAvailable] = await Promise.all([
    services.ads.isAvailable(),
    refreshMe(),
  ]);
  if (isAvailable) {
    return 'available';
  }
  return (await fetchAdAvailability()).reason ?? 'no_ad';
}

/** Asks again whenever isBelowThreshold changes or the query becomes enabled. */
export function useAdStatus({ isBelowThreshold, isEnabled }) {
  return useQuery({
    queryKey: ['ads', { isBelowThreshold }],
    queryFn: fetchAdStatus,
    enabled: isEnabled,
    staleTime: 0,
    gcTime: 0,
    retry: false,
  });
}
