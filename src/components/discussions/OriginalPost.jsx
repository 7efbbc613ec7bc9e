import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/tokens';
import { useColors } from '../../theme/useColors';
import { formatCount } from '../../utils/format';
import { Skeleton, SkeletonBlock, SkeletonRows } from '../ui/Skeleton';
import { Text } from '../ui/Text';
import { ContentHeader } from './ContentHeader';
import { DELETED_POST_TEXT, TagList } from './PostCard';

/** A whole Talk post or Crew thread, above its replies. */
export function OriginalPost({ post, onOpenMenu }) {
  const borderColor = useColors().divider;
  return (
    <View style={styles.post}>
      {!post.isDeleted && (
        <ContentHeader content={post} avatarSize={36} onOpenMenu={onOpenMenu} />
      )}
      {Boolean(post.title) && (
        <Text selectable role="heading" variant="headline">
          {post.title}
        </Text>
      )}
      <Text
        selectable
        variant="cardTitle"
        weight="regular"
        color={post.isDeleted ? 'onSurfaceVariant' : 'onSurface'}
        style={styles.body}
      >
        {post.isDeleted ? DELETED_POST_TEXT : post.body}
      </Text>
      {post.tags?.length > 0 && (
        <View style={styles.tags}>
          <TagList tags={post.tags} />
        </View>
      )}
      <View style={[styles.replyCount, { borderColor }]}>
        <Text role="heading" variant="overline" color="onSurfaceVariant">
          {post.replyCount > 0
            ? formatCount(post.replyCount, 'reply', 'replies')
            : 'Replies'}
        </Text>
      </View>
    </View>
  );
}

export function OriginalPostSkeleton() {
  return (
    <Skeleton>
      <View style={styles.placeholder}>
        <SkeletonBlock width={130} height={32} />
        <SkeletonBlock width="80%" height={24} />
        <SkeletonBlock height={72} />
      </View>
      <SkeletonRows rowCount={3} isRound />
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  post: { gap: 8, paddingHorizontal: spacing.page, paddingBottom: 4 },
  placeholder: { gap: 14, padding: spacing.page, paddingTop: 8 },
  body: { lineHeight: 25 },
  tags: { flexDirection: 'row', marginTop: 4 },
  replyCount: { marginTop: 12, paddingTop: 16, borderTopWidth: 1 },
});
