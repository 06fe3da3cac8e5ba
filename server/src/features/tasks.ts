import type { Task } from '../tasks/task';
import { fileApplication } from './careers/applying/tasks';
import { scrub } from './deleted/scrub';
import { deliverWebhook } from './feeds/webhooks/tasks';
import { fileTasks } from './files/tasks';
import { housekeeping } from './housekeeping';
import { importTasks } from './imports/tasks';
import { inboxTasks } from './inbox/tasks';
import { eraseAgency } from './offboarding/closeAgency';
import { finishHandOver } from './offboarding/handOver';
import { mailInvite } from './members/mailInvite';
import { noteTasks } from './notes/tasks';
import { sendEmailTask } from './outgoing/sending';
import { resumeTriggerMail } from './triggers/resuming';

export const tasks: Task<object>[] = [
  housekeeping,
  scrub,
  mailInvite,
  finishHandOver,
  eraseAgency,
  sendEmailTask,
  resumeTriggerMail,
  fileApplication,
  deliverWebhook,
  ...fileTasks,
  ...importTasks,
  ...inboxTasks,
  ...noteTasks,
];
