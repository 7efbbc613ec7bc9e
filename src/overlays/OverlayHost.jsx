import { useEffect, useMemo } from 'react';
import { BackHandler, StyleSheet, View } from 'react-native';
import { OverlayContext } from '../hooks/useOverlay';
import {
  closeOverlay,
  removeOverlay,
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

  useEffect(() => {
    if (isClosing) {
      const timer = setTimeout(() => removeOverlay(id), motion.exitDurationMs);
      return () => clearTimeout(timer);
    }
    // Android calls the newest handler first, which is the top overlay's.
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        closeOverlay(name);
        return true;
      },
    );
    return () => subscription.remove();
  }, [id, name, isClosing]);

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
  const topOverlay = overlays.filter(overlay => !overlay.isClosing).pop();
  return overlays.map(overlay => (
    <OverlayLayer
      key={overlay.id}
      overlay={overlay}
      isTop={overlay === topOverlay}
    />
  ));
}

const styles = StyleSheet.create({ closing: { pointerEvents: 'none' } });
