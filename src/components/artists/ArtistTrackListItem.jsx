import { formatClockTime, joinDetails } from '../../utils/format';
import { TrackListItem } from '../tracks/TrackListItem';

/** A track among others by the same artist, so it names the album instead. */
export function ArtistTrackListItem({ track, onPlay }) {
  return (
    <TrackListItem
      track={track}
      subtitle={joinDetails(
        track.album.title,
        formatClockTime(track.durationSec),
      )}
      onPlay={onPlay}
    />
  );
}
