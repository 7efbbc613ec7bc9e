import { useEffect } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import {
  useAnimatedStyle,
  useSharedValue,
  withSpring,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { motion } from '../theme/tokens';
import { useOverlay } from './useOverlay';

const CLOSE_DISTANCE = 100;
const CLOSE_VELOCITY = 900;
const UNMEASURED_HEIGHT = 1000;

/** Slides the enclosing overlay's panel up, follows a downward drag, and slides it out. */
export function useSlideTransition() {
  const { isClosing, close } = useOverlay();
  const height = useSharedValue(UNMEASURED_HEIGHT);
  // 0 is fully open and 1 is off screen.
  const offset = useSharedValue(1);

  useEffect(() => {
    offset.set(
      isClosing
        ? withTiming(1, { duration: motion.exitDurationMs })
        : withSpring(0, motion.sheetSpring),
    );
  }, [isClosing, offset]);

  const dragGesture = Gesture.Pan()
    .activeOffsetY(10)
    .onUpdate(({ translationY }) => offset.set(translationY / height.get()))
    .onEnd(({ translationY, velocityY }) => {
      if (translationY > CLOSE_DISTANCE || velocityY > CLOSE_VELOCITY) {
        scheduleOnRN(close);
      } else {
        offset.set(withSpring(0, motion.sheetSpring));
      }
    });

  return {
    dragGesture,
    handleLayout: event => height.set(event.nativeEvent.layout.height),
    panelStyle: useAnimatedStyle(() => ({
      transform: [{ translateY: Math.max(offset.get(), 0) * height.get() }],
    })),
    backdropStyle: useAnimatedStyle(() => ({ opacity: 1 - offset.get() })),
  };
}
