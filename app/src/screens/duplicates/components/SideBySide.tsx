import { Fragment, type ReactElement, type ReactNode } from 'react';
import { Columns } from '../../../components';
import { spacing } from '../../../theme';
import { sides, type Pair } from '../pair';

type Props = { children: (side: keyof Pair) => ReactNode };

export const SideBySide = ({ children }: Props): ReactElement => (
  <Columns gap={spacing.sm}>
    {sides.map(side => (
      <Fragment key={side}>{children(side)}</Fragment>
    ))}
  </Columns>
);
