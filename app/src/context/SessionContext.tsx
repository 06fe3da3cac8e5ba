import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useMemo,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { StartUp } from '../components/states/StartUp';
import {
  loadSession,
  saveSession,
  type Session,
} from '../services/session/savedSession';

type SessionState = Session & { wasSignedOut?: boolean };

type SessionControls = {
  session: SessionState;
  changeSession(session: SessionState): void;
};

const SessionContext = createContext<SessionControls | null>(null);

export const SessionProvider = ({
  children,
}: PropsWithChildren): ReactElement => {
  const [session, setSession] = useState<SessionState | 'loading' | 'failed'>(
    'loading',
  );

  const load = useCallback(() => {
    loadSession().then(setSession, () => setSession('failed'));
  }, []);
  useEffect(load, [load]);

  const changeSession = useCallback((next: SessionState) => {
    const { wasSignedOut, ...kept } = next;
    setSession(next);
    // If it cannot be saved, the session still lasts until the app closes.
    saveSession(kept).catch(console.warn);
  }, []);

  const controls = useMemo(
    () => (typeof session === 'object' ? { session, changeSession } : null),
    [session, changeSession],
  );

  return controls ? (
    <SessionContext value={controls}>{children}</SessionContext>
  ) : (
    <StartUp failed={session === 'failed'} onRetry={load} />
  );
};

export function useSession(): SessionControls {
  const controls = useContext(SessionContext);
  if (!controls) {
    throw new Error('useSession needs a SessionProvider above it.');
  }
  return controls;
}
