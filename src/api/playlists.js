import { useInfiniteQuery, useMutation, useQuery } from '@tanstack/react-query';
import { api } from './client';
import { createPagedQuery } from './pagination';
import { PERSISTED, queryClient } from './queryClient';

/** @typedef {import('./schema').components['schemas']['Playlist']} Playlist */

const PLAYLISTS_KEY = ['library', 'playlists'];
const LIST_KEY = [...PLAYLISTS_KEY, 'list'];
const PLAYLIST_ROUTE = '/library/playlists/{playlistId}';
const TRACK_ROUTE = '/library/playlists/{playlistId}/tracks/{trackId}';

function getPlaylistKey(playlistId) {
  return [...PLAYLISTS_KEY, playlistId];
}

function fetchPlaylist(playlistId) {
  return api.get(PLAYLIST_ROUTE, { path: { playlistId } });
}

export function usePlaylists() {
  return useInfiniteQuery({
    ...createPagedQuery({ queryKey: LIST_KEY, route: '/library/playlists' }),
    ...PERSISTED,
  });
}

/**
 * It is persisted, so that a downloaded playlist opens after an offline launch.
 *
 * @returns {import('@tanstack/react-query').UseQueryResult<Playlist>}
 */
export function usePlaylist(playlistId) {
  return useQuery({
    queryKey: getPlaylistKey(playlistId),
    queryFn: () => fetchPlaylist(playlistId),
    ...PERSISTED,
  });
}

/** A refetch would undo the pending edits on screen, so it is left to the last of them. */
export function refreshPlaylists({ ownEditCount = 0 } = {}) {
  if (queryClient.isMutating({ mutationKey: PLAYLISTS_KEY }) <= ownEditCount) {
    queryClient.invalidateQueries({ queryKey: PLAYLISTS_KEY });
  }
}

function updateCachedList(transformSummaries) {
  queryClient.setQueryData(
    LIST_KEY,
    data =>
      data && {
        ...data,
        pages: data.pages.map(page => ({
          ...page,
          results: transformSummaries(page.results),
        })),
      },
  );
}

function updateCachedPlaylist(playlistId, changes) {
  queryClient.setQueryData(
    getPlaylistKey(playlistId),
    playlist => playlist && { ...playlist, ...changes },
  );
  const { tracks, ...summaryChanges } = changes;
  updateCachedList(summaries =>
    summaries.map(summary =>
      summary.id === playlistId ? { ...summary, ...summaryChanges } : summary,
    ),
  );
}

function updateCachedTracks(playlistId, transformTracks) {
  const playlist = queryClient.getQueryData(getPlaylistKey(playlistId));
  if (playlist) {
    const tracks = transformTracks(playlist.tracks);
    updateCachedPlaylist(playlistId, { tracks, trackCount: tracks.length });
  }
}

/**
 * A mutation whose variables hold playlistId. updateCache shows its result at
 * once, and a failure rolls that back. Edits reach the server in order.
 */
function usePlaylistEdit({ updateCache, ...options }) {
  return useMutation({
    mutationKey: PLAYLISTS_KEY,
    scope: { id: 'playlists' },
    async onMutate(variables) {
      // A first load stays running, because there is no data for it to overwrite.
      await queryClient.cancelQueries({
        queryKey: PLAYLISTS_KEY,
        predicate: query => query.state.data !== undefined,
      });
      const snapshots = [LIST_KEY, getPlaylistKey(variables.playlistId)].map(
        queryKey => ({ queryKey, data: queryClient.getQueryData(queryKey) }),
      );
      updateCache?.(variables);
      return snapshots;
    },
    onError: (error, variables, snapshots) =>
      snapshots.forEach(({ queryKey, data }) =>
        queryClient.setQueryData(queryKey, data),
      ),
    onSettled: () => refreshPlaylists({ ownEditCount: 1 }),
    ...options,
  });
}

/** Takes { name } and resolves to the Playlist. */
export function useCreatePlaylist() {
  return useMutation({
    mutationFn: body => api.post('/library/playlists', { body }),
    onSuccess(playlist) {
      queryClient.setQueryData(getPlaylistKey(playlist.id), playlist);
      refreshPlaylists();
    },
    meta: { hasInlineError: true },
  });
}

export function useRenamePlaylist() {
  return usePlaylistEdit({
    mutationFn: ({ playlistId, name }) =>
      api.patch(PLAYLIST_ROUTE, { path: { playlistId }, body: { name } }),
    updateCache: ({ playlistId, name }) =>
      updateCachedPlaylist(playlistId, { name }),
    meta: { hasInlineError: true },
  });
}

export function useDeletePlaylist() {
  return usePlaylistEdit({
    mutationFn: path => api.delete(PLAYLIST_ROUTE, { path }),
    updateCache: ({ playlistId }) =>
      updateCachedList(summaries =>
        summaries.filter(({ id }) => id !== playlistId),
      ),
    onSuccess: (reply, { playlistId }) =>
      queryClient.removeQueries({ queryKey: getPlaylistKey(playlistId) }),
    meta: { hasInlineError: true },
  });
}

function excludeTracks(tracks, excludedTracks) {
  const excludedIds = new Set(excludedTracks.map(({ id }) => id));
  return tracks.filter(({ id }) => !excludedIds.has(id));
}

/** Takes { playlistId, tracks } and resolves to the count of tracks that were not in it. */
export function useAddPlaylistTracks() {
  return usePlaylistEdit({
    async mutationFn({ playlistId, tracks }) {
      const playlist = await fetchPlaylist(playlistId);
      const newTracks = excludeTracks(tracks, playlist.tracks);
      for (const { id: trackId } of newTracks) {
        await api.put(TRACK_ROUTE, { path: { playlistId, trackId } });
      }
      return newTracks.length;
    },
    updateCache: ({ playlistId, tracks }) =>
      updateCachedTracks(playlistId, currentTracks => [
        ...currentTracks,
        ...excludeTracks(tracks, currentTracks),
      ]),
  });
}

export function useRemovePlaylistTrack() {
  return usePlaylistEdit({
    mutationFn: ({ playlistId, track }) =>
      api.delete(TRACK_ROUTE, { path: { playlistId, trackId: track.id } }),
    updateCache: ({ playlistId, track }) =>
      updateCachedTracks(playlistId, tracks => excludeTracks(tracks, [track])),
  });
}

/**
 * Takes { playlistId, track, afterTrackId, isRemoved }. Naming the preceding
 * track, and no index, keeps another device's edits. isRemoved adds the track back first.
 */
export function useMovePlaylistTrack() {
  return usePlaylistEdit({
    async mutationFn({ playlistId, track, afterTrackId, isRemoved }) {
      if (isRemoved) {
        await api.put(TRACK_ROUTE, { path: { playlistId, trackId: track.id } });
      }
      await api.post('/library/playlists/{playlistId}/moves', {
        path: { playlistId },
        body: { trackId: track.id, afterTrackId },
      });
    },
    updateCache: ({ playlistId, track, afterTrackId }) =>
      updateCachedTracks(playlistId, tracks => {
        const otherTracks = excludeTracks(tracks, [track]);
        const index =
          otherTracks.findIndex(({ id }) => id === afterTrackId) + 1;
        otherTracks.splice(index, 0, track);
        return otherTracks;
      }),
  });
}
