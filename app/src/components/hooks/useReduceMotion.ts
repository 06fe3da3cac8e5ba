import { useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

// The system answers asynchronously; its last answer makes a first frame right.
let lastKnown = false;

export function useReduceMotion(): boolean {
  const [reduced, setReduced] = useState(lastKnown);

  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then(enabled => {
      lastKnown = enabled;
      if (enabled !== reduced) {
        setReduced(enabled);
      }
    });
  }, [reduced]);

  return reduced;
}
