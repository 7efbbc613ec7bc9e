import { StyleSheet, View } from 'react-native';
import { useTextSpace } from '../../hooks/useTextSpace';
import { radii, spacing } from '../../theme/tokens';
import { Skeleton, SkeletonBlock, SkeletonRows } from '../ui/Skeleton';
import { Text } from '../ui/Text';
import { NameHeading } from './NameHeading';
import { PlayButtons } from './PlayButtons';

function useCoverSize() {
  return useTextSpace().isShort ? 148 : 196;
}

/**
 * The header of an album or a playlist. renderCover takes the cover's size.
 * children follow the title, and actions lie opposite the play buttons. Omit
 * onPlay while there is nothing to play.
 */
export function CollectionHeader({
  renderCover,
  title,
  caption,
  onPlay,
  actions,
  children,
}) {
  const coverSize = useCoverSize();
  return (
    <View style={styles.header}>
      {renderCover && (
        <View style={styles.cover}>{renderCover(coverSize)}</View>
      )}
      <NameHeading name={title} />
      {children}
      <Text variant="caption" color="onSurfaceVariant">
        {caption}
      </Text>
      {onPlay && (
        <View style={styles.controls}>
          <PlayButtons onPlay={onPlay} />
          <View style={styles.actions}>{actions}</View>
        </View>
      )}
    </View>
  );
}

export function CollectionSkeleton() {
  const coverSize = useCoverSize();
  return (
    <Skeleton>
      <View style={[styles.header, styles.skeletonHeader]}>
        <SkeletonBlock
          width={coverSize}
          height={coverSize}
          style={styles.skeletonCover}
        />
        <SkeletonBlock width="60%" height={32} />
        <SkeletonBlock width="40%" height={14} />
        <SkeletonBlock width={154} height={48} radius={radii.pill} />
      </View>
      <SkeletonRows rowCount={4} />
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  header: {
    gap: 2,
    paddingTop: 4,
    paddingHorizontal: spacing.page,
    paddingBottom: 14,
  },
  cover: {
    alignSelf: 'center',
    marginBottom: 20,
    borderRadius: radii.artwork,
    boxShadow: '0 10px 24px rgba(25, 21, 17, 0.22)',
  },
  controls: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 10,
    marginTop: 14,
  },
  actions: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  skeletonHeader: { gap: 14 },
  skeletonCover: { alignSelf: 'center', marginBottom: 10 },
});
