import { useEffect, useImperativeHandle, useRef } from 'react';

const FILL_STYLE = { position: 'absolute', width: '100%', height: '100%' };

/** VideoPlayer on an HTML video element. */
export function BrowserVideoPlayer({
  ref,
  url,
  isPaused,
  onDurationChange,
  onProgress,
  onBufferingChange,
  onEnd,
  onError,
}) {
  const videoRef = useRef(null);

  useImperativeHandle(ref, () => ({
    seek(positionSec) {
      videoRef.current.currentTime = positionSec;
    },
  }));

  useEffect(() => {
    if (isPaused) {
      videoRef.current.pause();
    } else {
      // play() rejects when a pause interrupts it. The error event reports real failures.
      videoRef.current.play().catch(() => {});
    }
  }, [isPaused]);

  return (
    <video
      ref={videoRef}
      src={url}
      playsInline
      onLoadedMetadata={event => onDurationChange?.(event.target.duration)}
      onCanPlay={() => onBufferingChange(false)}
      onWaiting={() => onBufferingChange(true)}
      onTimeUpdate={event => onProgress(event.target.currentTime)}
      onEnded={onEnd}
      onError={onError}
      style={FILL_STYLE}
    />
  );
}
