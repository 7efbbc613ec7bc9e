import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../../theme/tokens';
import { Skeleton, SkeletonBlock } from '../ui/Skeleton';
import { GRID_BADGE_SIZE } from './BadgeGrid';

const ROW_INDEXES = [0, 1, 2];

export function AchievementsSkeleton() {
  return (
    <Skeleton style={styles.skeleton}>
      <SkeletonBlock width="60%" height={60} />
      <SkeletonBlock height={146} radius={radii.card} />
      <SkeletonBlock width="35%" height={26} />
      {ROW_INDEXES.map(index => (
        <SkeletonBlock key={index} height={26} />
      ))}
      <View style={styles.badges}>
        {ROW_INDEXES.map(index => (
          <SkeletonBlock
            key={index}
            width={GRID_BADGE_SIZE}
            height={GRID_BADGE_SIZE}
            radius={radii.pill}
          />
        ))}
      </View>
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: 20, paddingHorizontal: spacing.page },
  badges: {
    flexDirection: 'row',
    justifyContent: 'space-around',
    marginTop: 40,
  },
});
