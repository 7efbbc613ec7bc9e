import { getStateFromPath } from '@react-navigation/native';
import { useEffect } from 'react';
import { Linking } from 'react-native';
import { createStore } from '../storage/createStore';
import { openScreen } from './actions';

const LINK_PREFIX = 'portside://';

const PATHS_BY_ROUTE_NAME = {
  Album: 'albums/:albumId',
  Artist: 'artists/:artistId',
  Badges: 'badges',
  CrewBoard: 'crews/:artistId',
  CrewThread: 'crews/:artistId/threads/:threadId',
  Inbox: 'inbox',
  MyMoney: 'money',
  Show: 'shows/:showId',
  TalkPost: 'talk/:postId',
};

/** Holds a link until the main navigator is mounted, which can be after sign-in. */
const useLinkStore = createStore(
  { pendingPath: null },
  { survivesSignOut: true },
);

/** Opens the screen for a path such as "shows/12?tab=chat". Ignores an unknown path. */
export function openLinkPath(linkPath) {
  const [route] =
    getStateFromPath(linkPath, { screens: PATHS_BY_ROUTE_NAME })?.routes ?? [];
  if (route && route.name in PATHS_BY_ROUTE_NAME) {
    openScreen(route.name, route.params);
  }
}

function storeLink(url) {
  if (url?.startsWith(LINK_PREFIX)) {
    useLinkStore.setState({ pendingPath: url.slice(LINK_PREFIX.length) });
  }
}

export function useLinkListener() {
  useEffect(() => {
    Linking.getInitialURL().then(storeLink);
    const subscription = Linking.addEventListener('url', ({ url }) =>
      storeLink(url),
    );
    return () => subscription.remove();
  }, []);
}

export function usePendingLink() {
  const pendingPath = useLinkStore(state => state.pendingPath);
  useEffect(() => {
    if (pendingPath) {
      useLinkStore.setState({ pendingPath: null });
      openLinkPath(pendingPath);
    }
  }, [pendingPath]);
}
