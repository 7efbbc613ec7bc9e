import { likeIdsQuery, LIKES_KEY } from '../api/likes';
import { refreshPlaylists } from '../api/playlists';
import { queryClient } from '../api/queryClient';
import { subscribeToChannel } from '../realtime';

function refreshLikes() {
  queryClient.invalidateQueries({ queryKey: LIKES_KEY });
  // Every heart needs the IDs, also offline and before any screen has asked for them.
  queryClient.prefetchQuery(likeIdsQuery);
}

/** Refetches the likes and playlists when any device changes them, and after a reconnection. */
export function startLibrarySync() {
  return subscribeToChannel('library', {
    onSubscribed() {
      refreshLikes();
      refreshPlaylists();
    },
    onEvent({ data }) {
      if (data.resource === 'likes') {
        refreshLikes();
      } else if (data.resource === 'playlists') {
        refreshPlaylists();
      }
    },
  });
}
