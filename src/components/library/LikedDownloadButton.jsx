import Download from 'lucide-react-native/icons/download';
import { fetchUnloadedLikes } from '../../api/likes';
import { MAX_PAGE_SIZE } from '../../api/pagination';
import { downloadTracks } from '../../downloads/commands';
import { useEntitlements } from '../../hooks/useEntitlements';
import { openOverlay } from '../../navigation/overlayStore';
import { formatCount } from '../../utils/format';
import { DownloadButton } from '../downloads/DownloadButton';
import { IconButton } from '../ui/IconButton';

function confirmDownload({ loadedTracks, trackCount }) {
  const maxCount = loadedTracks.length + MAX_PAGE_SIZE;
  const subject =
    trackCount > maxCount
      ? `The newest ${formatCount(maxCount, 'track')}`
      : `All ${formatCount(trackCount, 'track')}`;
  openOverlay('ConfirmDialog', {
    title: 'Download liked tracks?',
    message: `${subject} will be saved on this phone.`,
    confirmText: 'Download',
    onConfirm: async () =>
      downloadTracks([...loadedTracks, ...(await fetchUnloadedLikes())]),
  });
}

/** A partly loaded list states its size first, because it can fill a phone. */
export function LikedDownloadButton({ loadedTracks, trackCount, isComplete }) {
  const isPaid = useEntitlements().getTier() === 'paid';
  if (isComplete || !isPaid) {
    return <DownloadButton tracks={loadedTracks} isOutlined />;
  }
  return (
    <IconButton
      icon={Download}
      size={20}
      isOutlined
      label="Download"
      onPress={() => confirmDownload({ loadedTracks, trackCount })}
    />
  );
}
