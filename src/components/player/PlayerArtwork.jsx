import { useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { playEntry } from '../../playback/controller';
import { getAdjacentEntry } from '../../playback/queue';
import { useQueueStore } from '../../playback/stores';
import { motion, radii } from '../../theme/tokens';
import { Artwork } from '../ui/Artwork';

const MIN_SIZE = 130;
const SKIP_DISTANCE = 70;
const SKIP_VELOCITY = 700;
const SLIDE_DISTANCE = 180;
const FADE_DISTANCE = 260;

function skipBy(offset) {
  const entry = getAdjacentEntry(useQueueStore.getState(), offset);
  if (entry) {
    playEntry(entry.id);
  }
}

/** Takes the height that the controls leave. It slides on a track change, and a swipe skips. */
export function PlayerArtwork({ entry }) {
  const [size, setSize] = useState(null);
  const offsetX = useSharedValue(0);
  const shownEntryId = useRef(entry.id);

  useEffect(() => {
    if (shownEntryId.current !== entry.id) {
      const nextEntry = getAdjacentEntry(useQueueStore.getState(), 1);
      const isBackward = nextEntry?.id === shownEntryId.current;
      shownEntryId.current = entry.id;
      offsetX.set(isBackward ? -SLIDE_DISTANCE : SLIDE_DISTANCE);
      offsetX.set(withSpring(0, motion.sheetSpring));
    }
  }, [entry.id, offsetX]);

  const swipeGesture = Gesture.Pan()
    .activeOffsetX([-10, 10])
    .onUpdate(({ translationX }) => offsetX.set(translationX))
    .onEnd(({ translationX, velocityX }) => {
      offsetX.set(withSpring(0, motion.sheetSpring));
      if (
        Math.abs(translationX) > SKIP_DISTANCE ||
        Math.abs(velocityX) > SKIP_VELOCITY
      ) {
        scheduleOnRN(skipBy, translationX < 0 ? 1 : -1);
      }
    });

  const slideStyle = useAnimatedStyle(() => ({
    opacity: Math.max(1 - Math.abs(offsetX.get()) / FADE_DISTANCE, 0),
    transform: [{ translateX: offsetX.get() }],
  }));

  return (
    <GestureDetector gesture={swipeGesture}>
      <View
        testID="player-artwork"
        collapsable={false}
        onLayout={({ nativeEvent: { layout } }) =>
          setSize(Math.floor(Math.min(layout.width, layout.height)))
        }
        style={styles.area}
      >
        {size !== null && (
          <Animated.View style={[styles.cover, slideStyle]}>
            <Artwork artwork={entry.track.artwork} size={size} />
          </Animated.View>
        )}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  area: {
    flexGrow: 1,
    minHeight: MIN_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    marginHorizontal: 10,
  },
  cover: {
    position: 'absolute',
    borderRadius: radii.artwork,
    boxShadow: '0 14px 36px rgba(0, 0, 0, 0.4)',
  },
});
