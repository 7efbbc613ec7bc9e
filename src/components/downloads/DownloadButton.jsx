import { StyleSheet, View } from 'react-native';
import { IconButton } from '../ui/IconButton';
import { ProgressRing } from '../ui/ProgressRing';
import { useDownloadAction } from './useDownloadAction';

/** Downloads, cancels, retries or removes tracks. Other props go to IconButton. */
export function DownloadButton({ tracks, ...props }) {
  const { status, progress, appearance, onPress } = useDownloadAction(tracks);

  return (
    <IconButton size={20} {...props} {...appearance} onPress={onPress}>
      {status === 'downloading' && (
        <View style={styles.ring}>
          <ProgressRing progress={progress} size={26} strokeWidth={2.5} />
        </View>
      )}
    </IconButton>
  );
}

const styles = StyleSheet.create({ ring: { position: 'absolute' } });
