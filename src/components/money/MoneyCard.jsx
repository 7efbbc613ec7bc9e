import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';
import { getCurrentMonth, useLedger } from '../../api/ledgers';
import { openScreen } from '../../navigation/actions';
import { useColors } from '../../theme/useColors';
import { formatCount } from '../../utils/format';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Skeleton, SkeletonBlock } from '../ui/Skeleton';
import { Text } from '../ui/Text';
import { createChartSegments } from './chartSegments';
import { formatMonth, formatPool } from './formatLedger';

function describeRecipients({ lines, artistPoolCents }) {
  if (lines.length > 0) {
    return `to ${formatCount(lines.length, 'artist')}`;
  }
  return artistPoolCents > 0 ? 'waiting for your first play' : 'no plays yet';
}

function SplitBar({ lines }) {
  const colors = useColors();
  const segments =
    lines.length > 0
      ? createChartSegments(lines, colors)
      : [{ ratio: 1, color: colors.divider }];
  return (
    <View style={styles.bar}>
      {segments.map(({ ratio, color }) => (
        <View
          key={color}
          style={[styles.segment, { flex: ratio, backgroundColor: color }]}
        />
      ))}
    </View>
  );
}

function Figures({ query }) {
  const ledger = query.data;
  if (ledger) {
    return (
      <>
        <View style={styles.figures}>
          <Text variant="pageTitle">{formatPool(ledger)}</Text>
          <Text color="onSurfaceVariant">{describeRecipients(ledger)}</Text>
        </View>
        <SplitBar lines={ledger.lines} />
      </>
    );
  }
  if (query.isFetching) {
    return (
      <Skeleton style={styles.skeleton}>
        <SkeletonBlock width="55%" height={32} />
        <SkeletonBlock width="100%" height={10} />
      </Skeleton>
    );
  }
  return <Text variant="rowTitle">See where your money goes</Text>;
}

/** This month's estimate. It opens My Money. */
export function MoneyCard() {
  const query = useLedger();
  const title = `Your ${formatMonth(getCurrentMonth())} so far`;
  const summary = query.data
    ? `: ${formatPool(query.data)} ${describeRecipients(query.data)}`
    : '';
  return (
    <Card
      color="secondaryContainer"
      label={`${title}${summary}`}
      onPress={() => openScreen('MyMoney')}
      style={styles.card}
    >
      <View style={styles.header}>
        <Text variant="overline" color="secondary" style={styles.title}>
          {title}
        </Text>
        <Icon source={ChevronRight} size={18} color="secondary" />
      </View>
      <Figures query={query} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 4, padding: 17 },
  header: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1 },
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: 7,
  },
  bar: { flexDirection: 'row', gap: 3, marginTop: 6 },
  segment: { height: 10, minWidth: 4, borderRadius: 5 },
  skeleton: { gap: 14, paddingTop: 4 },
});
