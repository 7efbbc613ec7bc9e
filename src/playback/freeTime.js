import { meQuery } from '../api/me';
import { queryClient } from '../api/queryClient';
import { isSamePlay, listUnsentPlays } from './playLog';
import { useProgressStore } from './stores';

/** Returns the server's free balance less the time heard since it was last told. */
export function getFreeSecondsLeft(me) {
  const { activePlay } = useProgressStore.getState();
  const endedPlays = listUnsentPlays(me.id).filter(
    play => !activePlay || !isSamePlay(play, activePlay),
  );
  const unreportedSeconds = (
    activePlay ? [...endedPlays, activePlay] : endedPlays
  ).reduce(
    (sum, play) =>
      sum + Math.round(play.secondsPlayed) - play.acknowledgedSeconds,
    0,
  );
  return Math.max(me.freeSecondsLeft - unreportedSeconds, 0);
}

export function isFreeTimeExhausted() {
  const me = queryClient.getQueryData(meQuery.queryKey);
  return me?.tier === 'free' && getFreeSecondsLeft(me) === 0;
}
