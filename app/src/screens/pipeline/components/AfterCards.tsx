import { useDeferredValue, type ReactNode } from 'react';

type Props = {
  /** A change in this shows at once, because it alters the layout or answers a tap. */
  mode: string;
  children: ReactNode;
};

/** Updates what surrounds the board a frame late, so that a moved card is drawn first. */
export const AfterCards = (props: Props): ReactNode => {
  const earlier = useDeferredValue(props);
  return (earlier.mode === props.mode ? earlier : props).children;
};
