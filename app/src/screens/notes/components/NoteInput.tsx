import type { ReactElement } from 'react';
import { Span, TextEntry, type TextEntryProps } from '../../../components';
import { useAppSelector } from '../../../hooks';
import { selectTeam } from '../../../redux/selectors';
import { MentionSpans } from './MentionSpans';

/** Colours a name once it counts as a mention. A phone's input takes styled text as children. */
export const NoteInput = ({
  value = '',
  ...rest
}: TextEntryProps): ReactElement => (
  <TextEntry multiline {...rest}>
    <Span>
      <MentionSpans body={value} members={useAppSelector(selectTeam)} />
    </Span>
  </TextEntry>
);
