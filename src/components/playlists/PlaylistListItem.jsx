import Plus from 'lucide-react-native/icons/plus';
import { StyleSheet, View } from 'react-native';
import { radii } from '../../theme/tokens';
import { useColors } from '../../theme/useColors';
import { formatCount } from '../../utils/format';
import { Icon } from '../ui/Icon';
import { ListItem } from '../ui/ListItem';
import { PlaylistCover } from './PlaylistCover';

const COVER_SIZE = 60;

export function PlaylistListItem({ playlist, ...props }) {
  return (
    <ListItem
      leading={<PlaylistCover artworks={playlist.artworks} size={COVER_SIZE} />}
      title={playlist.name}
      subtitle={formatCount(playlist.trackCount, 'track')}
      {...props}
    />
  );
}

export function NewPlaylistListItem({ onPress }) {
  const backgroundColor = useColors().primaryContainer;
  return (
    <ListItem
      leading={
        <View style={[styles.tile, { backgroundColor }]}>
          <Icon source={Plus} size={26} color="primary" />
        </View>
      }
      title="New playlist"
      titleColor="primary"
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  tile: {
    width: COVER_SIZE,
    height: COVER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.artwork,
  },
});
