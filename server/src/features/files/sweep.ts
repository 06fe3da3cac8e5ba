import { dayMs, timeAfter } from '../../clock';
import { readColumnValues } from '../../db/columnValues';
import type { WriteTx } from '../../db/writeTx';
import { extractUuids } from '../../extractUuids';
import { purgeFile } from './purge';

const unattachedLifeMs = 30 * dayMs;

/**
 * A file is attached while it is a candidate's or one of these columns names it. They are
 * found in the schema, so a new table that keeps a file id protects its files unasked.
 */
const attachingColumns =
  /(file|attachment)Ids?$|^newResumes\.id$|^tasks\.payload$/i;

/** Removes what members uploaded and never used. A mailed file goes only with its mail. */
export async function sweepUploads(tx: WriteTx): Promise<void> {
  const uploads = await tx
    .selectFrom('files')
    .select('id')
    .where('candidateId', 'is', null)
    .where('uploadedBy', 'is not', null)
    .where('createdAt', '<=', timeAfter(tx.now, -unattachedLifeMs))
    .execute();
  if (uploads.length === 0) {
    return;
  }
  const unattached = new Set(uploads.map(({ id }) => id));
  for await (const values of readColumnValues(tx, attachingColumns)) {
    values.flatMap(extractUuids).forEach(id => unattached.delete(id));
  }
  for (const file of await tx.findMany('files', unattached)) {
    await purgeFile(tx, file);
  }
}
