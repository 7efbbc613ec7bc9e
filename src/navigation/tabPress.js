import { NavigationRouteContext } from '@react-navigation/native';
import { useContext, useEffect } from 'react';
import { navigationRef, openTab } from './actions';

const listeners = new Set();

/** Opens the tab tabName, or scrolls it to its top if it is already on screen. */
export function handleTabPress(tabName) {
  if (navigationRef.getCurrentRoute().name === tabName) {
    listeners.forEach(listener => listener(tabName));
  } else {
    openTab(tabName);
  }
}

/**
 * Calls scrollToTop when the enclosing tab is pressed again. React Navigation's
 * useScrollToTop needs an event that only a bar inside the navigator can emit.
 */
export function useScrollToTopOnTabPress(scrollToTop) {
  const routeName = useContext(NavigationRouteContext)?.name;
  useEffect(() => {
    const listener = tabName => tabName === routeName && scrollToTop();
    listeners.add(listener);
    return () => listeners.delete(listener);
  }, [routeName, scrollToTop]);
}
