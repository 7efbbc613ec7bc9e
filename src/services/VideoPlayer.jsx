import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import Video from 'react-native-video';

/**
 * Fills its parent with the video at url, without controls. onInterruption
 * fires when the system pauses it, for another app's audio or unplugged headphones.
 * ref receives an object with seek(positionSec).
 *
 * On iOS the view deactivates the audio session when it unmounts, so music must
 * resume after that. The track player then restores its own session category.
 */
export function VideoPlayer({
  ref,
  url,
  isPaused,
  onDurationChange,
  onProgress,
  onBufferingChange,
  onInterruption,
  onEnd,
  onError,
}) {
  const source = useMemo(() => ({ uri: url }), [url]);
  return (
    <Video
      ref={ref}
      source={source}
      paused={isPaused}
      resizeMode="contain"
      allowsExternalPlayback={false}
      onLoad={({ duration }) => onDurationChange?.(duration)}
      onReadyForDisplay={() => onBufferingChange(false)}
      onBuffer={({ isBuffering }) => onBufferingChange(isBuffering)}
      onProgress={({ currentTime }) => onProgress(currentTime)}
      onAudioBecomingNoisy={onInterruption}
      onAudioFocusChanged={({ hasAudioFocus }) =>
        hasAudioFocus || onInterruption()
      }
      onEnd={onEnd}
      onError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}
