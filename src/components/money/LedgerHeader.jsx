import Info from 'lucide-react-native/icons/info';
import { StyleSheet, View } from 'react-native';
import { useMe } from '../../api/me';
import { useTextSpace } from '../../hooks/useTextSpace';
import { spacing } from '../../theme/tokens';
import { useColors } from '../../theme/useColors';
import { formatCount } from '../../utils/format';
import { Card } from '../ui/Card';
import { InlineIcon } from '../ui/InlineIcon';
import { Text } from '../ui/Text';
import { createChartSegments } from './chartSegments';
import { DonutChart } from './DonutChart';
import { formatPool, formatShare, formatStatus } from './formatLedger';
import { listLedgerNotes } from './ledgerNotes';
import { RevenueSummary } from './RevenueSummary';

// A longer amount would touch the ring at the display size.
const MAX_DISPLAY_AMOUNT_LENGTH = 6;

function getPoolTitle({ lines, status, carryOutCents }) {
  if (lines.length > 0) {
    return 'To your artists';
  }
  return status !== 'open' && carryOutCents > 0
    ? 'Carried over'
    : 'For your artists';
}

function describeChart(ledger, seriesCount) {
  const shares = ledger.lines
    .slice(0, seriesCount)
    .map(line => `${line.artist.name} ${formatShare(line.shareRatio)}`);
  if (ledger.lines.length > seriesCount) {
    shares.push(formatCount(ledger.lines.length - seriesCount, 'other artist'));
  }
  return [
    `${getPoolTitle(ledger)}: ${formatPool(ledger)}`,
    formatStatus(ledger),
    shares.join(', ') || 'No plays',
  ].join('. ');
}

function PoolChart({ ledger }) {
  const colors = useColors();
  const amount = formatPool(ledger);
  // The ring does not grow with the text, so large captions lie outside it.
  const hasInnerCaptions = !useTextSpace().isTextLarge;
  const captionProps = { align: 'center', isFixedSize: hasInnerCaptions };
  const title = (
    <Text variant="overline" color="onSurfaceVariant" {...captionProps}>
      {getPoolTitle(ledger)}
    </Text>
  );
  const status = (
    <Text
      variant="caption"
      color={ledger.status === 'open' ? 'onSurfaceVariant' : 'secondary'}
      {...captionProps}
    >
      {formatStatus(ledger)}
    </Text>
  );
  return (
    <>
      {!hasInnerCaptions && title}
      <DonutChart
        segments={createChartSegments(ledger.lines, colors)}
        label={describeChart(ledger, colors.chartSeries.length)}
      >
        {hasInnerCaptions && title}
        <Text
          variant={
            amount.length > MAX_DISPLAY_AMOUNT_LENGTH ? 'pageTitle' : 'display'
          }
          isFixedSize
        >
          {amount}
        </Text>
        {hasInnerCaptions && status}
      </DonutChart>
      {!hasInnerCaptions && status}
    </>
  );
}

export function LedgerHeader({ ledger }) {
  const { tier } = useMe();
  return (
    <View style={styles.header}>
      <PoolChart ledger={ledger} />
      <RevenueSummary ledger={ledger} tier={tier} style={styles.summary} />
      {listLedgerNotes(ledger, tier).map(note => (
        <Card key={note} color="secondaryContainer" style={styles.note}>
          <InlineIcon source={Info} size={17} color="secondary" />
          <Text variant="caption" style={styles.noteText}>
            {note}
          </Text>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    gap: 10,
    paddingHorizontal: spacing.page,
    paddingTop: 4,
    paddingBottom: 10,
  },
  summary: { marginTop: 6 },
  note: { flexDirection: 'row', gap: 10, paddingVertical: 11 },
  noteText: { flex: 1 },
});
