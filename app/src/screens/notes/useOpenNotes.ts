import { recordScreens, useScreens } from '../../navigation/useScreens';
import type { NoteTarget } from './useNewNote';

/** Opens a record at its notes. */
export function useOpenNotes(): (target: NoteTarget) => void {
  const { open } = useScreens();
  return ({ recordType, recordId }) =>
    open(recordScreens[recordType], { id: recordId, section: 'notes' });
}
