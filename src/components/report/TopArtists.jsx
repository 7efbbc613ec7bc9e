import { StyleSheet } from 'react-native';
import { sizes } from '../../theme/tokens';
import { formatDuration } from '../../utils/format';
import { ArtistBanner } from '../artists/ArtistBanner';
import { ArtistListItem } from '../artists/ArtistListItem';
import { Artwork } from '../ui/Artwork';
import { RowNumber } from '../ui/RowNumber';

function describeEntry({ seconds, isLocal }) {
  return `${formatDuration(seconds)} played${isLocal ? ' · Local' : ''}`;
}

export function TopArtists({ entries: [firstEntry, ...otherEntries] }) {
  return (
    <>
      <ArtistBanner
        artist={firstEntry.artist}
        overline="No. 1"
        detail={describeEntry(firstEntry)}
        style={styles.banner}
      />
      {otherEntries.map(entry => (
        <ArtistListItem
          key={entry.artist.id}
          artist={entry.artist}
          subtitle={describeEntry(entry)}
          leading={
            <>
              <RowNumber value={entry.rank} />
              <Artwork
                artwork={entry.artist.artwork}
                size={sizes.rowArtwork}
                isRound
              />
            </>
          }
        />
      ))}
    </>
  );
}

const styles = StyleSheet.create({ banner: { marginBottom: 8 } });
