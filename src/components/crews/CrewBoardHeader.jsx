import { format } from 'date-fns/format';
import { StyleSheet, View } from 'react-native';
import { usePlayTracks } from '../../hooks/usePlayTracks';
import { ThemeScope } from '../../theme/ThemeScope';
import { radii, spacing } from '../../theme/tokens';
import { formatCount } from '../../utils/format';
import { TrackListItem } from '../tracks/TrackListItem';
import { Artwork } from '../ui/Artwork';
import { ArtworkBackdrop } from '../ui/ArtworkBackdrop';
import { SectionHeader } from '../ui/SectionHeader';
import { Text } from '../ui/Text';

function EarlyTracks({ artist, tracks }) {
  const sourceName = `${artist.name} Crew`;
  const playTrackList = usePlayTracks({ tracks, sourceName });
  return (
    <>
      <SectionHeader title="Early tracks" subtitle="Only the Crew has these" />
      {tracks.map(track => (
        <TrackListItem
          key={track.id}
          track={track}
          subtitle={`Out to everyone ${format(track.earlyCrewUntil, 'MMM d')}`}
          onPlay={() => playTrackList({ startTrack: track })}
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
      <ThemeScope name="dark">
        <View style={styles.identity}>
          <ArtworkBackdrop artwork={artist.artwork} />
          <Artwork artwork={artist.artwork} size={84} isRound />
          <View style={styles.texts}>
            <Text variant="overline">You're in the Crew</Text>
            <Text role="heading" variant="headline" numberOfLines={3}>
              {artist.name}
            </Text>
            <Text>{formatCount(memberCount, 'member')}</Text>
          </View>
        </View>
      </ThemeScope>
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
    marginHorizontal: spacing.page,
    padding: 18,
    borderRadius: radii.card,
    overflow: 'hidden',
  },
  texts: { flex: 1 },
});
