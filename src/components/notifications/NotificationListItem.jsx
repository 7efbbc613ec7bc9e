import { Pressable, StyleSheet, View } from 'react-native';
import { useTextSpace } from '../../hooks/useTextSpace';
import { openLinkPath } from '../../navigation/links';
import { radii, spacing } from '../../theme/tokens';
import { useColors } from '../../theme/useColors';
import { formatAge } from '../../utils/formatAge';
import { Text } from '../ui/Text';
import { NotificationIcon } from './NotificationIcon';

export function NotificationListItem({ notification }) {
  const colors = useColors();
  const { isTextLarge } = useTextSpace();
  const { title, body, linkPath, createdAt, readAt } = notification;
  // A notification that links to the inbox has no other screen for its text.
  const isLink = linkPath !== 'inbox';

  return (
    <Pressable
      role={isLink ? 'button' : undefined}
      onPress={isLink ? () => openLinkPath(linkPath) : undefined}
      style={({ pressed }) => [
        styles.row,
        !readAt && [styles.unread, { backgroundColor: colors.surface }],
        pressed && isLink && { backgroundColor: colors.surfaceVariant },
      ]}
    >
      <NotificationIcon notification={notification} />
      <View style={styles.texts}>
        <View style={!isTextLarge && styles.heading}>
          <Text
            variant="rowTitle"
            weight={readAt ? 'medium' : 'semibold'}
            style={!isTextLarge && styles.title}
          >
            {title}
          </Text>
          <Text
            variant="caption"
            color={readAt ? 'onSurfaceVariant' : 'primary'}
            style={styles.age}
          >
            {formatAge(createdAt)}
          </Text>
        </View>
        {Boolean(body) && (
          <Text color="onSurfaceVariant" numberOfLines={isLink ? 2 : undefined}>
            {body}
          </Text>
        )}
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: 14,
    paddingHorizontal: spacing.page,
    paddingVertical: 11,
  },
  unread: {
    marginHorizontal: spacing.page,
    marginBottom: 8,
    paddingHorizontal: 14,
    paddingVertical: 14,
    borderRadius: radii.card,
  },
  texts: { flex: 1, minHeight: 42, justifyContent: 'center', gap: 1 },
  heading: { flexDirection: 'row', gap: 10 },
  title: { flex: 1 },
  age: { marginTop: 2 },
});
