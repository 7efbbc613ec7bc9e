import { useSyncExternalStore } from 'react';
import { useMe } from '../api/me';
import { getFreeSecondsLeft } from '../playback/freeTime';
import { usePlayLogStore } from '../playback/playLog';
import { useProgressStore } from '../playback/stores';

function subscribeToPlays(listener) {
  const unsubscribeFromProgress = useProgressStore.subscribe(listener);
  const unsubscribeFromLog = usePlayLogStore.subscribe(listener);
  return () => {
    unsubscribeFromProgress();
    unsubscribeFromLog();
  };
}

/** Returns select(free seconds left), or null on the paid tier. It renders only on a change. */
export function useFreeTime(select) {
  const me = useMe();
  return useSyncExternalStore(subscribeToPlays, () =>
    me.tier === 'free' ? select(getFreeSecondsLeft(me)) : null,
  );
}

/** Returns whole minutes, rounded up, or null on the paid tier. */
export function useFreeMinutesLeft() {
  return useFreeTime(secondsLeft => Math.ceil(secondsLeft / 60));
}
