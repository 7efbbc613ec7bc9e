import Flag from 'lucide-react-native/icons/flag';
import { StyleSheet, View } from 'react-native';
import { radii } from '../../theme/tokens';
import { useColors } from '../../theme/useColors';
import { formatCount } from '../../utils/format';
import { formatAge } from '../../utils/formatAge';
import { InlineIcon } from '../ui/InlineIcon';
import { Text } from '../ui/Text';

/** Returns [reason, count] pairs, most frequent first. */
function countReasons(reasons) {
  const counts = new Map();
  reasons.forEach(reason => counts.set(reason, (counts.get(reason) ?? 0) + 1));
  return [...counts].sort((first, second) => second[1] - first[1]);
}

export function ReportSummary({
  reportCount,
  firstReportedAt,
  reasons,
  formerNames,
}) {
  const backgroundColor = useColors().background;
  return (
    <View style={[styles.panel, { backgroundColor }]}>
      <View style={styles.heading}>
        <InlineIcon source={Flag} size={15} color="primary" />
        <Text variant="label" color="primary" style={styles.fill}>
          {formatCount(reportCount, 'report')}
        </Text>
        <Text variant="caption" color="onSurfaceVariant">
          {formatAge(firstReportedAt)}
        </Text>
      </View>
      {formerNames.map(name => (
        <Text key={name} variant="caption">
          Renamed from “{name}” after the report.
        </Text>
      ))}
      {countReasons(reasons).map(([reason, count]) => (
        <View key={reason} style={styles.reason}>
          <Text aria-hidden variant="caption" color="primary">
            •
          </Text>
          <Text variant="caption" style={styles.fill}>
            {count > 1 ? `${reason} (${count})` : reason}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { gap: 6, padding: 12, borderRadius: radii.input },
  heading: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  reason: { flexDirection: 'row', gap: 12, paddingLeft: 5 },
  fill: { flex: 1 },
});
