import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  createContext,
  useContext,
  useEffect,
  useMemo,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import { applyAppearance } from '../theme/applyAppearance';
import {
  appearances,
  CurrentTheme,
  themes,
  type Appearance,
} from '../theme/themes';

type AppearanceSetting = {
  appearance: Appearance;
  setAppearance: (appearance: Appearance) => void;
};

const STORAGE_KEY = 'deskhand.appearance';

const AppearanceContext = createContext<AppearanceSetting | null>(null);

function useStoredAppearance(): AppearanceSetting {
  const [appearance, setAppearance] = useState<Appearance>('system');

  useEffect(() => {
    AsyncStorage.getItem(STORAGE_KEY).then(stored => {
      const remembered = appearances.find(known => known === stored);
      if (remembered) {
        setAppearance(remembered);
      }
    }, console.warn);
  }, []);

  return useMemo(
    () => ({
      appearance,
      setAppearance: chosen => {
        setAppearance(chosen);
        AsyncStorage.setItem(STORAGE_KEY, chosen).catch(console.warn);
      },
    }),
    [appearance],
  );
}

export const ThemeProvider = ({
  children,
}: PropsWithChildren): ReactElement => {
  const setting = useStoredAppearance();
  const { appearance } = setting;
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const theme = themes[appearance === 'system' ? systemScheme : appearance];

  useEffect(() => applyAppearance(appearance, theme), [appearance, theme]);

  return (
    <AppearanceContext value={setting}>
      <StatusBar
        barStyle={theme.scheme === 'dark' ? 'light-content' : 'dark-content'}
      />
      <CurrentTheme value={theme}>{children}</CurrentTheme>
    </AppearanceContext>
  );
};

/** The remembered choice between System, Light and Dark. */
export function useAppearance(): AppearanceSetting {
  const setting = useContext(AppearanceContext);
  if (!setting) {
    throw new Error('useAppearance needs a ThemeProvider above it.');
  }
  return setting;
}
