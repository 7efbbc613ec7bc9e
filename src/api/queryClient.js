import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { MutationCache, QueryClient } from '@tanstack/react-query';
import { persistQueryClient } from '@tanstack/react-query-persist-client';
import { services } from '../services/registry';
import { STORAGE_KEYS } from '../storage/keys';
import { showSnackbar } from '../utils/snackbar';

// Change this when a persisted reply changes shape. It discards the old cache.
const CACHE_VERSION = '1';

/** Spread into a query that must be readable at launch. Its keys must be few. */
export const PERSISTED = { gcTime: Infinity, meta: { isPersisted: true } };

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      staleTime: 30 * 1000,
      gcTime: 30 * 60 * 1000,
      retry: (failureCount, error) => error.isTransient && failureCount < 1,
    },
    // Offline, a mutation fails with a message instead of waiting unseen.
    mutations: { networkMode: 'always' },
    hydrate: { queries: { gcTime: Infinity } },
  },
  mutationCache: new MutationCache({
    // A form that displays its own errors sets meta.hasInlineError.
    onError: (error, variables, context, mutation) => {
      if (!mutation.meta?.hasInlineError) {
        showSnackbar(error.message);
      }
    },
  }),
});

/** Marks stale every query whose key starts with one of resources, and refetches the active ones. */
export function invalidateResources(resources) {
  return queryClient.invalidateQueries({
    predicate: ({ queryKey }) => resources.includes(queryKey[0]),
  });
}

/** Loads the stored queries and keeps storing them. Resolves to a stop function. */
export async function restoreQueryCache() {
  const [stopPersistence, restoration] = persistQueryClient({
    queryClient,
    persister: createAsyncStoragePersister({
      storage: services.storage,
      key: STORAGE_KEYS.queryCache,
    }),
    buster: CACHE_VERSION,
    maxAge: Infinity,
    dehydrateOptions: {
      shouldDehydrateMutation: () => false,
      // A query whose refetch failed keeps its data, and must stay stored.
      shouldDehydrateQuery: query =>
        query.meta?.isPersisted && query.state.data !== undefined,
    },
  });
  // The library discards an unreadable cache before it rejects.
  await Promise.allSettled([restoration]);
  return stopPersistence;
}
