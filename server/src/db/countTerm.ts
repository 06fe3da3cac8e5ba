import { internals } from './internals';
import { prepared } from './prepared';
import type { Rows } from './tables';
import type { WriteTx } from './writeTx';

const addUses = prepared((db, { agencyId, id, label, uses }: Rows['terms']) =>
  db
    .insertInto('terms')
    .values({ agencyId, id, label, uses })
    .onConflict(conflict =>
      conflict
        .columns(['agencyId', 'id'])
        .doUpdateSet(eb => ({ uses: eb('terms.uses', '+', uses) })),
    ),
);

/** Adds to a term's count in one statement, since a resume brings dozens. The first spelling stays. */
export async function countTerm(
  tx: WriteTx,
  term: Omit<Rows['terms'], 'agencyId'>,
): Promise<void> {
  await addUses(tx[internals].executor, { ...term, agencyId: tx.agency.id });
}
