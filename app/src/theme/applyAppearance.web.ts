import type { Appearance, Theme } from './themes';

/** Makes what the browser draws (page, scroll bars, focus ring) match the app. */
export function applyAppearance(_appearance: Appearance, theme: Theme): void {
  const { style } = document.documentElement;
  style.setProperty('color-scheme', theme.scheme);
  style.setProperty('--canvas', theme.colors.canvas);
  style.setProperty('--focus-ring', theme.colors.brand);
}
