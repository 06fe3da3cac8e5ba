import { Appearance as SystemAppearance } from 'react-native';
import type { Appearance, Theme } from './themes';

/** Makes what the system draws (keyboard, pickers, share sheet) match the app. */
export function applyAppearance(appearance: Appearance, _theme: Theme): void {
  SystemAppearance.setColorScheme(
    appearance === 'system' ? 'unspecified' : appearance,
  );
}
