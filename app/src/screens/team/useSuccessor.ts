import type { Member } from '@deskhand/core';
import { useState } from 'react';
import { useAppSelector } from '../../hooks';
import { selectMe, selectTeam } from '../../redux/selectors';

export type Successor = {
  /** Everyone who would stay. */
  teammates: Member[];
  leavesNoManager: boolean;
  id: string | undefined;
  choose(id: string): void;
};

/** The member who is assigned the records of `leaverId`. Defaults to the member removing them, or else a manager. */
export function useSuccessor(leaverId: string): Successor {
  const me = useAppSelector(selectMe);
  const teammates = useAppSelector(selectTeam).filter(
    ({ id }) => id !== leaverId,
  );
  const [chosenId, choose] = useState(me.id);
  const manager = teammates.find(({ role }) => role === 'manager');
  const heir = teammates.find(({ id }) => id === chosenId) ?? manager;
  return { teammates, leavesNoManager: !manager, id: heir?.id, choose };
}
