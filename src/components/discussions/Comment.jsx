import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/tokens';
import { Text } from '../ui/Text';
import { AVATAR_SIZE } from './Author';
import { ContentHeader } from './ContentHeader';
import { openMessageMenu } from './contentMenus';
import { DeliveryStatus } from './DeliveryStatus';

/** A show comment, or a reply to a Talk post or a Crew thread. */
export function Comment({ message }) {
  return (
    <View style={styles.comment}>
      <ContentHeader
        content={message}
        onOpenMenu={() => openMessageMenu(message)}
      />
      <View style={styles.content}>
        <Text selectable variant="rowTitle" weight="regular">
          {message.body}
        </Text>
        <DeliveryStatus message={message} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  comment: { paddingHorizontal: spacing.page, paddingBottom: 8 },
  content: { gap: 4, marginTop: -7, marginLeft: AVATAR_SIZE + 10 },
});
