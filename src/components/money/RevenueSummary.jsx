import { StyleSheet, View } from 'react-native';
import { useTextSpace } from '../../hooks/useTextSpace';
import { formatCents } from '../../utils/format';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';
import { formatMicros } from './formatLedger';

function getRevenueTitle({ paymentCents, adRevenueMicros }, tier) {
  if (adRevenueMicros > 0) {
    return paymentCents > 0 ? 'You and ads' : 'Ads earned';
  }
  return paymentCents > 0 || tier === 'paid' ? 'You paid' : 'Ads earned';
}

function formatRevenue({ revenueCents, adRevenueMicros }) {
  return revenueCents === 0 && adRevenueMicros > 0
    ? formatMicros(adRevenueMicros)
    : formatCents(revenueCents);
}

function Figure({ title, amount, color }) {
  const isRow = useTextSpace().isTextLarge;
  return (
    <View
      accessible
      aria-label={`${title}: ${amount}`}
      style={isRow ? styles.row : styles.figure}
    >
      <Text variant="caption" color="onSurfaceVariant">
        {title}
      </Text>
      <Text variant="cardTitle" color={color} isTabular>
        {amount}
      </Text>
    </View>
  );
}

/** The month's own revenue and its split. A carry from earlier months is not part of it. */
export function RevenueSummary({ ledger, tier, style }) {
  return (
    <Card style={[styles.card, style]}>
      <Figure
        title={getRevenueTitle(ledger, tier)}
        amount={formatRevenue(ledger)}
      />
      <Figure
        title="Artists, 70%"
        amount={formatCents(ledger.revenueCents - ledger.platformCents)}
        color="secondary"
      />
      <Figure title="Portside" amount={formatCents(ledger.platformCents)} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 10,
    paddingHorizontal: 8,
    paddingVertical: 12,
  },
  figure: { flexGrow: 1, alignItems: 'center', gap: 1 },
  row: {
    width: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: 8,
  },
});
