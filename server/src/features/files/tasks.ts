import type { Task } from '../../tasks/task';
import { readInBackground } from './reading';

export const readUploadTask: Task<{ fileId: string }> = {
  kind: 'readUpload',
  slots: 2,
  run: (context, { fileId }) => readInBackground(context, fileId),
};

export const fileTasks: Task<object>[] = [readUploadTask];
