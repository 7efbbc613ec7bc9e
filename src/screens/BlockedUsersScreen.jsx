import { useMutation } from '@tanstack/react-query';
import Ban from 'lucide-react-native/icons/ban';
import { StyleSheet } from 'react-native';
import { unblockUser, useBlockedUsers } from '../api/blocks';
import { DetailScreen } from '../components/nav/DetailScreen';
import { Avatar } from '../components/ui/Avatar';
import { Button } from '../components/ui/Button';
import { EmptyState } from '../components/ui/EmptyState';
import { ListItem } from '../components/ui/ListItem';
import { QueryList } from '../components/ui/QueryList';
import { ListSkeleton } from '../components/ui/Skeleton';
import { Text } from '../components/ui/Text';
import { spacing } from '../theme/tokens';
import { showSnackbar } from '../utils/snackbar';

function BlockedUserListItem({ user }) {
  const name = user.displayName || 'Deleted account';
  const unblocking = useMutation({
    mutationFn: unblockUser,
    onSuccess: () => showSnackbar(`${name} is unblocked.`),
  });
  return (
    <ListItem
      leading={<Avatar name={name} size={44} />}
      title={name}
      trailing={
        <Button
          variant="outlined"
          isCompact
          label={`Unblock ${name}`}
          // The list recycles this component for other users.
          isPending={unblocking.isPending && unblocking.variables === user.id}
          onPress={() => unblocking.mutate(user.id)}
          style={styles.button}
        >
          Unblock
        </Button>
      }
    />
  );
}

export function BlockedUsersScreen() {
  const query = useBlockedUsers();
  return (
    <DetailScreen title="Blocked users">
      <QueryList
        query={query}
        subject="your blocked users"
        skeleton={<ListSkeleton isRound rowCount={3} />}
        renderItem={({ item }) => <BlockedUserListItem user={item} />}
        ListHeaderComponent={
          query.data?.length > 0 && (
            <Text color="onSurfaceVariant" style={styles.introduction}>
              You don't see their posts, replies or chat messages. They aren't
              told.
            </Text>
          )
        }
        empty={
          <EmptyState
            icon={Ban}
            title="Nobody is blocked"
            message="To block someone, open the menu on one of their posts or messages."
          />
        }
      />
    </DetailScreen>
  );
}

const styles = StyleSheet.create({
  introduction: { paddingHorizontal: spacing.page, paddingVertical: 10 },
  button: { marginRight: 12 },
});
