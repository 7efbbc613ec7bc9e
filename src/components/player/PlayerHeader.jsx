import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { StyleSheet, View } from 'react-native';
import { useOverlay } from '../../hooks/useOverlay';
import { openOverlay } from '../../navigation/overlayStore';
import { useQueueStore } from '../../playback/stores';
import { applyOpacity } from '../../theme/palettes';
import { sizes, spacing } from '../../theme/tokens';
import { useColors } from '../../theme/useColors';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';

const BUTTON_SIZE = 40;

function HeaderButton(props) {
  const backgroundColor = applyOpacity(useColors().background, 0.35);
  return (
    <IconButton
      hitSlop={(sizes.touchTarget - BUTTON_SIZE) / 2}
      style={[styles.button, { backgroundColor }]}
      {...props}
    />
  );
}

export function PlayerHeader({ track }) {
  const { close } = useOverlay();
  const sourceName = useQueueStore(queue => queue.sourceName);
  return (
    <View style={styles.header}>
      <HeaderButton icon={ChevronDown} label="Close player" onPress={close} />
      <Text
        variant="overline"
        align="center"
        numberOfLines={2}
        style={styles.source}
      >
        Playing from {sourceName ?? 'your queue'}
      </Text>
      <HeaderButton
        icon={Ellipsis}
        label={`More for ${track.title}`}
        onPress={() => openOverlay('TrackMenu', { track })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: spacing.page + 2,
    paddingVertical: 8,
  },
  button: { width: BUTTON_SIZE, height: BUTTON_SIZE },
  source: { flex: 1 },
});
