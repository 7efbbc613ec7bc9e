import { seekTo } from '../../playback/controller';
import { useProgressStore } from '../../playback/stores';
import { SeekBar } from './SeekBar';

/** Subscribes to the position itself, so that a progress tick does not re-render the player. */
export function PlayerSeekBar(props) {
  const positionSec = useProgressStore(state => state.positionSec);
  return <SeekBar {...props} playerPositionSec={positionSec} onSeek={seekTo} />;
}
