import { createContext } from 'react';
import type { HostInstance } from 'react-native';

/** Scrolls the nearest `FormScrollView` to `element`. Null outside one, and in browsers. */
export const ScrollIntoViewContext = createContext<
  ((element: HostInstance | null) => void) | null
>(null);
