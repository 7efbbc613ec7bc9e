import Heart from 'lucide-react-native/icons/heart';
import ListMusic from 'lucide-react-native/icons/list-music';
import { StyleSheet, View } from 'react-native';
import { useLike } from '../../api/likes';
import { openOverlay } from '../../navigation/overlayStore';
import { useDownloadAction } from '../downloads/useDownloadAction';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';

function LikeButton({ track }) {
  const { isLiked, toggleLike } = useLike(track);
  return (
    <Button
      variant="outlined"
      icon={Heart}
      isIconFilled={isLiked}
      iconColor={isLiked ? 'primary' : undefined}
      onPress={toggleLike}
      style={styles.pill}
    >
      {isLiked ? 'Liked' : 'Like'}
    </Button>
  );
}

function DownloadPillButton({ track }) {
  const { status, progress, appearance, onPress } = useDownloadAction([track]);
  const texts = {
    none: 'Download',
    downloading: `${Math.floor(progress * 100)}%`,
    done: 'Saved',
    failed: 'Retry',
  };
  return (
    <Button
      variant="outlined"
      icon={appearance.icon}
      iconColor={appearance.color}
      label={appearance.label}
      onPress={onPress}
      style={styles.pill}
    >
      {texts[status]}
    </Button>
  );
}

export function PlayerActions({ track }) {
  return (
    <View style={styles.row}>
      <LikeButton track={track} />
      <View style={styles.group}>
        <DownloadPillButton track={track} />
        <IconButton
          icon={ListMusic}
          size={20}
          isOutlined
          label="Queue"
          onPress={() => openOverlay('Queue')}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: 10,
  },
  // With large text these two wrap together, so the icon is never alone on a line.
  group: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', gap: 10 },
  pill: { flexGrow: 1, minWidth: '30%', paddingHorizontal: 8 },
});
