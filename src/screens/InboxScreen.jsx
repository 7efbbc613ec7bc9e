import { useIsFocused } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import { useEffect } from 'react';
import { markNotificationsRead, useNotifications } from '../api/notifications';
import { DetailScreen } from '../components/nav/DetailScreen';
import { NotificationListItem } from '../components/notifications/NotificationListItem';
import { EmptyState } from '../components/ui/EmptyState';
import { GroupHeading } from '../components/ui/GroupHeading';
import { PageTitle } from '../components/ui/PageTitle';
import { QueryList } from '../components/ui/QueryList';
import { ListSkeleton } from '../components/ui/Skeleton';
import { useIsAppActive } from '../hooks/useIsAppActive';
import { openTab } from '../navigation/actions';

function getGroupTitle(notification) {
  return notification.readAt ? 'Earlier' : 'New';
}

/** Adds a heading to the first notification of each group. */
function addGroupHeadings(notifications) {
  return notifications.map((notification, index) => {
    const title = getGroupTitle(notification);
    const isFirst =
      index === 0 || title !== getGroupTitle(notifications[index - 1]);
    return { ...notification, heading: isFirst ? title : null };
  });
}

function renderNotification({ item }) {
  return (
    <>
      {item.heading && <GroupHeading>{item.heading}</GroupHeading>}
      <NotificationListItem notification={item} />
    </>
  );
}

export function InboxScreen() {
  const query = useNotifications();
  const notifications = query.data ?? [];
  const newestUnreadId = notifications.find(({ readAt }) => !readAt)?.id;
  const isFocused = useIsFocused();
  const isAppActive = useIsAppActive();

  useEffect(() => {
    if (newestUnreadId && isFocused && isAppActive) {
      markNotificationsRead(newestUnreadId);
    }
  }, [newestUnreadId, isFocused, isAppActive]);

  return (
    <DetailScreen>
      <QueryList
        query={query}
        items={addGroupHeadings(notifications)}
        subject="your inbox"
        skeleton={<ListSkeleton isRound />}
        ListHeaderComponent={
          <PageTitle title="Inbox" subtitle="Replies, shows and badges." />
        }
        renderItem={renderNotification}
        empty={
          <EmptyState
            icon={Bell}
            title="All quiet"
            message="Replies, badges and news about your artists' shows arrive here."
            actionText="See what's on"
            onAction={() => openTab('Shows')}
          />
        }
      />
    </DetailScreen>
  );
}
