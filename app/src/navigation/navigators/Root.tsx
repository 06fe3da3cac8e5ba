import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  type Theme,
} from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';
import { SyncEngineProvider } from '../../context/SyncEngineContext';
import { useSession } from '../../context/SessionContext';
import { useTheme } from '../../theme';
import SetUpScreen from '../../screens/auth/SetUpScreen';
import { HomeTabs } from './HomeTabs';
import { linking } from './linking';
import { SignInStack } from './SignInStack';

const keepPageTitle = { enabled: false };

function useNavigationTheme(): Theme {
  const { colors, scheme } = useTheme();
  return useMemo(() => {
    const base = scheme === 'dark' ? DarkTheme : DefaultTheme;
    return {
      ...base,
      colors: {
        ...base.colors,
        background: colors.canvas,
        primary: colors.brand,
      },
    };
  }, [colors, scheme]);
}

/** Sign-in, then setting up an agency, then Home. */
export const Root = (): ReactElement => {
  const theme = useNavigationTheme();
  const { serverUrl, token, membership } = useSession().session;

  if (!token) {
    return (
      <NavigationContainer theme={theme} documentTitle={keepPageTitle}>
        <SignInStack />
      </NavigationContainer>
    );
  }
  if (!membership) {
    return <SetUpScreen />;
  }
  return (
    <SyncEngineProvider
      key={token}
      serverUrl={serverUrl}
      token={token}
      membership={membership}
    >
      <NavigationContainer
        theme={theme}
        documentTitle={keepPageTitle}
        linking={linking}
      >
        <HomeTabs />
      </NavigationContainer>
    </SyncEngineProvider>
  );
};
