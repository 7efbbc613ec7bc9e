import {
  createNavigationContainerRef,
  StackActions,
} from '@react-navigation/native';
import { Keyboard } from 'react-native';
import { closeAllOverlays } from './overlayStore';

export const navigationRef = createNavigationContainerRef();

function isCurrentRoute(name, params) {
  const route = navigationRef.getCurrentRoute();
  return (
    route.name === name &&
    JSON.stringify(route.params) === JSON.stringify(params)
  );
}

/** Pushes a detail screen from anywhere, overlays included. A double tap pushes one. */
export function openScreen(name, params) {
  Keyboard.dismiss();
  closeAllOverlays();
  if (!isCurrentRoute(name, params)) {
    navigationRef.dispatch(StackActions.push(name, params));
  }
}

export function openTab(name, params) {
  closeAllOverlays();
  navigationRef.navigate('Tabs', { screen: name, params }, { pop: true });
}
