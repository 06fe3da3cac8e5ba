import { isEntityName, type Change } from '@deskhand/core';

type Entity = NonNullable<Change['record']>;

/** Every entity in an answer, at any depth, in the shape that the change feed uses. */
export function entitiesIn(answer: unknown): Change[] {
  if (typeof answer !== 'object' || answer === null) {
    return [];
  }
  if (!('entity' in answer && isEntityName(answer.entity))) {
    return Object.values(answer).flatMap(entitiesIn);
  }
  const { overwritten, ...record } = answer as Entity & {
    overwritten?: string[];
  };
  const deleted = 'deletedAt' in record && record.deletedAt;
  return [
    {
      type: record.entity,
      id: record.id,
      version: record.version,
      record: deleted ? null : record,
    },
  ];
}
