import type { Application } from '@deskhand/core';
import { useCallback, useRef, useState } from 'react';
import type { ViewProps, ViewStyle } from 'react-native';
import { usePanGesture } from 'react-native-gesture-handler';
import { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';

type Drag = { card: Application; overIndex: number };

export type CardDrag = {
  drag: Drag | undefined;
  gesture: ReturnType<typeof usePanGesture>;
  /** For the row of lanes. */
  rowProps: ViewProps;
  ghostStyle: ReturnType<typeof useAnimatedStyle<ViewStyle>>;
  /** A card reports the press that may become a drag, so the board needs one gesture and not one for each card. */
  grab(card: Application): void;
  /** Browsers end a drag with a click on the card, which is not a tap. */
  wasDragged(): boolean;
};

const dragAfter = 8;
const gripFromTop = 40;

export function useCardDrag(
  laneCount: number,
  onDrop: (card: Application, laneIndex: number) => void,
): CardDrag {
  const [drag, setDrag] = useState<Drag>();
  const size = useRef({ width: 0, height: 0 });
  const grabbed = useRef<Application>(undefined);
  const dragged = useRef(false);
  const ghost = useSharedValue({ x: 0, y: 0, width: 0 });

  /** Off the board there is no lane, so letting go there moves nothing. */
  const laneAt = ({ x, y }: { x: number; y: number }): number =>
    y < 0 || y > size.current.height
      ? -1
      : Math.floor((x / size.current.width) * laneCount);

  const follow = (point: { x: number; y: number }): void => {
    const card = grabbed.current;
    if (card) {
      const width = size.current.width / laneCount;
      const overIndex = laneAt(point);
      dragged.current = true;
      ghost.set({ x: point.x - width / 2, y: point.y - gripFromTop, width });
      setDrag(current =>
        current?.overIndex === overIndex ? current : { card, overIndex },
      );
    }
  };

  const gesture = usePanGesture({
    runOnJS: true,
    activeOffsetX: [-dragAfter, dragAfter],
    onActivate: follow,
    onUpdate: follow,
    onDeactivate(event) {
      setDrag(undefined);
      if (grabbed.current && !event.canceled) {
        onDrop(grabbed.current, laneAt(event));
      }
    },
  });

  return {
    drag,
    gesture,
    rowProps: {
      onLayout: ({ nativeEvent }) => (size.current = nativeEvent.layout),
      onStartShouldSetResponderCapture() {
        grabbed.current = undefined;
        dragged.current = false;
        return false;
      },
    },
    ghostStyle: useAnimatedStyle<ViewStyle>(() => {
      const { x, y, width } = ghost.get();
      return {
        width,
        transform: [{ translateX: x }, { translateY: y }, { rotate: '2deg' }],
      };
    }),
    grab: useCallback(card => void (grabbed.current = card), []),
    wasDragged: useCallback(() => {
      const was = dragged.current;
      dragged.current = false;
      return was;
    }, []),
  };
}
