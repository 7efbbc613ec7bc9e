import Download from 'lucide-react-native/icons/download';
import SearchX from 'lucide-react-native/icons/search-x';
import { searchDownloads } from '../../downloads/searchDownloads';
import { useDownloadedTracks } from '../../downloads/useDownload';
import { formatCount } from '../../utils/format';
import { EmptyState } from '../ui/EmptyState';
import { SectionHeader } from '../ui/SectionHeader';
import { TrackResults } from './TrackResults';

// The rows are not virtualized. A longer search text reaches the other tracks.
const MAX_ROW_COUNT = 30;

/** Offline search. An empty searchText matches every download. */
export function DownloadResults({ searchText, onSelect }) {
  const downloadedTracks = useDownloadedTracks();
  const tracks = searchDownloads(downloadedTracks, searchText);

  if (downloadedTracks.length === 0) {
    return (
      <EmptyState
        icon={Download}
        title="No downloads to search"
        message="Offline, search covers only the tracks on this phone. Reconnect to search everything."
      />
    );
  }
  if (tracks.length === 0) {
    return (
      <EmptyState
        icon={SearchX}
        title={`No download matches “${searchText}”`}
        message="Reconnect to search everything."
      />
    );
  }
  return (
    <>
      <SectionHeader
        title="On this phone"
        subtitle={formatCount(tracks.length, 'track')}
      />
      <TrackResults
        tracks={tracks}
        rowCount={MAX_ROW_COUNT}
        onSelect={onSelect}
      />
    </>
  );
}
