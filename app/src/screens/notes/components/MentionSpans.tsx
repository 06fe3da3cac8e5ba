import type { Member } from '@deskhand/core';
import type { ReactNode } from 'react';
import type { StyleProp, TextStyle } from 'react-native';
import { Span } from '../../../components';
import { fonts } from '../../../theme';
import { splitAtMentions } from '../mentionText';

type Props = {
  body: string;
  members: Member[];
  mentionStyle?: StyleProp<TextStyle>;
};

/** A note's words, with its mentions of these members in blue. */
export const MentionSpans = ({
  body,
  members,
  mentionStyle = fonts.semiBold,
}: Props): ReactNode =>
  splitAtMentions(body, members).map((run, index) =>
    run.name ? (
      <Span key={index} color="brandInk" style={mentionStyle}>
        {run.text}
      </Span>
    ) : (
      run.text
    ),
  );
