import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBottomBarsStore } from '../../hooks/useBottomInset';
import { MiniPlayer } from '../player/MiniPlayer';
import { Scrim } from '../ui/Scrim';
import { TabBar } from './TabBar';

const MIN_BOTTOM_MARGIN = 12;
const SCRIM_OPACITIES = [0, 1, 1, 1];

/** Floats over every screen, and publishes its height so that content can clear it. */
export function BottomBars({ activeTabName }) {
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, MIN_BOTTOM_MARGIN);
  useEffect(() => () => useBottomBarsStore.setState({ height: 0 }), []);

  return (
    <View
      onLayout={({ nativeEvent }) =>
        useBottomBarsStore.setState({ height: nativeEvent.layout.height })
      }
      style={[styles.bars, { paddingBottom }]}
    >
      <Scrim opacities={SCRIM_OPACITIES} />
      <MiniPlayer />
      <TabBar activeTabName={activeTabName} />
    </View>
  );
}

const styles = StyleSheet.create({
  bars: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    gap: 6,
    pointerEvents: 'box-none',
  },
});
