import type { ReactElement } from 'react';
import { Span } from '../../components';

type Props = {
  /** Holds `[name]` for a plain value and `[*name]` for a bold one. */
  pattern: string;
  values: Record<string, string | null | undefined>;
};

/** Fills the values in after splitting the pattern, so that nothing in a name is read as markup. */
export const Sentence = ({ pattern, values }: Props): ReactElement => (
  <>
    {pattern.split(/\[(\*?\w+)\]/).map((part, index) => {
      if (index % 2 === 0) {
        return part;
      }
      return part.startsWith('*') ? (
        <Span key={index} bold>
          {values[part.slice(1)]}
        </Span>
      ) : (
        values[part]
      );
    })}
  </>
);
