import { Pressable, StyleSheet, View } from 'react-native';
import { useTextSpace } from '../../hooks/useTextSpace';
import { openScreen } from '../../navigation/actions';
import { sizes, spacing } from '../../theme/tokens';
import { useColors } from '../../theme/useColors';
import { formatCents, formatDuration } from '../../utils/format';
import { Artwork } from '../ui/Artwork';
import { Text } from '../ui/Text';
import { getLineColor } from './chartSegments';
import { formatShare } from './formatLedger';

/** The bar has the colour of the artist's chart segment, and is full at largestShareRatio. */
export function PayoutLineItem({ line, index, largestShareRatio }) {
  const colors = useColors();
  // A bar beside large text would have another scale in every row.
  const isStacked = useTextSpace().isTextLarge;
  const { artist, shareRatio } = line;
  const amount = formatCents(line.amountCents);
  const duration = formatDuration(line.seconds);
  const share = formatShare(shareRatio);
  const barStyle = {
    width: `${(shareRatio / largestShareRatio) * 100}%`,
    backgroundColor: getLineColor(index, colors),
  };

  return (
    <Pressable
      role="button"
      aria-label={`${artist.name}: ${amount}, ${duration}, ${share}`}
      onPress={() => openScreen('Artist', { artistId: artist.id })}
      style={({ pressed }) => [
        styles.row,
        pressed && { backgroundColor: colors.surfaceVariant },
      ]}
    >
      {!isStacked && <Artwork artwork={artist.artwork} size={44} isRound />}
      <View style={styles.content}>
        <View style={styles.titles}>
          <Text
            variant="rowTitle"
            numberOfLines={isStacked ? 4 : 2}
            style={styles.name}
          >
            {artist.name}
          </Text>
          <Text variant="rowTitle" weight="semibold" isTabular>
            {amount}
          </Text>
        </View>
        <View style={!isStacked && styles.details}>
          <View style={!isStacked && styles.barTrack}>
            <View style={[styles.bar, barStyle]} />
          </View>
          <Text
            variant="caption"
            color="onSurfaceVariant"
            align={isStacked ? 'left' : 'right'}
            isTabular
            style={styles.share}
          >
            {duration} · {share}
          </Text>
        </View>
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: spacing.page,
    paddingVertical: 8,
  },
  content: { flex: 1, gap: 1 },
  titles: { flexDirection: 'row', gap: 12 },
  name: { flex: 1 },
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 8,
  },
  barTrack: { flexGrow: 1, flexBasis: 90 },
  bar: { height: 4, minWidth: 4, marginVertical: 4, borderRadius: 2 },
  share: { minWidth: 116 },
});
