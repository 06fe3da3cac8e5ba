import type { Task } from '../../tasks/task';

export const fileTasks: Task<object>[] = [];
