import type { MigrationDb } from './columns';

export async function up(_db: MigrationDb): Promise<void> {}
