import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../../theme/tokens';
import { useColors } from '../../theme/useColors';
import { Skeleton, SkeletonBlock, SkeletonRows } from '../ui/Skeleton';
import { DONUT_SIZE, DONUT_STROKE_WIDTH } from './DonutChart';

export function LedgerSkeleton() {
  const borderColor = useColors().divider;
  return (
    <Skeleton>
      <View style={[styles.ring, { borderColor }]} />
      <SkeletonBlock height={66} radius={radii.card} style={styles.summary} />
      <SkeletonRows rowCount={5} isRound />
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  ring: {
    width: DONUT_SIZE,
    height: DONUT_SIZE,
    alignSelf: 'center',
    marginTop: 4,
    borderRadius: DONUT_SIZE / 2,
    borderWidth: DONUT_STROKE_WIDTH,
  },
  summary: { marginHorizontal: spacing.page, marginTop: 16, marginBottom: 10 },
});
