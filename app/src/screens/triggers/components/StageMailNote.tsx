import type { Application, Stage } from '@deskhand/core';
import type { ReactElement } from 'react';
import { MetaItem } from '../../../components';
import { useAppSelector } from '../../../hooks';
import { selectMoveNote } from '../mailNotices';

type Props = { card: Application; stage: Stage };

/** "Interview: sends Interview invite", for moves that are made without the Move sheet. */
export const StageMailNote = ({ card, stage }: Props): ReactElement | null => {
  const note = useAppSelector(
    state => selectMoveNote(state, [card], stage.id)?.spoken,
  );
  return note ? (
    <MetaItem
      icon="email-outline"
      label={`${stage.name}: ${note}`}
      numberOfLines={1}
    />
  ) : null;
};
