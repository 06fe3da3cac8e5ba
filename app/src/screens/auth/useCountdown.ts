import { useEffect, useState } from 'react';

/** The seconds left, and a way to start again. It goes by the clock, since timers stop while the user reads their mail. */
export function useCountdown(seconds: number): [number, () => void] {
  const [startedAt, setStartedAt] = useState(Date.now);
  const [now, setNow] = useState(startedAt);
  const left = Math.max(
    seconds - Math.max(Math.floor((now - startedAt) / 1000), 0),
    0,
  );
  const running = left > 0;

  useEffect(() => {
    const timer = running
      ? setInterval(() => setNow(Date.now()), 1000)
      : undefined;
    return () => clearInterval(timer);
  }, [running]);

  return [left, () => setStartedAt(Date.now())];
}
