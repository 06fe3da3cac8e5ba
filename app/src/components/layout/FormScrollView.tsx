import {
  useCallback,
  useImperativeHandle,
  useRef,
  type ReactElement,
  type Ref,
  type RefObject,
} from 'react';
import {
  ScrollView,
  TextInput,
  type HostInstance,
  type ScrollViewProps,
  type View,
} from 'react-native';
import { spacing } from '../../theme';
import { getScrollDistance } from './getScrollDistance';
import { ScrollIntoViewContext } from './ScrollIntoViewContext';

type Props = ScrollViewProps & { ref?: Ref<ScrollView> };

// Includes the label above a field and the error below it.
const FIELD_MARGIN = spacing.xxl;

/**
 * A `ScrollView` that keeps the focused input visible when the keyboard opens
 * or the input grows. iOS does neither for a multiline input.
 */
export const FormScrollView = ({
  onLayout,
  onContentSizeChange,
  ref,
  ...rest
}: Props): ReactElement => {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const lastTargetRef = useRef<HostInstance>(null);
  useImperativeHandle(ref, () => scrollViewRef.current as ScrollView, []);

  const scrollIntoView = useCallback((element: HostInstance | null) => {
    lastTargetRef.current = element;
    const viewportElement = scrollViewRef.current?.getNativeScrollRef();
    if (!element || !viewportElement || !contentRef.current) {
      return;
    }
    const viewport = viewportElement.getBoundingClientRect();
    const target = element.getBoundingClientRect();
    const distance = getScrollDistance(viewport, {
      top: target.top - FIELD_MARGIN,
      bottom: target.bottom + FIELD_MARGIN,
    });
    if (distance !== 0) {
      const offset =
        viewport.top - contentRef.current.getBoundingClientRect().top;
      scrollViewRef.current?.scrollTo({ y: Math.max(offset + distance, 0) });
    }
  }, []);

  function scrollToFocusedInput(): void {
    if (lastTargetRef.current === TextInput.State.currentlyFocusedInput()) {
      scrollIntoView(lastTargetRef.current);
    }
  }

  return (
    <ScrollIntoViewContext value={scrollIntoView}>
      <ScrollView
        ref={scrollViewRef}
        innerViewRef={contentRef as RefObject<View>}
        onLayout={event => {
          onLayout?.(event);
          scrollToFocusedInput();
        }}
        onContentSizeChange={(width, height) => {
          onContentSizeChange?.(width, height);
          scrollToFocusedInput();
        }}
        {...rest}
      />
    </ScrollIntoViewContext>
  );
};
