import { Keyboard } from 'react-native';
import { createStore } from '../storage/createStore';
import { hideSnackbar } from '../utils/snackbar';

/** The open overlays, bottom first. Each is { id, name, props, isClosing }. */
export const useOverlayStore = createStore({ overlays: [] });

let nextOverlayId = 1;

export function selectTopOverlay({ overlays }) {
  return overlays.filter(overlay => !overlay.isClosing).pop();
}

export function useHasOverlay() {
  return useOverlayStore(state => selectTopOverlay(state) !== undefined);
}

/** Opens the overlay that overlays/registry.js lists as name, unless it is open. */
export function openOverlay(name, props = {}) {
  const { overlays } = useOverlayStore.getState();
  if (overlays.some(overlay => overlay.name === name && !overlay.isClosing)) {
    return;
  }
  // Both would cover the overlay's lowest controls.
  Keyboard.dismiss();
  hideSnackbar();
  const overlay = { id: nextOverlayId++, name, props, isClosing: false };
  useOverlayStore.setState({ overlays: [...overlays, overlay] });
}

function closeMatchingOverlays(isMatch) {
  useOverlayStore.setState(({ overlays }) => ({
    overlays: overlays.map(overlay =>
      isMatch(overlay) ? { ...overlay, isClosing: true } : overlay,
    ),
  }));
}

export function closeOverlay(name) {
  closeMatchingOverlays(overlay => overlay.name === name);
}

export function closeAllOverlays() {
  closeMatchingOverlays(() => true);
}

export function removeOverlay(id) {
  useOverlayStore.setState(({ overlays }) => ({
    overlays: overlays.filter(overlay => overlay.id !== id),
  }));
}

/** Unlike closeAllOverlays, it unmounts them without their exit transition. */
export function removeAllOverlays() {
  useOverlayStore.setState({ overlays: [] });
}
