import { focusManager } from '@tanstack/react-query';
import { createUnreachableError } from '../api/ApiError';
import { api } from '../api/client';
import { meQuery } from '../api/me';
import { queryClient } from '../api/queryClient';
import { startRetryingWorker } from '../api/retryingWorker';
import { useSessionStore } from '../session/sessionStore';
import {
  applyAcknowledgement,
  listUnsentPlays,
  removeSentPlays,
  usePlayLogStore,
} from './playLog';
import { reportActivePlay } from './playMeter';
import { useProgressStore } from './stores';

const BATCH_SIZE = 100;
const FLUSH_TIMEOUT_MS = 15 * 1000;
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
  return startRetryingWorker({
    store: usePlayLogStore,
    getNextJob() {
      const plays = listUnsentPlays(userId).slice(0, BATCH_SIZE);
      return plays.length > 0 && plays;
    },
    sendJob: sendPlays,
    onReply: acknowledgePlays,
  });
}

/** Resolves once the server has every second heard so far. Rejects after FLUSH_TIMEOUT_MS. */
export function flushPlays() {
  const { userId } = useSessionStore.getState();
  reportActivePlay();
  return new Promise((resolve, reject) => {
    const unsubscribe = usePlayLogStore.subscribe(resolveIfEmpty);
    const timer = setTimeout(() => {
      unsubscribe();
      reject(createUnreachableError());
    }, FLUSH_TIMEOUT_MS);

    function resolveIfEmpty() {
      if (listUnsentPlays(userId).length === 0) {
        clearTimeout(timer);
        unsubscribe();
        resolve();
      }
    }
    resolveIfEmpty();
  });
}
