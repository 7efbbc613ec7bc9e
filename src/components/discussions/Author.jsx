import { StyleSheet, View } from 'react-native';
import { Artwork } from '../ui/Artwork';
import { Avatar } from '../ui/Avatar';
import { Text } from '../ui/Text';
import { Pill } from './Pill';

export const AVATAR_SIZE = 32;

/** author is null for deleted content and for a deleted account. */
export function getAuthorName(author) {
  return author?.artist?.name || author?.displayName || 'Someone';
}

export function AuthorAvatar({ author, size = AVATAR_SIZE }) {
  return author?.artist ? (
    <Artwork artwork={author.artist.artwork} size={size} isRound />
  ) : (
    <Avatar name={author ? getAuthorName(author) : ''} size={size} />
  );
}

/** The name, the artist badge where it applies, and timeText. */
export function AuthorLine({ author, timeText, style }) {
  return (
    <View style={[styles.line, style]}>
      <Text
        variant="caption"
        weight="semibold"
        numberOfLines={1}
        style={styles.name}
      >
        {getAuthorName(author)}
      </Text>
      {author?.artist && <Pill>Artist</Pill>}
      {timeText && (
        <Text variant="caption" color="onSurfaceVariant">
          {timeText}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 7,
  },
  name: { flexShrink: 1 },
});
