import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import { formatCount, formatDuration } from '../../utils/format';
import { DownloadButton } from '../downloads/DownloadButton';
import {
  COLLECTION_COVER_SIZE,
  CollectionHeader,
} from '../tracks/CollectionHeader';
import { IconButton } from '../ui/IconButton';
import { PlaylistCover } from './PlaylistCover';

function formatCaption(tracks) {
  const durationSec = tracks.reduce((sum, track) => sum + track.durationSec, 0);
  const details = [
    formatCount(tracks.length, 'track'),
    formatDuration(durationSec),
  ];
  return ['Playlist', ...(tracks.length > 0 ? details : [])].join(' · ');
}

export function PlaylistHeader({ playlist, onPlay, onEdit }) {
  const { name, artworks, tracks } = playlist;
  return (
    <CollectionHeader
      cover={<PlaylistCover artworks={artworks} size={COLLECTION_COVER_SIZE} />}
      title={name}
      caption={formatCaption(tracks)}
      onPlay={tracks.length > 0 ? onPlay : undefined}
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
