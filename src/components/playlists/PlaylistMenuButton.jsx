import { useNavigation } from '@react-navigation/native';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import ListEnd from 'lucide-react-native/icons/list-end';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useDeletePlaylist } from '../../api/playlists';
import { useTrackRestriction } from '../../hooks/useTrackRestriction';
import { openOverlay } from '../../navigation/overlayStore';
import { addTracksToQueue } from '../../playback/queueCommands';
import { formatCount } from '../../utils/format';
import { showSnackbar } from '../../utils/snackbar';
import { IconButton } from '../ui/IconButton';

export function PlaylistMenuButton({ playlist }) {
  const navigation = useNavigation();
  const deletion = useDeletePlaylist();
  const getRestriction = useTrackRestriction();
  const playableTracks = playlist.tracks.filter(
    track => !getRestriction(track),
  );

  function enqueuePlaylist() {
    addTracksToQueue(playableTracks);
    const countText = formatCount(playableTracks.length, 'track');
    showSnackbar(`Added ${countText} to the queue.`);
  }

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
    playableTracks.length > 0 && {
      icon: ListEnd,
      title: 'Add to queue',
      onPress: enqueuePlaylist,
    },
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
