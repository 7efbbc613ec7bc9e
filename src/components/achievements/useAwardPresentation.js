import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useIsAppActive } from '../../hooks/useIsAppActive';
import { useOverlayStore } from '../../navigation/overlayStore';
import { showNewBadges, useNewBadges } from './newAwards';

/** Presents unseen awards once the calling screen is visible and no overlay is open. */
export function useAwardPresentation() {
  const newBadges = useNewBadges();
  const isFocused = useIsFocused();
  const isAppActive = useIsAppActive();
  const hasOverlay = useOverlayStore(({ overlays }) => overlays.length > 0);
  const isVisible = isFocused && isAppActive && !hasOverlay;

  useEffect(() => {
    if (isVisible && newBadges.length > 0) {
      showNewBadges(newBadges);
    }
  }, [isVisible, newBadges]);
}
