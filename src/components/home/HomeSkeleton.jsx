import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../../theme/tokens';
import { Skeleton, SkeletonBlock } from '../ui/Skeleton';
import { TILE_SIZES } from '../ui/Tile';
import { FEATURED_CARD_HEIGHT } from './FeaturedAlbumCard';

function SkeletonTitle() {
  return (
    <View style={styles.title}>
      <SkeletonBlock width={170} height={22} />
      <SkeletonBlock width={130} height={11} />
    </View>
  );
}

export function HomeSkeleton() {
  return (
    <Skeleton style={styles.page}>
      <SkeletonTitle />
      <SkeletonBlock height={FEATURED_CARD_HEIGHT} radius={radii.card} />
      <View style={styles.row}>
        {Array.from({ length: 5 }, (_, index) => (
          <View key={index} style={styles.artist}>
            <SkeletonBlock
              width={TILE_SIZES.round}
              height={TILE_SIZES.round}
              radius={radii.pill}
            />
            <SkeletonBlock width={56} height={11} />
          </View>
        ))}
      </View>
      <SkeletonTitle />
      <View style={styles.row}>
        <SkeletonBlock width={256} height={98} radius={radii.card} />
        <SkeletonBlock width={256} height={98} radius={radii.card} />
      </View>
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  page: { gap: 14, paddingHorizontal: spacing.page, overflow: 'hidden' },
  title: { gap: 8, marginTop: spacing.section },
  row: { flexDirection: 'row', gap: 12 },
  artist: { alignItems: 'center', gap: 9 },
});
