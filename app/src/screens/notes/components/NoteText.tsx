import type { Note } from '@deskhand/core';
import type { ReactElement } from 'react';
import type { TextProps } from 'react-native';
import { Text } from '../../../components';
import { useAppSelector } from '../../../hooks';
import { MentionSpans } from './MentionSpans';

type Props = Pick<Note, 'body' | 'mentions'> &
  Pick<TextProps, 'numberOfLines' | 'selectable'>;

export const NoteText = ({ body, mentions, ...text }: Props): ReactElement => {
  const members = useAppSelector(state => state.cache.member);
  return (
    <Text {...text}>
      <MentionSpans
        body={body}
        members={mentions.flatMap(id => members[id] ?? [])}
      />
    </Text>
  );
};
