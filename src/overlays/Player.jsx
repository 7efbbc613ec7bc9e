import { useEffect, useState } from 'react';
import { ScrollView, StatusBar, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ArtistEarningsLine } from '../components/money/ArtistEarningsLine';
import { PlayerActions } from '../components/player/PlayerActions';
import { PlayerArtwork } from '../components/player/PlayerArtwork';
import { PlayerHeader } from '../components/player/PlayerHeader';
import { PlayerStatus } from '../components/player/PlayerStatus';
import { PlayerSeekBar } from '../components/player/PlayerSeekBar';
import { TrackHeading } from '../components/player/TrackHeading';
import { TransportControls } from '../components/player/TransportControls';
import { ArtworkBackdrop } from '../components/ui/ArtworkBackdrop';
import { useOverlay } from '../hooks/useOverlay';
import { useSlideTransition } from '../hooks/useSlideTransition';
import { getCurrentEntry } from '../playback/queue';
import { useQueueStore } from '../playback/stores';
import { ThemeScope } from '../theme/ThemeScope';
import { spacing } from '../theme/tokens';

const SCRIM_OPACITIES = [0.62, 0.5, 0.86, 0.97, 1, 1];

function PlayerPanel({ entry }) {
  const { track } = entry;
  const insets = useSafeAreaInsets();
  const { dragGesture, panelStyle, handleLayout } = useSlideTransition();
  // With large text the content scrolls, and a downward drag must scroll it back first.
  const [isScrolled, setIsScrolled] = useState(false);

  return (
    <GestureDetector gesture={dragGesture.enabled(!isScrolled)}>
      <Animated.View
        onLayout={handleLayout}
        style={[styles.panel, { paddingTop: insets.top }, panelStyle]}
      >
        <ArtworkBackdrop
          artwork={track.artwork}
          scrimOpacities={SCRIM_OPACITIES}
        />
        <PlayerHeader track={track} />
        <ScrollView
          bounces={false}
          showsVerticalScrollIndicator={false}
          scrollEventThrottle={16}
          onScroll={({ nativeEvent }) =>
            setIsScrolled(nativeEvent.contentOffset.y > 0)
          }
          contentContainerStyle={[
            styles.content,
            { paddingBottom: insets.bottom + 14 },
          ]}
        >
          <PlayerArtwork entry={entry} />
          <View>
            <TrackHeading track={track} />
            <PlayerSeekBar durationSec={track.durationSec}>
              <PlayerStatus />
            </PlayerSeekBar>
            <TransportControls />
          </View>
          <PlayerActions track={track} />
          <ArtistEarningsLine artist={track.artist} />
        </ScrollView>
      </Animated.View>
    </GestureDetector>
  );
}

export function Player() {
  const { isClosing, close } = useOverlay();
  const entry = useQueueStore(getCurrentEntry);
  const isEmpty = entry === null;
  useEffect(() => {
    if (isEmpty && !isClosing) {
      close();
    }
  }, [isEmpty, isClosing, close]);

  return (
    <ThemeScope name="dark">
      <StatusBar barStyle="light-content" />
      {entry && <PlayerPanel entry={entry} />}
    </ThemeScope>
  );
}

const styles = StyleSheet.create({
  panel: { flex: 1 },
  content: {
    flexGrow: 1,
    gap: 12,
    paddingHorizontal: spacing.page + 2,
  },
});
