import { focusManager } from '@tanstack/react-query';
import { api } from '../api/client';
import { selectIsOnline, useConnectionStore } from '../api/connectionStore';
import { meQuery } from '../api/me';
import { queryClient } from '../api/queryClient';
import { useSessionStore } from '../session/sessionStore';
import { getBackoffDelay } from '../utils/backoff';
import {
  applyAcknowledgement,
  listUnsentPlays,
  removeSentPlays,
  usePlayLogStore,
} from './playLog';
import { useProgressStore } from './stores';

const BATCH_SIZE = 100;
const QUERIES_DERIVED_FROM_PLAYS = [
  'home',
  'ledgers',
  'achievements',
  'recentTracks',
  'shows',
];

function sendPlays(plays) {
  return api.post('/plays', {
    body: {
      plays: plays.map(
        ({ trackId, startedAt, secondsPlayed, offline, timeZone }) => ({
          trackId,
          startedAt,
          secondsPlayed,
          offline,
          timeZone,
        }),
      ),
    },
  });
}

/** A rejected play is acknowledged too, because sending it again cannot succeed. */
function acknowledgePlays(sentPlays, { freeSecondsLeft }) {
  useProgressStore.setState(({ activePlay }) => ({
    activePlay: activePlay && applyAcknowledgement(activePlay, sentPlays),
  }));
  removeSentPlays(sentPlays);
  queryClient.setQueryData(
    meQuery.queryKey,
    me => me && { ...me, freeSecondsLeft },
  );
  queryClient.invalidateQueries({
    predicate: ({ queryKey }) =>
      QUERIES_DERIVED_FROM_PLAYS.includes(queryKey[0]),
    // Refetching for every report would use data while the phone is locked.
    refetchType: focusManager.isFocused() ? 'active' : 'none',
  });
}

/** Resolves once the server has every logged play of userId. Rejects after a failed batch. */
export async function uploadUnsentPlays(userId) {
  const plays = listUnsentPlays(userId);
  for (let index = 0; index < plays.length; index += BATCH_SIZE) {
    const batch = plays.slice(index, index + BATCH_SIZE);
    acknowledgePlays(batch, await sendPlays(batch));
  }
}

/** Uploads the signed-in user's logged plays as they arrive, with backoff. */
export function startPlayUploader() {
  const { userId } = useSessionStore.getState();
  let isStopped = false;
  let isUploading = false;
  let failureCount = 0;
  let retryTimer = null;

  async function uploadNextBatch() {
    const plays = listUnsentPlays(userId).slice(0, BATCH_SIZE);
    if (isStopped || isUploading || retryTimer || plays.length === 0) {
      return;
    }
    isUploading = true;
    const reply = await sendPlays(plays).catch(() => null);
    if (isStopped) {
      return;
    }
    if (reply) {
      failureCount = 0;
      acknowledgePlays(plays, reply);
    } else {
      retryTimer = setTimeout(retryUpload, getBackoffDelay(failureCount++));
    }
    isUploading = false;
    uploadNextBatch();
  }

  function retryUpload() {
    clearTimeout(retryTimer);
    retryTimer = null;
    uploadNextBatch();
  }

  const unsubscribeFromLog = usePlayLogStore.subscribe(uploadNextBatch);
  const unsubscribeFromConnection = useConnectionStore.subscribe(
    (state, previousState) => {
      if (selectIsOnline(state) && !selectIsOnline(previousState)) {
        retryUpload();
      }
    },
  );
  uploadNextBatch();

  return () => {
    isStopped = true;
    clearTimeout(retryTimer);
    unsubscribeFromLog();
    unsubscribeFromConnection();
  };
}
