import { createContext, useContext } from 'react';

export const OverlayContext = createContext(null);

/** Returns { isClosing, close } of the enclosing overlay. */
export function useOverlay() {
  return useContext(OverlayContext);
}
