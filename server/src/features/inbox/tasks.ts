import type { Task } from '../../tasks/task';

export const inboxTasks: Task<object>[] = [];
