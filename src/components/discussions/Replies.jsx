import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme/tokens';
import { Text } from '../ui/Text';
import { Discussion } from './Discussion';
import { OriginalPost } from './OriginalPost';

/**
 * A Talk post or a Crew thread with its replies and their composer. openMenu
 * takes the post and a function to call once it is deleted.
 */
export function Replies({ post, discussion, openMenu }) {
  const navigation = useNavigation();
  return (
    <Discussion
      discussion={discussion}
      layout="comments"
      subject="the replies"
      placeholder="Write a reply"
      header={
        <OriginalPost
          post={post}
          onOpenMenu={() => openMenu(post, () => navigation.goBack())}
        />
      }
      empty={
        <Text color="onSurfaceVariant" style={styles.empty}>
          No replies yet.
        </Text>
      }
    />
  );
}

const styles = StyleSheet.create({
  empty: { paddingHorizontal: spacing.page, paddingVertical: 12 },
});
