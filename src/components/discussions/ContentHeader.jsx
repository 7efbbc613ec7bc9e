import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { StyleSheet, View } from 'react-native';
import { formatAge } from '../../utils/formatAge';
import { IconButton } from '../ui/IconButton';
import { AuthorAvatar, AuthorLine, getAuthorName } from './Author';
import { hasContentMenu } from './contentMenus';

/** The author, age and menu button of a post or a message. */
export function ContentHeader({ content, avatarSize, onOpenMenu }) {
  const { author, createdAt } = content;
  const subject = content.title || `${getAuthorName(author)}'s message`;
  return (
    <View style={styles.header}>
      <AuthorAvatar author={author} size={avatarSize} />
      <AuthorLine
        author={author}
        timeText={createdAt && formatAge(createdAt)}
        style={styles.author}
      />
      {hasContentMenu(content) && (
        <IconButton
          icon={Ellipsis}
          size={20}
          color="onSurfaceVariant"
          label={`More for ${subject}`}
          onPress={onOpenMenu}
          style={styles.menuButton}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
  },
  author: { flex: 1 },
  menuButton: { marginRight: -12 },
});
