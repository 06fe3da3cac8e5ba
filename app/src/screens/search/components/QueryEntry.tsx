import type { ReactElement } from 'react';
import { TextEntry, type TextEntryProps } from '../../../components';
import { QueryText } from './QueryText';

/** A phone's input takes styled text as children, in place of a value. */
export const QueryEntry = ({
  value = '',
  ...rest
}: TextEntryProps): ReactElement => (
  <TextEntry {...rest}>
    <QueryText typed={value} />
  </TextEntry>
);
