import AudioLines from 'lucide-react-native/icons/audio-lines';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../ui/Icon';

/** Marks the current track's row for people who cannot tell its title's colour apart. */
export function NowPlayingMark() {
  return (
    <View accessible role="img" aria-label="Now playing" style={styles.mark}>
      <Icon source={AudioLines} size={18} color="primary" />
    </View>
  );
}

const styles = StyleSheet.create({ mark: { marginLeft: 4, marginRight: 8 } });
