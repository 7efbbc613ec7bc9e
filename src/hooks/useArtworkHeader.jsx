import { useState } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  interpolate,
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import { ArtworkBackdrop } from '../components/ui/ArtworkBackdrop';

// Small text starts halfway down, where it needs 0.9 to stay legible over any artwork.
const SCRIM_OPACITIES = [0.45, 0.62, 0.9, 0.95, 1];

/**
 * Returns screenProps for a DetailScreen and scrollProps for its scroller.
 * The artwork tints the top backdropHeight of the screen. By the scroll offset
 * titleOffset it has faded, and the header shows title.
 */
export function useArtworkHeader({
  artwork,
  title,
  backdropHeight,
  titleOffset,
}) {
  const [isTitleVisible, setIsTitleVisible] = useState(false);
  const scrollOffset = useSharedValue(0);
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: interpolate(scrollOffset.get(), [0, titleOffset], [1, 0], 'clamp'),
  }));

  function handleScroll({ nativeEvent: { contentOffset } }) {
    scrollOffset.set(contentOffset.y);
    setIsTitleVisible(contentOffset.y > titleOffset);
  }

  return {
    screenProps: {
      title: isTitleVisible ? title : undefined,
      backdrop: (
        <Animated.View
          style={[styles.backdrop, { height: backdropHeight }, fadeStyle]}
        >
          <ArtworkBackdrop artwork={artwork} scrimOpacities={SCRIM_OPACITIES} />
        </Animated.View>
      ),
    },
    scrollProps: { onScroll: handleScroll, scrollEventThrottle: 16 },
  };
}

const styles = StyleSheet.create({
  backdrop: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    pointerEvents: 'none',
  },
});
