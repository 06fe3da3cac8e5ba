import type { Compilable, CompiledQuery } from 'kysely';
import type { Unscoped } from './database';

const marker = '\u0000';

export type Prepared<Values, Row> = (
  executor: Unscoped,
  values: Values,
) => Promise<Row[]>;

/**
 * A query that is built and compiled once, for paths where building costs more than running.
 * `build` gets stand-ins for the values, so it may pass them to the query but not look at them.
 */
export function prepared<Values extends object, Row>(
  build: (executor: Unscoped, values: Values) => Compilable<Row>,
): Prepared<Values, Row> {
  let compiled: CompiledQuery<Row> | undefined;
  let names: (keyof Values | undefined)[] = [];
  return async (executor, values) => {
    if (!compiled) {
      const standIns = new Proxy(
        {},
        { get: (_target, name) => marker + String(name) },
      );
      compiled = build(executor, standIns as Values).compile();
      names = compiled.parameters.map(value =>
        typeof value === 'string' && value.startsWith(marker)
          ? (value.slice(1) as keyof Values)
          : undefined,
      );
    }
    const parameters = compiled.parameters.map((constant, index) => {
      const name = names[index];
      return name === undefined ? constant : values[name];
    });
    return (await executor.executeQuery<Row>({ ...compiled, parameters })).rows;
  };
}
