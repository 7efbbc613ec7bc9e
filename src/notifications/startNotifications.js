import { refreshMe } from '../api/me';
import { invalidateResources } from '../api/queryClient';
import { navigationRef } from '../navigation/actions';
import { services } from '../services/registry';
import { showBanner } from './bannerStore';
import { NOTIFICATION_KINDS } from './notificationKinds';

function isInboxOpen() {
  return (
    navigationRef.isReady() && navigationRef.getCurrentRoute()?.name === 'Inbox'
  );
}

function handleMessage(notification) {
  const changedResources = NOTIFICATION_KINDS[notification.kind]?.resources;
  invalidateResources(['notifications', ...(changedResources ?? [])]);
  refreshMe();
  if (!isInboxOpen()) {
    showBanner(notification);
  }
}

export function startNotifications() {
  const unsubscribe = services.push.onMessage(handleMessage);
  const unregister = services.push.register();
  return () => {
    unregister();
    unsubscribe();
  };
}
