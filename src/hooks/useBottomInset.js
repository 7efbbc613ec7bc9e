import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStore } from '../storage/createStore';
import { useIsKeyboardVisible } from './useIsKeyboardVisible';

/** The measured height of the mini player and tab bar, or 0 while they are hidden. */
export const useBottomBarsStore = createStore({ height: 0 });

/** Returns the home indicator's height, or 0 while the keyboard covers it. */
export function useSafeBottomInset() {
  const { bottom } = useSafeAreaInsets();
  return useIsKeyboardVisible() ? 0 : bottom;
}

/** Returns the height at the bottom of the screen that content must clear. */
export function useBottomInset() {
  const barsHeight = useBottomBarsStore(state => state.height);
  return Math.max(barsHeight, useSafeBottomInset());
}
