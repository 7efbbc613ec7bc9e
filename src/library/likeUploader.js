import { api } from '../api/client';
import { selectIsOnline, useConnectionStore } from '../api/connectionStore';
import {
  applyLikeChanges,
  likedTracksQuery,
  likeIdsQuery,
  LIKES_KEY,
  usePendingLikeStore,
} from '../api/likes';
import { queryClient } from '../api/queryClient';
import { createSerialTask } from '../utils/createSerialTask';
import { showSnackbar } from '../utils/snackbar';

function sendChange({ track, isLiked }) {
  const sendRequest = isLiked ? api.put : api.delete;
  return sendRequest('/library/likes/{trackId}', {
    path: { trackId: track.id },
  });
}

/** Writes a confirmed change to the cache, so that it shows until the refetch ends. */
function cacheChange({ track, isLiked }) {
  queryClient.setQueryData(likeIdsQuery.queryKey, (likeIds = []) => {
    const otherIds = likeIds.filter(id => id !== track.id);
    return isLiked ? [...otherIds, track.id] : otherIds;
  });
  queryClient.setQueryData(
    likedTracksQuery.queryKey,
    data =>
      data && {
        ...data,
        pages: data.pages.map((page, pageIndex) => ({
          ...page,
          results: applyLikeChanges(page.results, [
            { track, isLiked: isLiked && pageIndex === 0 },
          ]),
        })),
      },
  );
  queryClient.invalidateQueries({ queryKey: LIKES_KEY });
}

/** A newer change of the same track is another object, and stays pending. */
function removeChange(sentChange) {
  usePendingLikeStore.setState(({ changes }) => ({
    changes: changes.filter(change => change !== sentChange),
  }));
}

/** Sends the pending likes in order whenever the server is reachable. A refusal rolls one back. */
export function startLikeUploader() {
  let isStopped = false;

  const requestUpload = createSerialTask(async () => {
    const [change] = usePendingLikeStore.getState().changes;
    const isOnline = selectIsOnline(useConnectionStore.getState());
    if (isStopped || !change || !isOnline) {
      return;
    }
    const [{ reason: error }] = await Promise.allSettled([sendChange(change)]);
    if (isStopped || error?.isTransient) {
      return;
    }
    if (error) {
      showSnackbar(`Couldn't like "${change.track.title}". ${error.message}`);
    } else {
      cacheChange(change);
    }
    // This notifies the subscription below, which sends the next change.
    removeChange(change);
  });

  const unsubscribeFromChanges = usePendingLikeStore.subscribe(requestUpload);
  const unsubscribeFromConnection = useConnectionStore.subscribe(requestUpload);
  requestUpload();

  return () => {
    isStopped = true;
    unsubscribeFromChanges();
    unsubscribeFromConnection();
  };
}
