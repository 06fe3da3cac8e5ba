import { findOperators, splitAtSpans } from '@deskhand/core';
import type { ReactElement } from 'react';
import type { StyleProp, TextStyle } from 'react-native';
import { Span } from '../../../components';
import { fonts } from '../../../theme';

type Props = { typed: string; operatorStyle?: StyleProp<TextStyle> };

/** A query with its operators in blue, to go inside a text or an input. */
export const QueryText = ({
  typed,
  operatorStyle = fonts.semiBold,
}: Props): ReactElement => (
  <Span>
    {splitAtSpans(typed, findOperators(typed)).map(({ text, marked }, index) =>
      marked ? (
        <Span key={index} color="brandInk" style={operatorStyle}>
          {text}
        </Span>
      ) : (
        text
      ),
    )}
  </Span>
);
