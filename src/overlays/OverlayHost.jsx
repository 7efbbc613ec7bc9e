import { useEffect, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useBackButton } from '../hooks/useBackButton';
import { OverlayContext } from '../hooks/useOverlay';
import {
  closeOverlay,
  removeOverlay,
  selectTopOverlay,
  useOverlayStore,
} from '../navigation/overlayStore';
import { motion } from '../theme/tokens';
import { OVERLAYS } from './registry';

function OverlayLayer({ overlay: { id, name, props, isClosing }, isTop }) {
  const Overlay = OVERLAYS[name]();
  const context = useMemo(
    () => ({ isClosing, close: () => closeOverlay(name) }),
    [isClosing, name],
  );

  useBackButton(context.close, { isEnabled: !isClosing });

  useEffect(() => {
    if (isClosing) {
      const timer = setTimeout(() => removeOverlay(id), motion.exitDurationMs);
      return () => clearTimeout(timer);
    }
  }, [id, isClosing]);

  return (
    <View
      role="dialog"
      aria-modal={isTop}
      aria-hidden={!isTop}
      onAccessibilityEscape={context.close}
      style={[StyleSheet.absoluteFill, isClosing && styles.closing]}
    >
      <OverlayContext value={context}>
        <Overlay {...props} />
      </OverlayContext>
    </View>
  );
}

export function OverlayHost() {
  const overlays = useOverlayStore(state => state.overlays);
  const topOverlay = useOverlayStore(selectTopOverlay);
  return overlays.map(overlay => (
    <OverlayLayer
      key={overlay.id}
      overlay={overlay}
      isTop={overlay === topOverlay}
    />
  ));
}

const styles = StyleSheet.create({ closing: { pointerEvents: 'none' } });
