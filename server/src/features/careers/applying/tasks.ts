import type { Task } from '../../../tasks/task';
import { readInBackground } from '../../files/reading';
import { placeApplicant } from './place';
import type { Submission } from './submission';

export const fileApplication: Task<Submission> = {
  kind: 'fileApplication',
  slots: 4,
  run: (context, submission) =>
    readInBackground(context, submission.fileId, (tx, file) =>
      placeApplicant(tx, submission, file),
    ),
};
