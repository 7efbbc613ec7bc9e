import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';

// Only iOS emits the Will events. KeyboardAvoidingView resizes the app on them.
const VISIBILITY_BY_EVENT = {
  keyboardWillShow: true,
  keyboardDidShow: true,
  keyboardWillHide: false,
  keyboardDidHide: false,
};

export function useIsKeyboardVisible() {
  const [isVisible, setIsVisible] = useState(() => Keyboard.isVisible());

  useEffect(() => {
    const subscriptions = Object.entries(VISIBILITY_BY_EVENT).map(
      ([eventName, value]) =>
        Keyboard.addListener(eventName, () => setIsVisible(value)),
    );
    return () => subscriptions.forEach(subscription => subscription.remove());
  }, []);

  return isVisible;
}
