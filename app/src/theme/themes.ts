import { createContext } from 'react';
import { darkColors, lightColors, type Colors } from './colors';

export type Scheme = 'light' | 'dark';
export type Theme = { scheme: Scheme; colors: Colors };

export const appearances = ['system', 'light', 'dark'] as const;
export type Appearance = (typeof appearances)[number];

export const themes: Record<Scheme, Theme> = {
  light: { scheme: 'light', colors: lightColors },
  dark: { scheme: 'dark', colors: darkColors },
};

export const CurrentTheme = createContext(themes.light);
