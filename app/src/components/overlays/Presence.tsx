import {
  useEffect,
  useLayoutEffect,
  useRef,
  useState,
  type ReactNode,
} from 'react';
import { Platform } from 'react-native';
import { motion } from '../../theme';

type Render = (leaving: boolean) => ReactNode;
type Props = { visible: boolean; children: Render };

// A browser's dialog traps focus until it is gone, so there it goes at once.
const LINGERS = Platform.OS !== 'web';

/** Mounts an overlay only while it is needed, and holds its last content while it leaves. */
export const Presence = ({ visible, children }: Props): ReactNode => {
  const [present, setPresent] = useState(false);
  const lastShown = useRef(children);
  const leaving = present && !visible;

  if (LINGERS && visible && !present) {
    setPresent(true);
  }

  useLayoutEffect(() => {
    if (visible) {
      lastShown.current = children;
    }
  });

  useEffect(() => {
    const timer = leaving
      ? setTimeout(() => setPresent(false), motion.exitMs)
      : undefined;
    return () => clearTimeout(timer);
  }, [leaving]);

  return visible ? children(false) : leaving && lastShown.current(true);
};
