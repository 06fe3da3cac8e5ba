import type { Note } from '@deskhand/core';
import type { ReactElement, ReactNode } from 'react';
import { Card } from '../../../components';
import { useMentionSeen } from '../useMentionSeen';
import { FollowUpCheck } from './FollowUpCheck';
import { NoteBody } from './NoteBody';

type Props = {
  note: Note;
  /** Drawn above the text. */
  children?: ReactNode;
};

export const NoteCard = ({ note, children }: Props): ReactElement => (
  <Card selected={useMentionSeen(note)}>
    {children}
    {note.body ? <NoteBody note={note} /> : null}
    <FollowUpCheck note={note} />
  </Card>
);
