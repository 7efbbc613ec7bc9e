import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import ListPlus from 'lucide-react-native/icons/list-plus';
import { openOverlay } from '../../navigation/overlayStore';
import { useQueueOption } from '../tracks/useQueueOption';
import { IconButton } from '../ui/IconButton';

export function AlbumMenuButton({ album: { title, tracks } }) {
  const queueOption = useQueueOption(tracks);
  const options = [
    queueOption,
    {
      icon: ListPlus,
      title: 'Add to playlist',
      onPress: () => openOverlay('AddToPlaylist', { tracks }),
    },
  ].filter(Boolean);

  return (
    <IconButton
      icon={EllipsisVertical}
      label="Album options"
      onPress={() => openOverlay('OptionSheet', { title, options })}
    />
  );
}
