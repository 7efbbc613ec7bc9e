import Download from 'lucide-react-native/icons/download';
import { isDownloadPlayable } from '../../downloads/rules';
import { useDownloadedBytes, useDownloads } from '../../downloads/useDownload';
import { useEntitlements } from '../../hooks/useEntitlements';
import { usePlayTracks } from '../../hooks/usePlayTracks';
import { formatBytes, formatCount } from '../../utils/format';
import { ListSummary } from '../library/ListSummary';
import { NoTracks } from '../tracks/NoTracks';
import { PlayButtons } from '../tracks/PlayButtons';
import { QueryList } from '../ui/QueryList';
import { DownloadListItem } from './DownloadListItem';
import { DownloadNotices } from './DownloadNotices';
import { PaidTierNotice } from './PaidTierNotice';

function NoDownloads() {
  return (
    <NoTracks
      icon={Download}
      title="No downloads yet"
      message="Download a track, an album or a playlist and it plays with no connection."
    />
  );
}

export function DownloadList({ header }) {
  const isPaid = useEntitlements().getTier() === 'paid';
  const downloads = useDownloads();
  const byteCount = useDownloadedBytes();
  const tracks = downloads.filter(isDownloadPlayable).map(({ track }) => track);
  const playTrackList = usePlayTracks({ tracks, sourceName: 'Downloads' });

  return (
    <QueryList
      // The list is local, so it is always loaded and has nothing to refetch.
      query={{ data: downloads }}
      keyExtractor={({ track }) => track.id}
      getItemType={({ state }) => state}
      ListHeaderComponent={
        <>
          {header}
          {downloads.length > 0 && (
            <>
              <DownloadNotices downloads={downloads} />
              <ListSummary
                title={formatCount(downloads.length, 'track')}
                caption={`${formatBytes(byteCount)} on this phone`}
              >
                {tracks.length > 0 && <PlayButtons onPlay={playTrackList} />}
              </ListSummary>
            </>
          )}
        </>
      }
      empty={isPaid ? <NoDownloads /> : <PaidTierNotice />}
      renderItem={({ item }) => (
        <DownloadListItem
          download={item}
          onPlay={() => playTrackList({ startTrack: item.track })}
        />
      )}
    />
  );
}
