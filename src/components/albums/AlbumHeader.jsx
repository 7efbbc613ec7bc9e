import { StyleSheet } from 'react-native';
import { openScreen } from '../../navigation/actions';
import { sizes } from '../../theme/tokens';
import { formatCount, formatDuration } from '../../utils/format';
import { DownloadButton } from '../downloads/DownloadButton';
import { CollectionHeader } from '../tracks/CollectionHeader';
import { Artwork } from '../ui/Artwork';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

export function AlbumHeader({ album, onPlay }) {
  const { artist, tracks } = album;
  const durationSec = tracks.reduce((sum, track) => sum + track.durationSec, 0);
  const caption = [
    tracks.length === 1 ? 'Single' : 'Album',
    formatCount(tracks.length, 'track'),
    formatDuration(durationSec),
  ].join(' · ');

  return (
    <CollectionHeader
      artwork={album.artwork}
      title={album.title}
      caption={caption}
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
  },
  artistName: { flexShrink: 1 },
});
