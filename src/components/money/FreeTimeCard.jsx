import { isAdOffered, REWARD_MINUTES } from '../../ads/rules';
import {
  useFreeMinutesLeft,
  useFreeTime,
} from '../../hooks/useFreeMinutesLeft';
import { openOverlay } from '../../navigation/overlayStore';
import { formatCount } from '../../utils/format';
import { LinkCard } from '../ui/LinkCard';
import { ProgressRing } from '../ui/ProgressRing';
import { Text } from '../ui/Text';

/** The free tier's minutes left. It opens the Ad Gate, and renders nothing on the paid tier. */
export function FreeTimeCard() {
  const minutesLeft = useFreeMinutesLeft();
  const canWatchAd = useFreeTime(isAdOffered);
  if (minutesLeft === null) {
    return null;
  }
  const title =
    minutesLeft === 0
      ? 'Unlock listening time'
      : `${formatCount(minutesLeft, 'free minute')} left`;
  const message = canWatchAd
    ? `One short video adds ${REWARD_MINUTES} minutes.`
    : 'Ads pay the artists you play.';

  return (
    <LinkCard
      color={canWatchAd ? 'primaryContainer' : 'surface'}
      label={`${title}. ${message}`}
      onPress={() => openOverlay('AdGate')}
      leading={
        <ProgressRing
          size={44}
          strokeWidth={4}
          progress={minutesLeft / REWARD_MINUTES}
        >
          <Text variant="label" isTabular isFixedSize>
            {minutesLeft}
          </Text>
        </ProgressRing>
      }
    >
      <Text variant="rowTitle" weight="semibold">
        {title}
      </Text>
      <Text variant="caption" color="onSurfaceVariant">
        {message}
      </Text>
    </LinkCard>
  );
}
