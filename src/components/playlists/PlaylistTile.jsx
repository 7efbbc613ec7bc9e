import { StyleSheet, useWindowDimensions } from 'react-native';
import { spacing } from '../../theme/tokens';
import { formatCount } from '../../utils/format';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { PlaylistCover } from './PlaylistCover';

const COLUMN_GAP = 14;

/** A cell of a two-column list. Both columns keep the page margin at the screen's edge. */
export function PlaylistTile({ playlist, isFirstColumn, onPress }) {
  const { width } = useWindowDimensions();
  const size = (width - COLUMN_GAP) / 2 - spacing.page;
  const marginLeft = isFirstColumn ? spacing.page : COLUMN_GAP / 2;
  return (
    <Touchable
      onPress={onPress}
      style={[styles.tile, { width: size, marginLeft }]}
    >
      <PlaylistCover artworks={playlist.artworks} size={size} />
      <Text variant="rowTitle" numberOfLines={2} style={styles.name}>
        {playlist.name}
      </Text>
      <Text variant="caption" color="onSurfaceVariant">
        {formatCount(playlist.trackCount, 'track')}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { marginVertical: 9 },
  name: { marginTop: 8 },
});
