import { useEffect, useRef, type ReactElement } from 'react';
import { View } from 'react-native';
import type { TimerBarProps } from './TimerBar';

/** The browser's own animation runs off the main thread, which `Animated` would keep busy for ten seconds. */
export const TimerBar = ({
  endsAt,
  durationMs,
  style,
}: TimerBarProps): ReactElement => {
  const bar = useRef<View & HTMLElement>(null);

  useEffect(() => {
    const leftMs = Math.max(0, endsAt - Date.now());
    const countdown = bar.current?.animate(
      { transform: [`scaleX(${leftMs / durationMs})`, 'scaleX(0)'] },
      { duration: leftMs, fill: 'forwards' },
    );
    return () => countdown?.cancel();
  }, [endsAt, durationMs]);

  return <View ref={bar} style={style} />;
};
