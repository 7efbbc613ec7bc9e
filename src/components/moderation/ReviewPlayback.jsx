import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import { useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePlayerStore } from '../../playback/stores';
import { services } from '../../services/registry';
import { palettes } from '../../theme/palettes';
import { radii } from '../../theme/tokens';
import { FormError } from '../form/FormError';
import { SeekBar } from '../player/SeekBar';
import { Button } from '../ui/Button';
import { Text } from '../ui/Text';

/**
 * Plays url in the video player, outside the play queue, so nothing is metered.
 * onRestart must mount a new ReviewPlayback.
 */
export function ReviewPlayback({ url, hasPicture, onRestart }) {
  const { VideoPlayer } = services;
  const videoRef = useRef(null);
  // One of 'playing', 'paused', 'ended' and 'failed'.
  const [status, setStatus] = useState('playing');
  const [isBuffering, setIsBuffering] = useState(true);
  const [positionSec, setPositionSec] = useState(0);
  const [durationSec, setDurationSec] = useState(0);
  const isMusicPlaying = usePlayerStore(state => state.isPlaying);
  const pauseReview = () => setStatus('paused');

  // A headset button can resume the music.
  useEffect(() => {
    if (isMusicPlaying) {
      pauseReview();
    }
  }, [isMusicPlaying]);

  function seekTo(seconds) {
    videoRef.current.seek(seconds);
    // A paused player reports no progress.
    setPositionSec(seconds);
    if (status === 'ended') {
      pauseReview();
    }
  }

  const { label, ...buttonProps } = {
    playing: { label: 'Pause', icon: Pause, onPress: pauseReview },
    paused: { label: 'Play', icon: Play, onPress: () => setStatus('playing') },
    ended: { label: 'Play again', icon: Play, onPress: onRestart },
    failed: { label: 'Try again', onPress: onRestart },
  }[status];

  return (
    <View style={styles.container}>
      <View style={hasPicture ? styles.picture : styles.noPicture}>
        <VideoPlayer
          ref={videoRef}
          url={url}
          isPaused={status !== 'playing'}
          onDurationChange={seconds => setDurationSec(Math.round(seconds))}
          onProgress={setPositionSec}
          onBufferingChange={setIsBuffering}
          onInterruption={pauseReview}
          onEnd={() => setStatus('ended')}
          onError={() => setStatus('failed')}
        />
      </View>
      <SeekBar
        playerPositionSec={positionSec}
        durationSec={durationSec}
        onSeek={seekTo}
      />
      <Text variant="caption" color="onSurfaceVariant" align="center">
        {isBuffering && status === 'playing'
          ? 'Loading…'
          : "A review doesn't count as a play."}
      </Text>
      <FormError message={status === 'failed' && "Couldn't play the file."} />
      <Button isIconFilled {...buttonProps} style={styles.button}>
        {label}
      </Button>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: 4 },
  picture: {
    aspectRatio: 16 / 9,
    marginBottom: 8,
    borderRadius: radii.card,
    overflow: 'hidden',
    backgroundColor: palettes.dark.background,
  },
  noPicture: { height: 1, opacity: 0 },
  button: { marginTop: 12 },
});
