import {
  useCallback,
  useLayoutEffect,
  useRef,
  useState,
  type RefObject,
} from 'react';
import {
  useWindowDimensions,
  type ScrollView,
  type ScrollViewProps,
} from 'react-native';
import { useLargeText, useReduceMotion } from '../../components';
import { spacing } from '../../theme';
import type { BoardState } from './useBoard';

const fullLaneWidth = 280;
const leastPeek = 24;

type LaneScroll = {
  laneWidth: number;
  scrollProps: ScrollViewProps & { ref: RefObject<ScrollView | null> };
};

/** Keeps a phone's sideways scroll and the board's current lane in step, whichever of them changes. */
export function useLaneScroll({
  laneIndex,
  setLaneIndex,
}: BoardState): LaneScroll {
  const { width } = useWindowDimensions();
  const animated = !useReduceMotion();
  const room = width - 2 * spacing.gutter;
  const laneWidth = useLargeText()
    ? room
    : Math.min(fullLaneWidth, room - leastPeek);
  const step = laneWidth + spacing.gutter;

  const ref = useRef<ScrollView>(null);
  const [contentOffset] = useState({ x: laneIndex * step, y: 0 });
  // Unknown until the opening scroll, which the first lane does not need.
  const inView = useRef(laneIndex === 0 ? 0 : undefined);
  // Lanes that pass by on the way to a chosen one do not become current.
  const heading = useRef<number>(undefined);

  useLayoutEffect(() => {
    if (inView.current !== laneIndex) {
      const opening = inView.current === undefined;
      inView.current ??= laneIndex;
      heading.current = opening ? undefined : laneIndex;
      ref.current?.scrollTo({
        x: laneIndex * step,
        animated: animated && !opening,
      });
    }
  }, [laneIndex, step, animated]);

  const takeOver = useCallback(() => (heading.current = undefined), []);

  return {
    laneWidth,
    scrollProps: {
      ref,
      contentOffset,
      contentContainerStyle: { paddingRight: width - step },
      // Browsers snap to each lane by `pagingEnabled`; on phones the interval overrides it.
      pagingEnabled: true,
      snapToInterval: step,
      disableIntervalMomentum: true,
      decelerationRate: 'fast',
      scrollEventThrottle: 32,
      onTouchStart: takeOver,
      onScroll({ nativeEvent }) {
        const index = Math.max(
          Math.round(nativeEvent.contentOffset.x / step),
          0,
        );
        inView.current = index;
        if ((heading.current ?? index) === index) {
          takeOver();
          setLaneIndex(index);
        }
      },
    },
  };
}
