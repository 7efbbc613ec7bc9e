import { useQuery } from '@tanstack/react-query';
import { api } from './client';
import { PERSISTED } from './queryClient';
import { getServerTime } from './serverClock';

/** @typedef {import('./schema').components['schemas']['Ledger']} Ledger */
/** @typedef {import('./schema').components['schemas']['LedgerSummary']} LedgerSummary */

/** Returns YYYY-MM. Ledger months are in UTC, by the server's clock. */
export function getCurrentMonth() {
  return new Date(getServerTime()).toISOString().slice(0, 7);
}

/** @returns {import('@tanstack/react-query').UseQueryResult<Ledger>} */
export function useLedger(month = getCurrentMonth()) {
  return useQuery({
    queryKey: ['ledgers', month],
    queryFn: () => api.get('/me/ledgers/{month}', { path: { month } }),
    ...PERSISTED,
  });
}

/** @returns {import('@tanstack/react-query').UseQueryResult<LedgerSummary[]>} Newest first. */
export function useLedgerSummaries() {
  return useQuery({
    queryKey: ['ledgers', 'summaries'],
    queryFn: async () => (await api.get('/me/ledgers')).results,
    ...PERSISTED,
  });
}
