import Play from 'lucide-react-native/icons/play';
import Shuffle from 'lucide-react-native/icons/shuffle';
import { StyleSheet, View } from 'react-native';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';

/** onPlay is the function that usePlayTracks returns. */
export function PlayButtons({ onPlay }) {
  return (
    <View style={styles.row}>
      <Button icon={Play} isIconFilled onPress={() => onPlay()}>
        Play
      </Button>
      <IconButton
        icon={Shuffle}
        size={19}
        isOutlined
        label="Shuffle play"
        onPress={() => onPlay({ isShuffled: true })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 10 },
});
