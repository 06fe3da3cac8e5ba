import type { TaskContext } from '../../tasks/task';

export async function purgeDeletedRecords(
  _context: TaskContext,
): Promise<void> {}
