import Flame from 'lucide-react-native/icons/flame';
import { StyleSheet, View } from 'react-native';
import { useColors } from '../../theme/useColors';
import { formatCount } from '../../utils/format';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { StatisticCard } from './StatisticCard';

export function StreakCard({ streak }) {
  const colors = useColors();
  const isActive = streak.currentDays > 0;
  const summary = formatCount(streak.currentDays, 'day');
  return (
    <StatisticCard title="Streak" summary={summary}>
      <View style={styles.row}>
        <Icon
          source={Flame}
          size={24}
          color={isActive ? 'primary' : 'onSurfaceVariant'}
          isFilled={isActive}
        />
        <Text variant="sectionTitle" style={styles.summary}>
          {summary}
        </Text>
      </View>
      <View style={styles.days}>
        {streak.lastSevenDays.map(({ date, isGoalMet }) => (
          <View
            key={date}
            style={[
              styles.day,
              { backgroundColor: isGoalMet ? colors.primary : colors.divider },
            ]}
          />
        ))}
      </View>
    </StatisticCard>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  summary: { flexShrink: 1 },
  days: { flexDirection: 'row', gap: 5, marginTop: 2 },
  day: { flex: 1, height: 15, borderRadius: 8 },
});
