import { StyleSheet } from 'react-native';
import { openScreen } from '../../navigation/actions';
import { sizes } from '../../theme/tokens';
import { DownloadButton } from '../downloads/DownloadButton';
import { CollectionHeader } from '../tracks/CollectionHeader';
import { formatTrackTotals } from '../tracks/formatTracks';
import { Artwork } from '../ui/Artwork';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

export function AlbumHeader({ album, onPlay }) {
  const { artist, tracks } = album;
  const releaseType = tracks.length === 1 ? 'Single' : 'Album';

  return (
    <CollectionHeader
      renderCover={size => <Artwork artwork={album.artwork} size={size} />}
      title={album.title}
      caption={`${releaseType} · ${formatTrackTotals(tracks)}`}
      onPlay={onPlay}
      actions={<DownloadButton tracks={tracks} isOutlined />}
    >
      <Touchable
        label={`Artist: ${artist.name}`}
        onPress={() => openScreen('Artist', { artistId: artist.id })}
        style={styles.artist}
      >
        <Artwork artwork={artist.artwork} size={26} isRound />
        <Text variant="rowTitle" weight="semibold" style={styles.artistName}>
          {artist.name}
        </Text>
      </Touchable>
    </CollectionHeader>
  );
}

const styles = StyleSheet.create({
  artist: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: 8,
    marginVertical: -5,
    paddingVertical: 11,
  },
  artistName: { flexShrink: 1 },
});
