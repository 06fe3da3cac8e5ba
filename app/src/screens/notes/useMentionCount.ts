import { useAppSelector } from '../../hooks';
import { selectUnreadMentions } from '../../redux/noteSelectors';
import { useNotesForMe } from './useNotesForMe';

export function useMentionCount(): number {
  useNotesForMe();
  return useAppSelector(state => selectUnreadMentions(state).length);
}
