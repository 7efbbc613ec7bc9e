import { useNavigation } from '@react-navigation/native';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useDeletePlaylist } from '../../api/playlists';
import { openOverlay } from '../../navigation/overlayStore';
import { useQueueOption } from '../tracks/useQueueOption';
import { IconButton } from '../ui/IconButton';

export function PlaylistMenuButton({ playlist }) {
  const navigation = useNavigation();
  const deletion = useDeletePlaylist();
  const queueOption = useQueueOption(playlist.tracks);

  function confirmDeletion() {
    openOverlay('ConfirmDialog', {
      title: 'Delete this playlist?',
      message: `"${playlist.name}" will be deleted here and on the web. Your likes and downloads stay.`,
      confirmText: 'Delete playlist',
      isDestructive: true,
      async onConfirm() {
        await deletion.mutateAsync({ playlistId: playlist.id });
        navigation.goBack();
      },
    });
  }

  const options = [
    queueOption,
    {
      icon: Pencil,
      title: 'Rename',
      onPress: () => openOverlay('PlaylistName', { playlist }),
    },
    {
      icon: Trash,
      title: 'Delete',
      isDestructive: true,
      onPress: confirmDeletion,
    },
  ].filter(Boolean);

  return (
    <IconButton
      icon={EllipsisVertical}
      label="Playlist options"
      onPress={() =>
        openOverlay('OptionSheet', { title: playlist.name, options })
      }
    />
  );
}
