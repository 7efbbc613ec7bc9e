import { createStore } from '../storage/createStore';

/** The notification that NotificationBanner shows, or null. */
export const useBannerStore = createStore({ notification: null });

export function showBanner(notification) {
  useBannerStore.setState({ notification });
}

export function hideBanner() {
  useBannerStore.setState({ notification: null });
}
