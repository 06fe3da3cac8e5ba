import { useContext } from 'react';
import { StyleSheet } from 'react-native';
import type { Colors } from './colors';
import { CurrentTheme, type Scheme } from './themes';

/** Makes a hook for a themed style sheet, built once per theme and shared by every instance. */
export function makeStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (
    colors: Colors,
  ) => Styles & StyleSheet.NamedStyles<Record<string, unknown>>,
): () => Styles {
  const sheets: Partial<Record<Scheme, Styles>> = {};
  return function useStyles() {
    const { scheme, colors } = useContext(CurrentTheme);
    return (sheets[scheme] ??= StyleSheet.create(build(colors)));
  };
}
