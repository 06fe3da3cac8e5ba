import { useEffect, useState } from 'react';
import { Keyboard, Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

// Only iOS emits events before the keyboard animates.
const TENSE = Platform.OS === 'ios' ? 'Will' : 'Did';

/** The distance from the window's bottom edge to the keyboard's top edge: 0 while it is closed, and in browsers. */
export function useKeyboardHeight(): number {
  const [height, setHeight] = useState(0);
  const insets = useSafeAreaInsets();

  useEffect(() => {
    const subscriptions = [
      Keyboard.addListener(`keyboard${TENSE}Show`, event =>
        setHeight(event.endCoordinates.height),
      ),
      Keyboard.addListener(`keyboard${TENSE}Hide`, () => setHeight(0)),
    ];
    return () => subscriptions.forEach(subscription => subscription.remove());
  }, []);

  // Android's event excludes the navigation bar.
  return Platform.OS === 'android' && height > 0
    ? height + insets.bottom
    : height;
}
