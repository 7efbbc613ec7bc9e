import { format } from 'date-fns/format';
import { StyleSheet, View } from 'react-native';
import { useMe } from '../../api/me';
import { usePlayTracks } from '../../hooks/usePlayTracks';
import { radii, spacing } from '../../theme/tokens';
import { formatCount } from '../../utils/format';
import { preventWrapping } from '../../utils/preventWrapping';
import { ArtistBanner } from '../artists/ArtistBanner';
import { TrackListItem } from '../tracks/TrackListItem';
import { SectionHeader } from '../ui/SectionHeader';
import { Skeleton, SkeletonBlock } from '../ui/Skeleton';

function formatPublicDate(track) {
  return preventWrapping(format(track.earlyCrewUntil, 'MMM d'));
}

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
          subtitle={`Out to everyone ${formatPublicDate(track)}`}
          onPlay={() => playTrackList({ startTrack: track })}
        />
      ))}
    </>
  );
}

/** @param {{ board: import('../../api/crews').CrewBoard }} props */
export function CrewBoardHeader({ board }) {
  const { artist, memberCount, earlyTracks } = board;
  const isOwner = useMe().artistId === artist.id;
  return (
    <View>
      <ArtistBanner
        artist={artist}
        overline={isOwner ? 'Your Crew' : "You're in the Crew"}
        detail={formatCount(memberCount, 'member')}
      />
      {earlyTracks.length > 0 && (
        <EarlyTracks artist={artist} tracks={earlyTracks} />
      )}
      <SectionHeader title="Threads" />
    </View>
  );
}

export function CrewBoardSkeleton() {
  return (
    <Skeleton style={styles.skeleton}>
      <SkeletonBlock height={118} radius={radii.card} />
      <SkeletonBlock width={110} height={24} style={styles.skeletonHeading} />
      <SkeletonBlock height={132} radius={radii.card} />
      <SkeletonBlock height={132} radius={radii.card} />
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: 12, paddingHorizontal: spacing.page },
  skeletonHeading: { marginTop: 14 },
});
