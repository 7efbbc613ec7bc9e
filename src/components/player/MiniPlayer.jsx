import { Pressable, StyleSheet, View } from 'react-native';
import { openOverlay } from '../../navigation/overlayStore';
import {
  useCurrentTrack,
  usePlayerStore,
  useProgressStore,
} from '../../playback/stores';
import { BAR_MAX_FONT_SCALE, sizes } from '../../theme/tokens';
import { Capsule } from '../nav/Capsule';
import { Artwork } from '../ui/Artwork';
import { ProgressRing } from '../ui/ProgressRing';
import { Text } from '../ui/Text';
import { NextButton, PlayPauseButton } from './TransportButtons';
import { selectStatusText } from './selectStatusText';

const RING_SIZE = 46;
const ARTWORK_SIZE = 37;
const LINE = { numberOfLines: 1, maxFontSizeMultiplier: BAR_MAX_FONT_SCALE };

function PositionRing({ durationSec, children }) {
  const positionSec = useProgressStore(state => state.positionSec);
  return (
    <ProgressRing
      progress={positionSec / durationSec}
      size={RING_SIZE}
      strokeWidth={2.5}
    >
      {children}
    </ProgressRing>
  );
}

export function MiniPlayer() {
  const track = useCurrentTrack();
  const statusText = usePlayerStore(selectStatusText);
  if (!track) {
    return null;
  }

  return (
    <Capsule style={styles.capsule}>
      <Pressable
        role="button"
        aria-label={`Open player: ${track.title} by ${track.artist.name}`}
        onPress={() => openOverlay('Player')}
        style={({ pressed }) => [styles.track, pressed && styles.pressed]}
      >
        <PositionRing durationSec={track.durationSec}>
          <Artwork artwork={track.artwork} size={ARTWORK_SIZE} isRound />
        </PositionRing>
        <View style={styles.texts}>
          <Text variant="rowTitle" weight="semibold" {...LINE}>
            {track.title}
          </Text>
          <Text variant="caption" color="onSurfaceVariant" {...LINE}>
            {statusText ?? track.artist.name}
          </Text>
        </View>
      </Pressable>
      <PlayPauseButton size={20} />
      <NextButton size={20} />
    </Capsule>
  );
}

const styles = StyleSheet.create({
  capsule: { paddingRight: 6 },
  track: {
    flex: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingLeft: 4,
  },
  pressed: { opacity: 0.6 },
  texts: { flex: 1 },
});
