import { format } from 'date-fns/format';
import { StyleSheet, View } from 'react-native';
import { usePlayTracks } from '../../hooks/usePlayTracks';
import { spacing } from '../../theme/tokens';
import { formatCount } from '../../utils/format';
import { TrackListItem } from '../tracks/TrackListItem';
import { Artwork } from '../ui/Artwork';
import { SectionHeader } from '../ui/SectionHeader';
import { Text } from '../ui/Text';

function EarlyTracks({ artist, tracks }) {
  const sourceName = `${artist.name} Crew`;
  const startPlaying = usePlayTracks({ tracks, sourceName });
  return (
    <>
      <SectionHeader title="Early tracks" subtitle="Only the Crew has these" />
      {tracks.map(track => (
        <TrackListItem
          key={track.id}
          track={track}
          subtitle={`Out to everyone ${format(track.earlyCrewUntil, 'MMM d')}`}
          onPlay={() => startPlaying({ startTrack: track })}
        />
      ))}
    </>
  );
}

/** @param {{ board: import('../../api/crews').CrewBoard }} props */
export function CrewBoardHeader({ board }) {
  const { artist, memberCount, earlyTracks } = board;
  return (
    <View>
      <View style={styles.identity}>
        <Artwork artwork={artist.artwork} size={76} isRound />
        <View style={styles.texts}>
          <Text role="heading" variant="pageTitle" numberOfLines={3}>
            {artist.name}
          </Text>
          <Text color="onSurfaceVariant">
            {formatCount(memberCount, 'member')}
          </Text>
        </View>
      </View>
      {earlyTracks.length > 0 && (
        <EarlyTracks artist={artist} tracks={earlyTracks} />
      )}
      <SectionHeader title="Threads" />
    </View>
  );
}

const styles = StyleSheet.create({
  identity: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 16,
    paddingHorizontal: spacing.page,
  },
  texts: { flex: 1 },
});
