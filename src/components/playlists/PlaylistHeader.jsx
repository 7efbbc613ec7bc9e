import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import { DownloadButton } from '../downloads/DownloadButton';
import { CollectionHeader } from '../tracks/CollectionHeader';
import { formatTrackTotals } from '../tracks/formatTracks';
import { IconButton } from '../ui/IconButton';
import { PlaylistCover } from './PlaylistCover';

function formatCaption(tracks) {
  return tracks.length > 0
    ? `Playlist · ${formatTrackTotals(tracks)}`
    : 'Playlist';
}

export function PlaylistHeader({ playlist, onPlay, onEdit }) {
  const { name, artworks, tracks } = playlist;
  const hasTracks = tracks.length > 0;
  return (
    <CollectionHeader
      renderCover={
        hasTracks && (size => <PlaylistCover artworks={artworks} size={size} />)
      }
      title={name}
      caption={formatCaption(tracks)}
      onPlay={hasTracks ? onPlay : undefined}
      actions={
        <>
          <IconButton
            icon={ArrowUpDown}
            size={19}
            isOutlined
            label="Edit tracks"
            onPress={onEdit}
          />
          <DownloadButton tracks={tracks} isOutlined />
        </>
      }
    />
  );
}
