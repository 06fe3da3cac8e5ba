import type { Task } from '../tasks/task';
import { scrub } from './deleted/scrub';
import { fileTasks } from './files/tasks';
import { housekeeping } from './housekeeping';
import { inboxTasks } from './inbox/tasks';
import { noteTasks } from './notes/tasks';
import { sendEmailTask } from './outgoing/sending';

export const tasks: Task<object>[] = [
  housekeeping,
  scrub,
  sendEmailTask,
  ...fileTasks,
  ...inboxTasks,
  ...noteTasks,
];
