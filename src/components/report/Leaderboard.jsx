import Trophy from 'lucide-react-native/icons/trophy';
import { Pressable, StyleSheet, View } from 'react-native';
import { useMe } from '../../api/me';
import { openScreen } from '../../navigation/actions';
import { openOverlay } from '../../navigation/overlayStore';
import { sizes, spacing } from '../../theme/tokens';
import { formatNumber } from '../../utils/format';
import { createAuthorOptions } from '../moderation/createContentOptions';
import { Avatar } from '../ui/Avatar';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { EmptyState } from '../ui/EmptyState';
import { Icon } from '../ui/Icon';
import { ProgressBar } from '../ui/ProgressBar';
import { RowNumber } from '../ui/RowNumber';
import { SectionHeader } from '../ui/SectionHeader';
import { Text } from '../ui/Text';

function formatMinutes(seconds) {
  return `${formatNumber(Math.ceil(seconds / 60))} min`;
}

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

function LeaderboardRow({ entry, maxSeconds, isViewer }) {
  const name = entry.displayName || 'Listener';
  const title = isViewer ? `${name} (you)` : name;
  const minutes = formatMinutes(entry.seconds);
  const color = isViewer ? 'primary' : 'onSurface';
  const openOptions = () =>
    openOverlay('OptionSheet', {
      title: name,
      options: createAuthorOptions({
        id: entry.userId,
        displayName: entry.displayName,
      }),
    });

  return (
    <Pressable
      role={isViewer ? undefined : 'button'}
      onPress={isViewer ? undefined : openOptions}
      aria-label={`No. ${entry.rank}, ${title}, ${minutes}`}
      style={({ pressed }) => [
        styles.row,
        pressed && !isViewer && styles.pressed,
      ]}
    >
      <RowNumber value={entry.rank} color={color} />
      <Avatar name={name} size={40} />
      <View style={styles.rowBody}>
        <View style={styles.rowTexts}>
          <Text
            variant="rowTitle"
            color={color}
            numberOfLines={1}
            style={styles.fill}
          >
            {title}
          </Text>
          <Text variant="label" color={color} isTabular>
            {minutes}
          </Text>
        </View>
        <ProgressBar
          progress={entry.seconds / maxSeconds}
          color={isViewer ? 'primary' : 'outline'}
          style={styles.bar}
        />
      </View>
    </Pressable>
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
  row: {
    minHeight: sizes.bar,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: spacing.page,
    paddingVertical: 6,
  },
  pressed: { opacity: 0.6 },
  rowBody: { flex: 1, gap: 6 },
  rowTexts: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  bar: { height: 4 },
});
