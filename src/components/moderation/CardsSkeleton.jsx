import { StyleSheet } from 'react-native';
import { radii, spacing } from '../../theme/tokens';
import { Skeleton, SkeletonBlock } from '../ui/Skeleton';

export function CardsSkeleton({ height }) {
  return (
    <Skeleton style={styles.cards}>
      <SkeletonBlock height={height} radius={radii.card} />
      <SkeletonBlock height={height} radius={radii.card} />
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  cards: { gap: 12, paddingHorizontal: spacing.page },
});
