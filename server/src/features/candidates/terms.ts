import { termFields, type QueryOf } from '@deskhand/core';
import type { AgencyDb } from '../../db/agencyDb';
import { countTerm } from '../../db/countTerm';
import type { Rows } from '../../db/tables';
import type { WriteTx } from '../../db/writeTx';

const termId = (field: string, label: string): string =>
  `${field}:${label.toLowerCase()}`;

function termsOf(candidate?: Rows['candidates']): Map<string, string> {
  if (!candidate || candidate.deletedAt) {
    return new Map();
  }
  return new Map(
    termFields.flatMap(field =>
      candidate[field].map(label => [termId(field, label), label] as const),
    ),
  );
}

/** Counts who has each skill and tag, so that completing one reads no candidates. */
export async function recountTerms(
  tx: WriteTx,
  candidate: Rows['candidates'],
  before: Rows['candidates'] | undefined,
): Promise<void> {
  const dropped = termsOf(before);
  for (const [id, label] of termsOf(candidate)) {
    if (!dropped.delete(id)) {
      await countTerm(tx, { id, label, uses: 1 });
    }
  }
  for (const term of await tx.findMany('terms', dropped.keys())) {
    await (term.uses > 1
      ? tx.update('terms', term, { uses: term.uses - 1 })
      : tx.remove('terms', term.id));
  }
}

export function listTerms(
  db: AgencyDb,
  { field, q = '', limit }: QueryOf<'listTerms'>,
): Promise<Rows['terms'][]> {
  const prefix = termId(field, q);
  return db
    .selectFrom('terms')
    .selectAll()
    .where('id', '>=', prefix)
    .where('id', '<', `${prefix}\u{10FFFF}`)
    .orderBy('uses', 'desc')
    .orderBy('id')
    .limit(limit)
    .execute();
}
