import Music from 'lucide-react-native/icons/music';
import { StyleSheet } from 'react-native';
import { fetchArtistTracks } from '../../api/artists';
import { usePlayTracks } from '../../hooks/usePlayTracks';
import { openScreen } from '../../navigation/actions';
import { spacing } from '../../theme/tokens';
import { AlbumCarousel } from '../albums/AlbumCarousel';
import { CrewCard } from '../crews/CrewCard';
import { ArtistEarningsLine } from '../money/ArtistEarningsLine';
import { EmptyState } from '../ui/EmptyState';
import { SectionHeader } from '../ui/SectionHeader';
import { ArtistBio } from './ArtistBio';
import { ArtistHeader } from './ArtistHeader';
import { ArtistShows } from './ArtistShows';
import { ArtistTrackListItem } from './ArtistTrackListItem';

const LISTED_TRACK_COUNT = 4;

export function ArtistProfile({ artist }) {
  const playTrackList = usePlayTracks({
    tracks: artist.tracks,
    sourceName: artist.name,
    fetchRemainingTracks:
      artist.trackCount > artist.tracks.length &&
      (() => fetchArtistTracks(artist.id)),
  });
  const hasTracks = artist.trackCount > 0;
  const openTracks = () => openScreen('ArtistTracks', { artistId: artist.id });

  return (
    <>
      <ArtistHeader artist={artist} onPlay={hasTracks && playTrackList} />
      {hasTracks ? (
        <SectionHeader
          title="Tracks"
          onAction={artist.trackCount > LISTED_TRACK_COUNT && openTracks}
        />
      ) : (
        <EmptyState
          icon={Music}
          title="No tracks yet"
          message="Their first release will appear here."
        />
      )}
      {artist.tracks.slice(0, LISTED_TRACK_COUNT).map(track => (
        <ArtistTrackListItem
          key={track.id}
          track={track}
          onPlay={() => playTrackList({ startTrack: track })}
        />
      ))}
      {artist.shows.length > 0 && <ArtistShows shows={artist.shows} />}
      {artist.crew && (
        <CrewCard artist={artist} crew={artist.crew} style={styles.crew} />
      )}
      {artist.albums.length > 0 && (
        <>
          <SectionHeader title="Albums" />
          <AlbumCarousel albums={artist.albums} />
        </>
      )}
      <ArtistBio artist={artist} />
      {hasTracks && (
        <ArtistEarningsLine artist={artist} style={styles.earnings} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  crew: { marginTop: 8 },
  earnings: { marginTop: 12, marginHorizontal: spacing.page },
});
