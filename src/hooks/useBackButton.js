import { useEffect } from 'react';
import { BackHandler } from 'react-native';

/**
 * Calls onBack in place of Android's default back action. Android calls the
 * newest handler, so onBack must be stable if another can be added after it.
 */
export function useBackButton(onBack, { isEnabled = true } = {}) {
  useEffect(() => {
    if (isEnabled) {
      const subscription = BackHandler.addEventListener(
        'hardwareBackPress',
        () => {
          onBack();
          return true;
        },
      );
      return () => subscription.remove();
    }
  }, [onBack, isEnabled]);
}
