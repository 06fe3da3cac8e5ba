import type { Task } from '../tasks/task';
import { scrub } from './deleted/scrub';
import { fileTasks } from './files/tasks';
import { housekeeping } from './housekeeping';
import { importTasks } from './imports/tasks';
import { inboxTasks } from './inbox/tasks';
import { eraseAgency } from './leaving/closeAgency';
import { finishHandOver } from './leaving/handOver';
import { mailInvite } from './members/mailInvite';
import { noteTasks } from './notes/tasks';
import { sendEmailTask } from './outgoing/sending';

export const tasks: Task<object>[] = [
  housekeeping,
  scrub,
  mailInvite,
  finishHandOver,
  eraseAgency,
  sendEmailTask,
  ...fileTasks,
  ...importTasks,
  ...inboxTasks,
  ...noteTasks,
];
