import { usePlayTracks } from '../../hooks/usePlayTracks';
import { TrackListItem } from '../tracks/TrackListItem';

/** Lists the first rowCount tracks. Playing one queues all of tracks. */
export function TrackResults({ tracks, rowCount, onSelect }) {
  const playTrackList = usePlayTracks({ tracks, sourceName: 'Search' });
  return tracks.slice(0, rowCount).map(track => (
    <TrackListItem
      key={track.id}
      track={track}
      onPlay={() => {
        onSelect();
        playTrackList({ startTrack: track });
      }}
    />
  ));
}
