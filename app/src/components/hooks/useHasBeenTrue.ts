import { useState } from 'react';

/** Stays true once `value` has been true. Use it to mount a sheet on first use and keep it for its exit animation. */
export function useHasBeenTrue(value: boolean): boolean {
  const [hasBeenTrue, setHasBeenTrue] = useState(value);
  if (value && !hasBeenTrue) {
    setHasBeenTrue(true);
  }
  return hasBeenTrue;
}
