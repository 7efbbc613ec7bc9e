import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import Repeat from 'lucide-react-native/icons/repeat';
import RepeatOne from 'lucide-react-native/icons/repeat-1';
import Shuffle from 'lucide-react-native/icons/shuffle';
import SkipBack from 'lucide-react-native/icons/skip-back';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import { StyleSheet, View } from 'react-native';
import {
  skipToNext,
  skipToPrevious,
  togglePlayback,
} from '../../playback/controller';
import { getAdjacentEntry } from '../../playback/queue';
import { cycleRepeatMode, toggleShuffle } from '../../playback/queueCommands';
import { usePlayerStore, useQueueStore } from '../../playback/stores';
import { useColors } from '../../theme/useColors';
import { IconButton } from '../ui/IconButton';

export function PlayPauseButton(props) {
  const isPlaying = usePlayerStore(state => state.isPlaying);
  const isBuffering = usePlayerStore(state => state.isBuffering);
  return (
    <IconButton
      icon={isPlaying ? Pause : Play}
      isFilled
      label={isPlaying ? 'Pause' : 'Resume'}
      aria-busy={isBuffering}
      onPress={togglePlayback}
      {...props}
    />
  );
}

export function PreviousButton(props) {
  return (
    <IconButton
      icon={SkipBack}
      isFilled
      label="Previous track"
      onPress={skipToPrevious}
      {...props}
    />
  );
}

export function NextButton(props) {
  const hasNext = useQueueStore(queue => getAdjacentEntry(queue, 1) !== null);
  return (
    <IconButton
      icon={SkipForward}
      isFilled
      label="Next track"
      disabled={!hasNext}
      onPress={skipToNext}
      {...props}
    />
  );
}

/** The dot marks an active mode for people who cannot tell the colours apart. */
export function ModeButton({ isActive, ...props }) {
  const { primary } = useColors();
  return (
    <IconButton
      size={20}
      color={isActive ? 'primary' : 'onSurfaceVariant'}
      {...props}
    >
      {isActive && <View style={[styles.dot, { backgroundColor: primary }]} />}
    </IconButton>
  );
}

export function ShuffleButton() {
  const isShuffled = useQueueStore(queue => queue.unshuffledIds !== null);
  return (
    <ModeButton
      icon={Shuffle}
      role="switch"
      label="Shuffle"
      aria-checked={isShuffled}
      isActive={isShuffled}
      onPress={toggleShuffle}
    />
  );
}

export function RepeatButton() {
  const repeatMode = useQueueStore(queue => queue.repeatMode);
  return (
    <ModeButton
      icon={repeatMode === 'one' ? RepeatOne : Repeat}
      label={`Repeat: ${repeatMode}`}
      isActive={repeatMode !== 'off'}
      onPress={cycleRepeatMode}
    />
  );
}

const styles = StyleSheet.create({
  dot: {
    position: 'absolute',
    bottom: 6,
    width: 4,
    height: 4,
    borderRadius: 2,
  },
});
