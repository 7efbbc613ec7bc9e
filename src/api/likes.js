import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { createStore } from '../storage/createStore';
import { STORAGE_KEYS } from '../storage/keys';
import { api } from './client';
import { createPagedQuery, MAX_PAGE_SIZE } from './pagination';
import { PERSISTED, queryClient } from './queryClient';

/** @typedef {import('./schema').components['schemas']['Track']} Track */

const PAGE_SIZE = 100;

export const LIKES_KEY = ['library', 'likes'];

export const likeIdsQuery = {
  queryKey: [...LIKES_KEY, 'ids'],
  /** @returns {Promise<string[]>} */
  queryFn: async () => (await api.get('/library/like-ids')).trackIds,
  ...PERSISTED,
};

export const likedTracksQuery = createPagedQuery({
  queryKey: [...LIKES_KEY, 'tracks'],
  route: '/library/likes',
  query: { limit: PAGE_SIZE },
});

/**
 * The { track, isLiked } changes that the server has not confirmed, oldest
 * first and one for each track. Screens show them over the server's data.
 */
export const usePendingLikeStore = createStore(
  { changes: [] },
  { storageKey: STORAGE_KEYS.pendingLikes },
);

function isTrackLiked({ trackId, changes, likeIds }) {
  const change = changes.find(({ track }) => track.id === trackId);
  return change?.isLiked ?? likeIds?.includes(trackId) ?? false;
}

/** Reads the current state and not the rendered one, so that a double tap toggles twice. */
function toggleTrackLike(track) {
  const { changes } = usePendingLikeStore.getState();
  const likeIds = queryClient.getQueryData(likeIdsQuery.queryKey);
  const isLiked = !isTrackLiked({ trackId: track.id, changes, likeIds });
  usePendingLikeStore.setState({
    changes: [
      ...changes.filter(change => change.track.id !== track.id),
      { track, isLiked },
    ],
  });
}

/** @param {Track} track */
export function useLike(track) {
  const likeIds = useQuery(likeIdsQuery).data;
  const changes = usePendingLikeStore(state => state.changes);
  return {
    isLiked: isTrackLiked({ trackId: track.id, changes, likeIds }),
    toggleLike: () => toggleTrackLike(track),
  };
}

/** Returns tracks, which are newest first, with changes applied. */
export function applyLikeChanges(tracks, changes) {
  const changedIds = new Set(changes.map(({ track }) => track.id));
  const addedTracks = changes
    .filter(({ isLiked }) => isLiked)
    .map(({ track }) => track)
    .reverse();
  return [...addedTracks, ...tracks.filter(({ id }) => !changedIds.has(id))];
}

function filterLikedTracks(tracks = [], likeIds = []) {
  const likeIdSet = new Set(likeIds);
  return tracks.filter(({ id }) => likeIdSet.has(id));
}

/**
 * Returns the paged query, the loaded tracks, and the count of all liked tracks.
 * Until a page has loaded, tracks holds those of fallbackTracks that are liked.
 */
export function useLikedTracks({ fallbackTracks }) {
  const query = useInfiniteQuery(likedTracksQuery);
  const likeIds = useQuery(likeIdsQuery).data;
  const changes = usePendingLikeStore(state => state.changes);
  const tracks = useMemo(
    () =>
      applyLikeChanges(
        query.data ?? filterLikedTracks(fallbackTracks, likeIds),
        changes,
      ),
    [query.data, fallbackTracks, likeIds, changes],
  );
  // likeIds also holds hidden tracks, so a complete list gives the better count.
  const trackCount =
    query.hasNextPage && likeIds ? likeIds.length : tracks.length;
  return { query, tracks, trackCount };
}

/** @returns {Promise<Track[]>} Up to maxCount liked tracks that follow the loaded pages. */
export async function fetchUnloadedLikes(maxCount = MAX_PAGE_SIZE) {
  const { pages } = queryClient.getQueryData(likedTracksQuery.queryKey);
  const tracks = [];
  let cursor = pages[pages.length - 1].next;
  while (cursor && tracks.length < maxCount) {
    const limit = Math.min(maxCount - tracks.length, MAX_PAGE_SIZE);
    const page = await api.get('/library/likes', { query: { cursor, limit } });
    tracks.push(...page.results);
    cursor = page.next;
  }
  return tracks;
}
