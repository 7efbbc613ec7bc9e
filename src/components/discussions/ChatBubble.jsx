import { format } from 'date-fns/format';
import { isSameDay } from 'date-fns/isSameDay';
import { Pressable, StyleSheet, View } from 'react-native';
import { getServerTime } from '../../api/serverClock';
import { radii, spacing } from '../../theme/tokens';
import { useColors } from '../../theme/useColors';
import { Text } from '../ui/Text';
import { AuthorAvatar, AuthorLine, AVATAR_SIZE, getAuthorName } from './Author';
import { hasContentMenu, isOwnContent, openMessageMenu } from './contentMenus';
import { DeliveryStatus } from './DeliveryStatus';

const MAX_GROUP_GAP_MS = 5 * 60 * 1000;

function formatSentTime(createdAt) {
  const isToday = isSameDay(createdAt, getServerTime());
  return format(createdAt, isToday ? 'h:mm a' : 'MMM d, h:mm a');
}

/** Consecutive messages of one author share a name and an avatar. */
function continuesGroup(message, previousMessage) {
  if (!previousMessage || previousMessage.author?.id !== message.author?.id) {
    return false;
  }
  return (
    !message.id ||
    Date.parse(message.createdAt) - Date.parse(previousMessage.createdAt) <
      MAX_GROUP_GAP_MS
  );
}

function Bubble({ message, color, textColor, style }) {
  const backgroundColor = useColors()[color];
  const openMenu = () => openMessageMenu(message);
  return (
    <Pressable
      role="button"
      disabled={!hasContentMenu(message)}
      aria-label={`${getAuthorName(message.author)}: ${message.body}`}
      accessibilityHint="Opens the options for this message"
      hitSlop={4}
      onPress={openMenu}
      onLongPress={openMenu}
      style={({ pressed }) => [
        styles.bubble,
        { backgroundColor },
        pressed && styles.pressed,
        style,
      ]}
    >
      <Text variant="rowTitle" weight="regular" color={textColor}>
        {message.body}
      </Text>
    </Pressable>
  );
}

/** Only an artist sees their own name, so that they see their badge too. */
function OwnHeading({ message: { author, createdAt } }) {
  const timeText = formatSentTime(createdAt);
  return author.artist ? (
    <AuthorLine author={author} timeText={timeText} />
  ) : (
    <Text variant="caption" color="onSurfaceVariant">
      {timeText}
    </Text>
  );
}

function OwnMessage({ message, isContinuation, isLast }) {
  const isStored = Boolean(message.id);
  return (
    <View style={styles.ownColumn}>
      {isStored && !isContinuation && <OwnHeading message={message} />}
      <Bubble
        message={message}
        color={isStored ? 'primary' : 'surfaceVariant'}
        textColor={isStored ? 'onPrimary' : 'onSurface'}
        style={styles.ownBubble}
      />
      <DeliveryStatus message={message} align="right" />
      {isStored && isLast && (
        <Text variant="caption" color="onSurfaceVariant">
          Sent
        </Text>
      )}
    </View>
  );
}

function OtherMessage({ message, isContinuation }) {
  const { author, createdAt } = message;
  return (
    <>
      <View style={styles.avatar}>
        {!isContinuation && <AuthorAvatar author={author} />}
      </View>
      <View style={styles.otherColumn}>
        {!isContinuation && (
          <AuthorLine author={author} timeText={formatSentTime(createdAt)} />
        )}
        <Bubble
          message={message}
          color={author?.artist ? 'primaryContainer' : 'surface'}
          style={styles.otherBubble}
        />
      </View>
    </>
  );
}

export function ChatBubble({ message, previousMessage, isLast }) {
  const isContinuation = continuesGroup(message, previousMessage);
  return (
    <View style={[styles.row, isContinuation && styles.continuation]}>
      {isOwnContent(message) ? (
        <OwnMessage
          message={message}
          isContinuation={isContinuation}
          isLast={isLast}
        />
      ) : (
        <OtherMessage message={message} isContinuation={isContinuation} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: 10,
    paddingHorizontal: spacing.page,
    paddingTop: 14,
  },
  continuation: { paddingTop: 4 },
  avatar: { width: AVATAR_SIZE },
  otherColumn: { flex: 1, alignItems: 'flex-start', gap: 4, paddingRight: 28 },
  ownColumn: { flex: 1, alignItems: 'flex-end', gap: 4, paddingLeft: 56 },
  bubble: {
    maxWidth: '100%',
    paddingHorizontal: 13,
    paddingVertical: 10,
    borderRadius: radii.card,
  },
  otherBubble: { borderTopLeftRadius: 4 },
  ownBubble: { borderTopRightRadius: 4 },
  pressed: { opacity: 0.7 },
});
