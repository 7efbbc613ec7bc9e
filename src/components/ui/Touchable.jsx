import { Pressable } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { motion } from '../../theme/tokens';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);
const PRESS_TIMING = { duration: motion.pressDurationMs };

/** A pressable that shrinks while it is held. label is its accessible name. */
export function Touchable({ label, role = 'button', style, ...props }) {
  const scale = useSharedValue(1);
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [{ scale: scale.get() }],
  }));

  return (
    <AnimatedPressable
      role={role}
      aria-label={label}
      onPressIn={() => scale.set(withTiming(motion.pressScale, PRESS_TIMING))}
      onPressOut={() => scale.set(withTiming(1, PRESS_TIMING))}
      style={[style, animatedStyle]}
      {...props}
    />
  );
}
