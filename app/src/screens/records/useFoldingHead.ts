import { useEffect, useMemo, useState } from 'react';
import type { ScrollViewProps } from 'react-native';
import { useKeyboardHeight } from '../../components';

/** Props for the list or scroll view of a section, which let it fold the head. */
export type SectionScroll = Pick<
  ScrollViewProps,
  'onScroll' | 'scrollEventThrottle'
>;

export type FoldingHead = {
  folded: boolean;
  /** The height when unfolded; 0 until it has been laid out. */
  height: number;
  scroll: SectionScroll;
  onMeasured(height: number): void;
};

const foldAfter = 24;

/** The head gives way to a section that is scrolled, and to the keyboard. */
export function useFoldingHead(section: string): FoldingHead {
  const [height, setHeight] = useState(0);
  const [scrolled, setScrolled] = useState(false);
  const typing = useKeyboardHeight() > 0;

  // Each section opens at its top.
  useEffect(() => setScrolled(false), [section]);

  const scroll = useMemo<SectionScroll>(
    () => ({
      scrollEventThrottle: 32,
      onScroll({
        nativeEvent: { contentOffset, contentSize, layoutMeasurement },
      }) {
        // Content that would fit once folded would spring back to the top, and unfold the head again.
        const overflow = contentSize.height - layoutMeasurement.height - height;
        if (contentOffset.y <= 0) {
          setScrolled(false);
        } else if (Math.min(contentOffset.y, overflow) > foldAfter) {
          setScrolled(true);
        }
      },
    }),
    [height],
  );

  return {
    folded: scrolled || typing,
    height,
    scroll,
    onMeasured: setHeight,
  };
}
