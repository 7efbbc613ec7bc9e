import Play from 'lucide-react-native/icons/play';
import Shuffle from 'lucide-react-native/icons/shuffle';
import { StyleSheet, View } from 'react-native';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';

/** onPlay is the function that usePlayTracks returns. children follow in the row. */
export function PlayButtons({ onPlay, children }) {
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
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 10 },
});
