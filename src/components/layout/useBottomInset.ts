import { useEffect, useState } from 'react';
import { Keyboard, Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/**
 * How much of the screen's bottom the home bar or the keyboard covers. `KeyboardAvoidingView`
 * would miss a keyboard that is up already, as it is after a search.
 */
export function useBottomInset(): number {
  const { bottom } = useSafeAreaInsets();
  const [keyboard, setKeyboard] = useState(() => Keyboard.metrics()?.height ?? 0);

  useEffect(() => {
    const subscriptions = [
      Keyboard.addListener(
        Platform.OS === 'ios' ? 'keyboardWillShow' : 'keyboardDidShow',
        (event) => setKeyboard(event.endCoordinates.height),
      ),
      Keyboard.addListener('keyboardDidHide', () => setKeyboard(0)),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);

  // Android gives the keyboard's height without the navigation bar, and iOS with the home bar.
  return Platform.OS === 'android' ? bottom + keyboard : Math.max(bottom, keyboard);
}
