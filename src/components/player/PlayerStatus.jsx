import { format } from 'date-fns/format';
import { useFreeMinutesLeft } from '../../hooks/useFreeMinutesLeft';
import { usePlayerStore } from '../../playback/stores';
import { Text } from '../ui/Text';
import { selectStatusText } from './selectStatusText';

function describeSleepTimer({ endsAt, isEndOfTrack }) {
  return isEndOfTrack
    ? 'Stops after this track'
    : `Stops at ${format(endsAt, 'h:mm\u00a0a')}`;
}

/** Says why the music has stopped, or else when it will. */
export function PlayerStatus() {
  const statusText = usePlayerStore(selectStatusText);
  const sleepTimer = usePlayerStore(state => state.sleepTimer);
  const freeMinutesLeft = useFreeMinutesLeft();
  const limits = [
    freeMinutesLeft !== null && `${freeMinutesLeft} free min left`,
    sleepTimer && describeSleepTimer(sleepTimer),
  ];
  const text = statusText ?? limits.filter(Boolean).join(' · ');

  // A blank line keeps the controls still when a status comes and goes.
  return (
    <Text
      variant="caption"
      color={statusText ? 'primary' : 'onSurfaceVariant'}
      align="center"
    >
      {text || '\u00a0'}
    </Text>
  );
}
