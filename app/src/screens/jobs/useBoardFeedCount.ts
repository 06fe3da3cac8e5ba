import { useAppSelector } from '../../hooks';
import { selectBoardsOn } from '../feeds/selectors';

/** How many job board feeds carry a job that is posted to boards. */
export function useBoardFeedCount(): number {
  return useAppSelector(state => selectBoardsOn(state).length);
}
