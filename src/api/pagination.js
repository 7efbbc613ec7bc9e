import { api } from './client';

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
