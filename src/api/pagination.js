import { api } from './client';

/** The largest limit of the track lists that take one. */
export const MAX_PAGE_SIZE = 500;

/** Returns useInfiniteQuery options for a {results, next} endpoint. data is the flat list. */
export function createPagedQuery({ queryKey, route, path, query }) {
  return {
    queryKey,
    queryFn: ({ pageParam }) =>
      api.get(route, { path, query: { ...query, cursor: pageParam } }),
    initialPageParam: null,
    getNextPageParam: page => page.next,
    select: flattenPages,
  };
}

function flattenPages(data) {
  return data.pages.flatMap(page => page.results);
}
