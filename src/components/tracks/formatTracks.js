import { formatCount, formatDuration } from '../../utils/format';

/** Returns text such as "3 tracks · 12 min". */
export function formatTrackTotals(tracks) {
  const durationSec = tracks.reduce((sum, track) => sum + track.durationSec, 0);
  return `${formatCount(tracks.length, 'track')} · ${formatDuration(
    durationSec,
  )}`;
}
