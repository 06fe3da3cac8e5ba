import { useLayoutEffect, useRef, useState } from 'react';
import {
  Animated,
  PanResponder,
  type GestureResponderHandlers,
} from 'react-native';
import { motion } from '../../theme';

type Drag = { offset: Animated.Value; handlers: GestureResponderHandlers };

const MIN_FLING_DISTANCE = 6;
const CLOSE_DISTANCE = 90;
const CLOSE_VELOCITY = 0.8;

export function useDragToClose(onClose: () => void): Drag {
  const close = useRef(onClose);
  useLayoutEffect(() => {
    close.current = onClose;
  });

  const [drag] = useState(() => {
    const offset = new Animated.Value(0);
    const settle = (): void =>
      Animated.timing(offset, {
        toValue: 0,
        duration: motion.settleMs,
        useNativeDriver: motion.useNativeDriver,
      }).start();
    const { panHandlers } = PanResponder.create({
      // Modal claims any touch that no child claims at its start; children then get no move events.
      onStartShouldSetPanResponder: () => true,
      onPanResponderMove: (_, { dy }) => offset.setValue(Math.max(0, dy)),
      onPanResponderTerminate: settle,
      onPanResponderRelease: (_, { dy, vy }) => {
        const isFling = dy > MIN_FLING_DISTANCE && vy > CLOSE_VELOCITY;
        if (dy > CLOSE_DISTANCE || isFling) {
          close.current();
        }
        // The owner may keep the sheet open, to ask about unsaved changes.
        settle();
      },
    });
    return { offset, handlers: panHandlers };
  });

  return drag;
}
