import type { Database } from './database';

export type StoredTable = { name: string; columns: string[] };

/**
 * The tables that are alike on both engines, each after those that it points into. That leaves out
 * the full-text index and the list of migrations. The database is asked, so none can be forgotten.
 */
export async function listTables(
  { root, engine }: Database,
  executor = root,
): Promise<StoredTable[]> {
  const { rows: links } = await engine.tableLinks.execute(executor);
  const ordered = new Set<string>();
  const add = (table: string): void => {
    links.forEach(
      ({ name, target }) => name === table && target && add(target),
    );
    ordered.add(table);
  };
  links
    .map(({ name }) => name)
    .filter(name => !name.startsWith('searchTokens'))
    .sort()
    .forEach(add);
  const described = await executor.introspection.getTables();
  return [...ordered].flatMap(name => {
    const columns = described.find(table => table.name === name)?.columns;
    return columns ? { name, columns: columns.map(column => column.name) } : [];
  });
}

export async function hasTable(
  { root, engine }: Database,
  table: string,
  executor = root,
): Promise<boolean> {
  const { rows } = await engine.tableLinks.execute(executor);
  return rows.some(({ name }) => name === table);
}
