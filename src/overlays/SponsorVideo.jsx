import { useEffect, useRef, useState } from 'react';
import { StatusBar, StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  SponsorVideoFooter,
  SponsorVideoHeader,
} from '../components/ads/SponsorVideoControls';
import { useVideoPause } from '../components/ads/useVideoPause';
import { useOverlay } from '../hooks/useOverlay';
import { services } from '../services/registry';
import { palettes } from '../theme/palettes';
import { ThemeScope } from '../theme/ThemeScope';

/** Plays adView full screen. onUnmount receives the outcome once the video view is gone. */
export function SponsorVideo({ adView, onUnmount }) {
  const { VideoPlayer } = services;
  const { isClosing, close } = useOverlay();
  const { top, bottom } = useSafeAreaInsets();
  const { isPaused, isPausedByUser, setIsPausedByUser } = useVideoPause();
  const [positionSec, setPositionSec] = useState(0);
  const [isBuffering, setIsBuffering] = useState(true);
  const outcomeRef = useRef('closed');

  useEffect(() => () => onUnmount(outcomeRef.current), [onUnmount]);

  function finishVideo(outcome) {
    outcomeRef.current = outcome;
    close();
  }

  return (
    <ThemeScope name="dark">
      <StatusBar barStyle="light-content" />
      <View style={[styles.screen, { paddingTop: top, paddingBottom: bottom }]}>
        <SponsorVideoHeader adView={adView} />
        <View style={styles.stage}>
          {!isClosing && (
            <VideoPlayer
              url={adView.videoUrl}
              isPaused={isPaused}
              onProgress={setPositionSec}
              onBufferingChange={setIsBuffering}
              onInterruption={() => setIsPausedByUser(true)}
              onEnd={() => finishVideo('completed')}
              onError={() => finishVideo('failed')}
            />
          )}
          {isBuffering && <ActivityIndicator aria-label="Loading video" />}
        </View>
        <SponsorVideoFooter
          positionSec={positionSec}
          durationSec={adView.durationSec}
          isPaused={isPausedByUser}
          onPauseChange={setIsPausedByUser}
        />
      </View>
    </ThemeScope>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: palettes.dark.background },
  stage: { flex: 1, justifyContent: 'center' },
});
