import Trophy from 'lucide-react-native/icons/trophy';
import { StyleSheet, View } from 'react-native';
import { useMe } from '../../api/me';
import { openScreen } from '../../navigation/actions';
import { spacing } from '../../theme/tokens';
import { formatNumber } from '../../utils/format';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { EmptyState } from '../ui/EmptyState';
import { Icon } from '../ui/Icon';
import { SectionHeader } from '../ui/SectionHeader';
import { Text } from '../ui/Text';
import { formatMinutes, LeaderboardRow } from './LeaderboardRow';

function ViewerRankCard({ report }) {
  const { isOnLeaderboards } = useMe();
  const entry = report.viewerEntry;

  if (entry) {
    return (
      <Card accessible color="primaryContainer" style={styles.card}>
        <View style={styles.fill}>
          <Text variant="overline" color="primary">
            Your rank
          </Text>
          <Text variant="pageTitle" isTabular>
            No. {formatNumber(entry.rank)}
          </Text>
          <Text color="onSurfaceVariant">
            {formatMinutes(entry.seconds)} played in {report.port.city}
          </Text>
        </View>
        <Icon source={Trophy} size={34} color="primary" />
      </Card>
    );
  }
  if (isOnLeaderboards) {
    return (
      <Card style={styles.card}>
        <Text color="onSurfaceVariant" style={styles.fill}>
          {report.nextWeekStart
            ? 'You had no plays here that week.'
            : 'Play a track for 30 seconds to get your rank.'}
        </Text>
      </Card>
    );
  }
  return (
    <Card style={styles.card}>
      <Text color="onSurfaceVariant" style={styles.fill}>
        You're hidden from leaderboards.
      </Text>
      <Button variant="tonal" isCompact onPress={() => openScreen('Settings')}>
        Settings
      </Button>
    </Card>
  );
}

export function Leaderboard({ report }) {
  const { leaderboard, viewerEntry, nextWeekStart } = report;
  return (
    <>
      <ViewerRankCard report={report} />
      {leaderboard.length > 0 ? (
        <SectionHeader
          title="Top listeners"
          subtitle={
            nextWeekStart ? 'By minutes played' : 'By minutes · Resets Monday'
          }
        />
      ) : (
        <EmptyState
          icon={Trophy}
          title="Nobody on the board"
          message="Listeners are ranked by the minutes they play each week."
        />
      )}
      {leaderboard.map(entry => (
        <LeaderboardRow
          key={entry.userId}
          entry={entry}
          maxSeconds={leaderboard[0].seconds}
          isViewer={entry.userId === viewerEntry?.userId}
        />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    marginTop: 14,
    marginHorizontal: spacing.page,
  },
});
