import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Download from 'lucide-react-native/icons/download';
import Square from 'lucide-react-native/icons/square';
import { useDownload } from '../../downloads/useDownload';
import { openOverlay } from '../../navigation/overlayStore';
import { formatCount } from '../../utils/format';

const APPEARANCES = {
  none: { icon: Download, label: 'Download' },
  downloading: {
    icon: Square,
    label: 'Cancel download',
    color: 'primary',
    size: 10,
    isFilled: true,
  },
  done: { icon: CircleCheck, label: 'Remove download', color: 'secondary' },
  failed: { icon: CircleAlert, label: 'Retry download', color: 'error' },
};

function confirmRemoval(tracks, onConfirm) {
  const subject =
    tracks.length === 1
      ? `"${tracks[0].title}"`
      : `These ${formatCount(tracks.length, 'track')}`;
  openOverlay('ConfirmDialog', {
    title: 'Remove from downloads?',
    message: `${subject} will need a connection to play.`,
    confirmText: 'Remove',
    isDestructive: true,
    onConfirm,
  });
}

/** Returns the state of tracks, and the IconButton props and handler that fit it. */
export function useDownloadAction(tracks) {
  const { status, progress, download, cancel, remove } = useDownload(tracks);
  const pressHandlers = {
    none: download,
    downloading: cancel,
    done: () => confirmRemoval(tracks, remove),
    failed: download,
  };
  return {
    status,
    progress,
    appearance: APPEARANCES[status],
    onPress: pressHandlers[status],
  };
}
