import { useQuery } from '@tanstack/react-query';
import { useId } from 'react';
import { api } from './client';

/** Resolves to a single-use URL that opens path on the website, signed in. */
export async function createWebLink(path) {
  const { url } = await api.post('/auth/web-link', { body: { path } });
  return url;
}

/** Creates one link for each mount, because a used link cannot be loaded again. */
export function useWebLink(path) {
  const mountId = useId();
  return useQuery({
    queryKey: ['webLinks', mountId, path],
    queryFn: () => createWebLink(path),
    staleTime: Infinity,
    gcTime: 0,
  });
}
