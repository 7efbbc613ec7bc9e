import { useEffect, useState } from 'react';
import { useIsAppActive } from '../../hooks/useIsAppActive';
import {
  selectTopOverlay,
  useOverlayStore,
} from '../../navigation/overlayStore';
import { pausePlayback } from '../../playback/controller';
import { usePlayerStore } from '../../playback/stores';

function selectIsVideoCovered(state) {
  return selectTopOverlay(state)?.name !== 'SponsorVideo';
}

/** The sponsor video plays only while it can be seen and no music is playing. */
export function useVideoPause() {
  const [isPausedByUser, setIsPausedByUser] = useState(false);
  const isAppActive = useIsAppActive();
  const isCovered = useOverlayStore(selectIsVideoCovered);
  const isMusicPlaying = usePlayerStore(player => player.isPlaying);

  // The lock screen and headphones can restart the music while the video is open.
  useEffect(() => {
    if (isAppActive && isMusicPlaying) {
      pausePlayback();
    }
  }, [isAppActive, isMusicPlaying]);

  return {
    isPaused: isPausedByUser || !isAppActive || isCovered || isMusicPlaying,
    isPausedByUser,
    setIsPausedByUser,
  };
}
