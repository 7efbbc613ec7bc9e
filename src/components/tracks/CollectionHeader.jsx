import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../../theme/tokens';
import { Artwork } from '../ui/Artwork';
import { Skeleton, SkeletonBlock, SkeletonRows } from '../ui/Skeleton';
import { Text } from '../ui/Text';
import { PlayButtons } from './PlayButtons';

export const COLLECTION_COVER_SIZE = 196;
const LONG_TITLE_LENGTH = 28;

/**
 * The header of an album or a playlist. cover replaces the drawing of artwork.
 * children follow the title, and actions lie opposite the play buttons. Omit
 * onPlay while there is nothing to play.
 */
export function CollectionHeader({
  artwork,
  cover = <Artwork artwork={artwork} size={COLLECTION_COVER_SIZE} />,
  title,
  caption,
  onPlay,
  actions,
  children,
}) {
  return (
    <View style={styles.header}>
      <View style={styles.cover}>{cover}</View>
      <Text
        role="heading"
        variant={title.length > LONG_TITLE_LENGTH ? 'headline' : 'pageTitle'}
      >
        {title}
      </Text>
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
  return (
    <Skeleton>
      <View style={[styles.header, styles.skeletonHeader]}>
        <SkeletonBlock
          width={COLLECTION_COVER_SIZE}
          height={COLLECTION_COVER_SIZE}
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
  header: { gap: 2, paddingHorizontal: spacing.page, paddingBottom: 14 },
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
