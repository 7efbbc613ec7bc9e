import Flame from 'lucide-react-native/icons/flame';
import { StyleSheet, View } from 'react-native';
import { useTextSpace } from '../../hooks/useTextSpace';
import { spacing } from '../../theme/tokens';
import { formatCount } from '../../utils/format';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

function describeToday({ currentDays, todaySeconds, goalSeconds }) {
  const minutesLeft = Math.ceil((goalSeconds - todaySeconds) / 60);
  if (minutesLeft <= 0) {
    return 'Today counts. See you tomorrow.';
  }
  const unit = todaySeconds > 0 ? 'more minute' : 'minute';
  const effect = currentDays > 0 ? 'keeps it going' : 'starts a streak';
  return `${formatCount(minutesLeft, unit)} today ${effect}.`;
}

export function StreakSummary({ streak }) {
  const { isTextLarge } = useTextSpace();
  const isActive = streak.currentDays > 0;
  return (
    <View style={styles.row}>
      <Icon
        source={Flame}
        size={46}
        color={isActive ? 'primary' : 'onSurfaceVariant'}
        isFilled={isActive}
      />
      <View style={styles.texts}>
        <Text role="heading" variant={isTextLarge ? 'pageTitle' : 'display'}>
          {formatCount(streak.currentDays, 'day')}
        </Text>
        <Text variant="caption" color="onSurfaceVariant">
          {describeToday(streak)}
          {streak.bestDays > 0 && ` Best: ${streak.bestDays}.`}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: spacing.page,
    paddingBottom: 16,
  },
  texts: { flex: 1 },
});
