import { StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { useIsAppActive } from '../../hooks/useIsAppActive';
import { usePlayerStore } from '../../playback/stores';
import { applyOpacity } from '../../theme/palettes';
import { radii } from '../../theme/tokens';
import { useColors } from '../../theme/useColors';
import {
  NextButton,
  PlayPauseButton,
  PreviousButton,
  RepeatButton,
  ShuffleButton,
} from './TransportButtons';

const HALO_SIZE = 88;
const BUTTON_SIZE = 72;

export function TransportControls() {
  const { primary } = useColors();
  const isBuffering = usePlayerStore(state => state.isBuffering);
  const isAppActive = useIsAppActive();

  return (
    <View style={styles.row}>
      <ShuffleButton />
      <PreviousButton size={28} />
      <View
        style={[styles.halo, { backgroundColor: applyOpacity(primary, 0.16) }]}
      >
        {isBuffering && isAppActive && (
          <View aria-hidden style={styles.spinner}>
            <ActivityIndicator size={HALO_SIZE} color={primary} />
          </View>
        )}
        <PlayPauseButton
          size={28}
          color="onPrimary"
          style={[styles.playButton, { backgroundColor: primary }]}
        />
      </View>
      <NextButton size={28} />
      <RepeatButton />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginHorizontal: -4,
    marginTop: 6,
  },
  halo: {
    width: HALO_SIZE,
    height: HALO_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  spinner: { position: 'absolute', opacity: 0.5 },
  playButton: { width: BUTTON_SIZE, height: BUTTON_SIZE },
});
