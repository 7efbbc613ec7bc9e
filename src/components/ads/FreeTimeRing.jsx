import InfinityIcon from 'lucide-react-native/icons/infinity';
import { StyleSheet, View } from 'react-native';
import { REWARD_MINUTES } from '../../ads/rules';
import { useFreeMinutesLeft } from '../../hooks/useFreeMinutesLeft';
import { formatCount } from '../../utils/format';
import { Icon } from '../ui/Icon';
import { ProgressRing } from '../ui/ProgressRing';
import { Text } from '../ui/Text';

export function FreeTimeRing() {
  const minutesLeft = useFreeMinutesLeft();
  const isUnlimited = minutesLeft === null;
  const label = isUnlimited
    ? 'Unlimited listening'
    : `${formatCount(minutesLeft, 'minute')} left`;
  return (
    <View accessible role="img" aria-label={label} style={styles.ring}>
      <ProgressRing
        size={114}
        strokeWidth={8}
        progress={isUnlimited ? 1 : minutesLeft / REWARD_MINUTES}
      >
        {isUnlimited ? (
          <Icon source={InfinityIcon} size={40} />
        ) : (
          <>
            <Text variant="pageTitle" isTabular isFixedSize>
              {minutesLeft}
            </Text>
            <Text variant="overline" color="onSurfaceVariant" isFixedSize>
              Min left
            </Text>
          </>
        )}
      </ProgressRing>
    </View>
  );
}

const styles = StyleSheet.create({ ring: { alignSelf: 'center' } });
