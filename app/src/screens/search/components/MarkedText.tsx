import { markMatches, type SearchQuery, type WordField } from '@deskhand/core';
import type { ReactElement } from 'react';
import { Span } from '../../../components';

type Props = { query: SearchQuery; field: WordField; text: string };

/** A field with the query's matches marked, to go inside a text. */
export const MarkedText = ({ query, field, text }: Props): ReactElement => (
  <>
    {markMatches(query, field, text).map((part, index) =>
      part.marked ? (
        <Span key={index} highlighted>
          {part.text}
        </Span>
      ) : (
        part.text
      ),
    )}
  </>
);
