import { attachmentsTooLarge, mailLimits } from '@deskhand/core';
import type { AgencyDb } from '../../db/agencyDb';
import { invalid } from '../../errors';
import { getFile } from '../files/service';

export async function checkAttachments(
  db: AgencyDb,
  ids: string[],
): Promise<void> {
  let bytes = 0;
  for (const id of ids) {
    bytes += (await getFile(db, id)).size;
  }
  if (bytes > mailLimits.attachmentBytes) {
    throw invalid('attachmentIds', attachmentsTooLarge);
  }
}
