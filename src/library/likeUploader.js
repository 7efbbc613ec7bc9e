import { api } from '../api/client';
import {
  applyLikeChanges,
  likedTracksQuery,
  likeIdsQuery,
  LIKES_KEY,
  usePendingLikeStore,
} from '../api/likes';
import { queryClient } from '../api/queryClient';
import { startRetryingWorker } from '../api/retryingWorker';
import { showSnackbar } from '../utils/snackbar';

/** Resolves to { refusal }, which is null if the server accepted the change. */
async function sendChange({ track, isLiked }) {
  const sendRequest = isLiked ? api.put : api.delete;
  try {
    await sendRequest('/library/likes/{trackId}', {
      path: { trackId: track.id },
    });
    return { refusal: null };
  } catch (error) {
    if (error.isTransient) {
      throw error;
    }
    return { refusal: error.message };
  }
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

function settleChange(change, { refusal }) {
  if (refusal) {
    showSnackbar(`Couldn't like "${change.track.title}". ${refusal}`);
  } else {
    cacheChange(change);
  }
  removeChange(change);
}

/** Sends the pending likes in order, with backoff. A refusal rolls one back. */
export function startLikeUploader() {
  return startRetryingWorker({
    store: usePendingLikeStore,
    getNextJob: () => usePendingLikeStore.getState().changes[0],
    sendJob: sendChange,
    onReply: settleChange,
  });
}
