import { useLayoutEffect, useRef } from 'react';
import type * as Phone from './useScrollAnchor';

// react-native-web has no maintainVisibleContentPosition.
export const useScrollAnchor: typeof Phone.useScrollAnchor = ({
  list,
  scrolledTo,
  cards,
  placeOf,
}) => {
  const drawn = useRef({ cards, placeOf });

  useLayoutEffect(() => {
    const before = drawn.current;
    drawn.current = { cards, placeOf };
    if (scrolledTo.current <= 0) {
      return;
    }
    const indexes = new Map(cards.map(({ id }, index) => [id, index]));
    for (const [oldIndex, { id }] of before.cards.entries()) {
      const index = indexes.get(id);
      if (
        index !== undefined &&
        before.placeOf(oldIndex + 1).offset > scrolledTo.current
      ) {
        const shift = placeOf(index).offset - before.placeOf(oldIndex).offset;
        if (shift !== 0) {
          scrolledTo.current += shift;
          list.current?.scrollToOffset({
            offset: scrolledTo.current,
            animated: false,
          });
        }
        return;
      }
    }
  }, [list, scrolledTo, cards, placeOf]);

  return {};
};
