import { StyleSheet } from 'react-native';
import { openScreen } from '../../navigation/actions';
import { spacing } from '../../theme/tokens';
import { formatCents, formatDuration } from '../../utils/format';
import { preventWrapping } from '../../utils/preventWrapping';
import { Artwork } from '../ui/Artwork';
import { Card } from '../ui/Card';
import { ListItem } from '../ui/ListItem';
import { SectionHeader } from '../ui/SectionHeader';
import { Text } from '../ui/Text';
import { formatCloseDate } from './formatLedger';

function CrewFeeItem({ fee: { artist, feeCents, amountCents } }) {
  const subtitle = `70% of your ${formatCents(feeCents)} Crew fee`;
  return (
    <ListItem
      leading={<Artwork artwork={artist.artwork} size={44} isRound />}
      title={artist.name}
      subtitle={subtitle}
      onPress={() => openScreen('Artist', { artistId: artist.id })}
      trailing={
        <Text
          variant="rowTitle"
          weight="semibold"
          isTabular
          style={styles.amount}
        >
          {formatCents(amountCents)}
        </Text>
      }
    />
  );
}

function SplitExplanation({ ledger }) {
  return (
    <Card style={styles.explanation}>
      <Text role="heading" variant="cardTitle">
        How it's split
      </Text>
      <Text color="onSurfaceVariant">
        Each artist gets their share of your{' '}
        {preventWrapping(formatDuration(ledger.totalSeconds))} of listening. A
        play counts after 30 seconds, and nothing goes to a shared pool.
      </Text>
      <Text color="onSurfaceVariant">
        {ledger.status === 'open'
          ? `The figures become final on ${formatCloseDate(
              ledger,
            )}, so that offline plays can still arrive.`
          : `The figures became final on ${formatCloseDate(ledger)}.`}
      </Text>
    </Card>
  );
}

export function LedgerFooter({ ledger }) {
  return (
    <>
      {ledger.crewFees.length > 0 && (
        <SectionHeader title="Crews" subtitle="On top of your split" />
      )}
      {ledger.crewFees.map(fee => (
        <CrewFeeItem key={fee.artist.id} fee={fee} />
      ))}
      {ledger.lines.length > 0 && <SplitExplanation ledger={ledger} />}
    </>
  );
}

const styles = StyleSheet.create({
  amount: { paddingRight: 12, paddingLeft: 8 },
  explanation: {
    gap: 6,
    marginTop: spacing.section,
    marginHorizontal: spacing.page,
  },
});
