import { useScreens } from '../../navigation/useScreens';
import type { NoteTarget } from './useNewNote';

const screenOf = {
  candidate: 'Candidate',
  contact: 'Contact',
  client: 'Client',
  job: 'Job',
} as const;

/** Opens a record at its notes. */
export function useOpenNotes(): (target: NoteTarget) => void {
  const { open } = useScreens();
  return ({ recordType, recordId }) =>
    open(screenOf[recordType], { id: recordId, section: 'notes' });
}
