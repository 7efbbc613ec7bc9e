import { useQuery } from '@tanstack/react-query';
import Download from 'lucide-react-native/icons/download';
import { useMemo } from 'react';
import { fetchUnloadedLikes, likeIdsQuery } from '../../api/likes';
import { downloadTracks } from '../../downloads/commands';
import { getDownload } from '../../downloads/stores';
import { useDownloads } from '../../downloads/useDownload';
import { useEntitlements } from '../../hooks/useEntitlements';
import { openOverlay } from '../../navigation/overlayStore';
import { formatCount } from '../../utils/format';
import { DownloadButton } from '../downloads/DownloadButton';
import { IconButton } from '../ui/IconButton';

// Each change to a download takes time in proportion to their number.
const MAX_DOWNLOAD_COUNT = 2000;

function confirmDownload({ loadedTracks, trackCount }) {
  const subject =
    trackCount > MAX_DOWNLOAD_COUNT
      ? `The newest ${formatCount(MAX_DOWNLOAD_COUNT, 'track')}`
      : `All ${formatCount(trackCount, 'track')}`;
  openOverlay('ConfirmDialog', {
    title: 'Download liked tracks?',
    message: `${subject} will be saved on this phone.`,
    confirmText: 'Download',
    onConfirm: async () => {
      const olderTracks = await fetchUnloadedLikes(
        MAX_DOWNLOAD_COUNT - loadedTracks.length,
      );
      downloadTracks(
        [...loadedTracks, ...olderTracks].slice(0, MAX_DOWNLOAD_COUNT),
      );
    },
  });
}

/** Returns the downloads of liked tracks, in any state, whether or not their page is loaded. */
function useLikedDownloads() {
  const downloads = useDownloads();
  const likeIds = useQuery(likeIdsQuery).data;
  return useMemo(() => {
    const likeIdSet = new Set(likeIds);
    return downloads.filter(({ track }) => likeIdSet.has(track.id));
  }, [downloads, likeIds]);
}

/** A partly loaded list states its size first, because it can fill a phone. */
export function LikedDownloadButton({ loadedTracks, trackCount, isComplete }) {
  const isPaid = useEntitlements().getTier() === 'paid';
  const downloads = useLikedDownloads();
  if (isComplete || !isPaid) {
    return <DownloadButton tracks={loadedTracks} isOutlined />;
  }
  const hasAllTracks =
    downloads.length >= Math.min(trackCount, MAX_DOWNLOAD_COUNT) &&
    loadedTracks
      .slice(0, MAX_DOWNLOAD_COUNT)
      .every(({ id }) => getDownload(id));
  if (hasAllTracks || downloads.some(({ state }) => state === 'queued')) {
    return (
      <DownloadButton tracks={downloads.map(({ track }) => track)} isOutlined />
    );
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
