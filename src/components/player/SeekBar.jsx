import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { clamp } from 'react-native-reanimated';
import { useTextSpace } from '../../hooks/useTextSpace';
import { sizes } from '../../theme/tokens';
import { formatClockTime } from '../../utils/format';
import { Text } from '../ui/Text';
import { SeekWave, WAVE_INSET } from './SeekWave';

const STEP_SEC = 10;
const ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

function Time({ children }) {
  return (
    <Text aria-hidden variant="caption" color="onSurfaceVariant" isTabular>
      {children}
    </Text>
  );
}

/**
 * children lie between the elapsed and the remaining time, or below them when the text is large.
 * The thumb stays at a released position until onSeek resolves.
 */
export function SeekBar({ playerPositionSec, durationSec, onSeek, children }) {
  const { isTextLarge } = useTextSpace();
  const [dragPositionSec, setDragPositionSec] = useState(null);
  const [width, setWidth] = useState(0);
  const positionSec = clamp(
    dragPositionSec ?? playerPositionSec,
    0,
    durationSec,
  );
  const wholeSeconds = Math.floor(positionSec);

  function getPositionAt(x) {
    const progress = (x - WAVE_INSET) / (width - 2 * WAVE_INSET);
    return clamp(progress, 0, 1) * durationSec;
  }

  async function handleRelease({ x }, isCompleted) {
    if (isCompleted) {
      await onSeek(getPositionAt(x));
    }
    setDragPositionSec(null);
  }

  function handleAction({ nativeEvent }) {
    const stepSec =
      nativeEvent.actionName === 'increment' ? STEP_SEC : -STEP_SEC;
    onSeek(clamp(positionSec + stepSec, 0, durationSec));
  }

  const gesture = Gesture.Race(
    Gesture.Pan()
      .runOnJS(true)
      .activeOffsetX([-4, 4])
      .onUpdate(({ x }) => setDragPositionSec(getPositionAt(x)))
      .onEnd(handleRelease),
    Gesture.Tap().runOnJS(true).onEnd(handleRelease),
  );

  return (
    <View>
      <GestureDetector gesture={gesture}>
        <View
          accessible
          collapsable={false}
          // role="slider" does not give iOS the adjustable trait.
          accessibilityRole="adjustable"
          aria-label="Position"
          aria-valuemin={0}
          aria-valuemax={durationSec}
          aria-valuenow={wholeSeconds}
          aria-valuetext={[positionSec, durationSec]
            .map(formatClockTime)
            .join(' of ')}
          accessibilityActions={ACTIONS}
          onAccessibilityAction={handleAction}
          onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
          style={styles.wave}
        >
          <SeekWave
            progress={durationSec ? positionSec / durationSec : 0}
            width={width}
            isDragging={dragPositionSec !== null}
          />
        </View>
      </GestureDetector>
      <View style={styles.times}>
        <Time>{formatClockTime(positionSec)}</Time>
        <View style={styles.center}>{!isTextLarge && children}</View>
        <Time>-{formatClockTime(durationSec - wholeSeconds)}</Time>
      </View>
      {isTextLarge && children}
    </View>
  );
}

const styles = StyleSheet.create({
  wave: { height: sizes.touchTarget },
  times: { flexDirection: 'row', gap: 8, paddingHorizontal: WAVE_INSET - 2 },
  center: { flex: 1 },
});
