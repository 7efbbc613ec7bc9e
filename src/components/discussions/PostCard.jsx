import MessageCircle from 'lucide-react-native/icons/message-circle';
import { Pressable, StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/tokens';
import { formatCount, formatNumber } from '../../utils/format';
import { Card } from '../ui/Card';
import { InlineIcon } from '../ui/InlineIcon';
import { Skeleton, SkeletonBlock } from '../ui/Skeleton';
import { Text } from '../ui/Text';
import { ContentHeader } from './ContentHeader';
import { DeliveryStatus } from './DeliveryStatus';
import { Pill } from './Pill';

export const DELETED_POST_TEXT = 'This post was deleted.';

export function TagList({ tags = [] }) {
  return (
    <View style={styles.tags}>
      {tags.map(tag => (
        <Pill key={tag}>{tag}</Pill>
      ))}
    </View>
  );
}

/** A Talk post or a Crew thread in a list. A thread has no title and no tags. */
export function PostCard({ post, onOpen, onOpenMenu }) {
  const { title, replyCount = 0 } = post;
  const body = post.isDeleted ? DELETED_POST_TEXT : post.body;
  const replyCountText = formatCount(replyCount, 'reply', 'replies');
  return (
    <Card style={styles.card}>
      <ContentHeader content={post} avatarSize={28} onOpenMenu={onOpenMenu} />
      <Pressable
        role="button"
        aria-label={`${title ?? body}, ${replyCountText}`}
        disabled={!post.id}
        onPress={onOpen}
        style={({ pressed }) => [styles.content, pressed && styles.pressed]}
      >
        {title && (
          <Text variant="cardTitle" numberOfLines={4}>
            {title}
          </Text>
        )}
        <Text
          color={title || post.isDeleted ? 'onSurfaceVariant' : 'onSurface'}
          numberOfLines={title ? 2 : 5}
        >
          {body}
        </Text>
        {post.id && (
          <View style={styles.footer}>
            <TagList tags={post.tags} />
            <InlineIcon
              source={MessageCircle}
              size={17}
              color="onSurfaceVariant"
            />
            <Text variant="caption" color="onSurfaceVariant" isTabular>
              {formatNumber(replyCount)}
            </Text>
          </View>
        )}
      </Pressable>
      <DeliveryStatus message={post} />
    </Card>
  );
}

export function PostCardSkeleton() {
  return (
    <Skeleton>
      {['78%', '56%', '68%'].map(titleWidth => (
        <Card key={titleWidth} style={[styles.card, styles.placeholder]}>
          <SkeletonBlock width={110} height={22} />
          <SkeletonBlock width={titleWidth} height={16} />
          <SkeletonBlock width="92%" height={12} />
          <SkeletonBlock width={130} height={18} />
        </Card>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  card: {
    marginHorizontal: spacing.page,
    marginBottom: 12,
    paddingHorizontal: 14,
    paddingTop: 4,
    paddingBottom: 8,
  },
  placeholder: { gap: 14, paddingTop: 16, paddingBottom: 16 },
  content: { gap: 3, paddingBottom: 6 },
  pressed: { opacity: 0.6 },
  footer: { flexDirection: 'row', alignItems: 'center', gap: 5, marginTop: 6 },
  tags: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
});
