import { useDeferredValue, type ReactNode } from 'react';
import { View } from 'react-native';

type Props = {
  /** Read on the first render only. */
  isVisible: boolean;
  /** Height to reserve until `children` mount. */
  placeholderHeight?: number;
  children: ReactNode;
};

/** Mounts off-screen `children` in a background render, which cannot delay a frame or a tap. */
export const DeferredMount = ({
  isVisible,
  placeholderHeight,
  children,
}: Props): ReactNode => {
  const isMounted = useDeferredValue(true, isVisible);
  return isMounted ? children : <View style={{ height: placeholderHeight }} />;
};
