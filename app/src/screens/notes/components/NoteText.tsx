import type { Note } from '@deskhand/core';
import type { ReactElement } from 'react';
import type { TextProps } from 'react-native';
import { Span, Text } from '../../../components';
import { useAppSelector } from '../../../hooks';
import { splitAtMentions } from '../mentionText';

type Props = Pick<Note, 'body' | 'mentions'> &
  Pick<TextProps, 'numberOfLines' | 'selectable'>;

export const NoteText = ({ body, mentions, ...text }: Props): ReactElement => {
  const members = useAppSelector(state => state.cache.member);
  const mentioned = mentions.flatMap(id => members[id] ?? []);
  return (
    <Text {...text}>
      {splitAtMentions(body, mentioned).map((run, index) =>
        run.name ? (
          <Span key={index} bold color="brandInk">
            {run.text}
          </Span>
        ) : (
          run.text
        ),
      )}
    </Text>
  );
};
