import { StyleSheet, View } from 'react-native';
import { useTextSpace } from '../../hooks/useTextSpace';
import { spacing } from '../../theme/tokens';
import { formatNumber } from '../../utils/format';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';

const SECONDS_PER_HOUR = 3600;

function Total({ value, singular, plural }) {
  const isRow = useTextSpace().isTextLarge;
  return (
    <View accessible style={isRow ? styles.row : styles.total}>
      <Text variant="headline" weight="regular" isTabular>
        {formatNumber(value)}
      </Text>
      <Text variant="caption" color="onSurfaceVariant">
        {value === 1 ? singular : plural}
      </Text>
    </View>
  );
}

export function ReportTotals({ report }) {
  const hourCount = Math.floor(report.totalSeconds / SECONDS_PER_HOUR);
  return (
    <Card style={styles.card}>
      {hourCount > 0 ? (
        <Total singular="Hour played" plural="Hours played" value={hourCount} />
      ) : (
        <Total
          singular="Minute played"
          plural="Minutes played"
          value={Math.ceil(report.totalSeconds / 60)}
        />
      )}
      <Total singular="Show" plural="Shows" value={report.showCount} />
      <Total
        singular="New post"
        plural="New posts"
        value={report.newPostCount}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 10,
    marginTop: 14,
    marginHorizontal: spacing.page,
    paddingVertical: 12,
  },
  total: { flexGrow: 1, alignItems: 'center' },
  row: {
    width: '100%',
    flexDirection: 'row-reverse',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
