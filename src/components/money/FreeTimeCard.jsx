import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';
import { isAdOffered, REWARD_MINUTES } from '../../ads/rules';
import {
  useFreeMinutesLeft,
  useFreeTime,
} from '../../hooks/useFreeMinutesLeft';
import { openOverlay } from '../../navigation/overlayStore';
import { formatCount } from '../../utils/format';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { ProgressRing } from '../ui/ProgressRing';
import { Text } from '../ui/Text';

/** The free tier's minutes left. It opens the Ad Gate, and renders nothing on the paid tier. */
export function FreeTimeCard({ style }) {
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
    <Card
      color={canWatchAd ? 'primaryContainer' : 'surface'}
      label={`${title}. ${message}`}
      onPress={() => openOverlay('AdGate')}
      style={[styles.card, style]}
    >
      <ProgressRing
        size={44}
        strokeWidth={4}
        progress={minutesLeft / REWARD_MINUTES}
      >
        <Text variant="label" isTabular isFixedSize>
          {minutesLeft}
        </Text>
      </ProgressRing>
      <View style={styles.texts}>
        <Text variant="rowTitle" weight="semibold">
          {title}
        </Text>
        <Text variant="caption" color="onSurfaceVariant">
          {message}
        </Text>
      </View>
      <Icon source={ChevronRight} size={18} color="onSurfaceVariant" />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingVertical: 12,
  },
  texts: { flex: 1, gap: 1 },
});
