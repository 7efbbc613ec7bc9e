import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/tokens';
import { useColors } from '../../theme/useColors';
import { Text } from '../ui/Text';
import { AuthorAvatar, AuthorLine } from './Author';

/** The header of a menu, which shows the post or message that it acts on. */
export function ContentPreview({ author, text }) {
  const borderColor = useColors().divider;
  return (
    <View style={[styles.preview, { borderColor }]}>
      <AuthorAvatar author={author} size={40} />
      <View style={styles.texts}>
        <AuthorLine author={author} />
        <Text color="onSurfaceVariant" numberOfLines={2}>
          {text}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  preview: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    marginHorizontal: spacing.page,
    marginBottom: 6,
    paddingBottom: 14,
    borderBottomWidth: 1,
  },
  texts: { flex: 1, gap: 1 },
});
