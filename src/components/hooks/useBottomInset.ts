import { useEffect, useState } from 'react';
import { Keyboard, Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** Returns the height that the home indicator or the keyboard covers at the bottom of the screen. */
export function useBottomInset(): number {
  const safeAreaBottom = useSafeAreaInsets().bottom;
  const [keyboardHeight, setKeyboardHeight] = useState(() =>
    Keyboard.isVisible() ? (Keyboard.metrics()?.height ?? 0) : 0,
  );

  useEffect(() => {
    const isIos = Platform.OS === 'ios';
    const subscriptions = [
      Keyboard.addListener(isIos ? 'keyboardWillShow' : 'keyboardDidShow', (event) =>
        setKeyboardHeight(event.endCoordinates.height),
      ),
      Keyboard.addListener(isIos ? 'keyboardWillHide' : 'keyboardDidHide', () =>
        setKeyboardHeight(0),
      ),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);

  // The keyboard height includes the home indicator on iOS and excludes the navigation bar on Android.
  return Platform.OS === 'ios'
    ? Math.max(keyboardHeight, safeAreaBottom)
    : keyboardHeight + safeAreaBottom;
}
