import type { Task } from '../../tasks/task';
import { readInBackground } from './reading';

export const readUploadTask: Task<{ fileId: string }> = {
  kind: 'readUpload',
  slots: 2,
  run: (context, { fileId }) => readInBackground(context, fileId),
};

export const removeBytesTask: Task<{ storageKey: string }> = {
  kind: 'removeBytes',
  slots: 1,
  run: ({ services }, { storageKey }) => services.files.remove(storageKey),
};

export const fileTasks: Task<object>[] = [readUploadTask, removeBytesTask];
