import { StyleSheet, View } from 'react-native';
import { radii, sizes, spacing } from '../../theme/tokens';
import { Skeleton, SkeletonBlock, SkeletonRows } from '../ui/Skeleton';

export function ShowFeedSkeleton() {
  return (
    <Skeleton>
      <SkeletonBlock height={168} radius={radii.card} style={styles.hero} />
      <SkeletonRows rowCount={4} />
    </Skeleton>
  );
}

export function ShowSkeleton() {
  return (
    <Skeleton style={styles.page}>
      <View style={styles.summary}>
        <SkeletonBlock width={76} height={76} />
        <View style={styles.texts}>
          <SkeletonBlock width="55%" height={11} />
          <SkeletonBlock width="75%" height={26} />
          <SkeletonBlock width="60%" height={12} />
        </View>
      </View>
      <SkeletonBlock height={sizes.touchTarget} radius={radii.pill} />
      <SkeletonBlock height={sizes.touchTarget} radius={radii.pill} />
      <SkeletonBlock height={220} radius={radii.card} />
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  hero: { marginHorizontal: spacing.page, marginTop: 14, marginBottom: 28 },
  page: { gap: 16, paddingHorizontal: spacing.page },
  summary: { flexDirection: 'row', alignItems: 'center', gap: 14 },
  texts: { flex: 1, gap: 9 },
});
