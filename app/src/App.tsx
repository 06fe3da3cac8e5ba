import './i18n';
import type { ReactElement } from 'react';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { GestureRoot } from './components/layout/GestureRoot';
import { CrashBoundary } from './components/states/CrashBoundary';
import { SessionProvider } from './context/SessionContext';
import { ThemeProvider } from './context/ThemeContext';
import { ToastProvider } from './context/ToastContext';
import { Root } from './navigation/navigators/Root';

const App = (): ReactElement => (
  <GestureRoot>
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <ThemeProvider>
        <CrashBoundary>
          <ToastProvider>
            <SessionProvider>
              <Root />
            </SessionProvider>
          </ToastProvider>
        </CrashBoundary>
      </ThemeProvider>
    </SafeAreaProvider>
  </GestureRoot>
);

export default App;
