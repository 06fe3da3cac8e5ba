import type { Download, MemberContext } from '../../http/handlers';
import { logActivity, type NewActivity } from '../records/activityLog';

// A write's result is kept for repeats of the request, which an export must not be.
const nothingToKeep: Download = {
  name: '',
  mime: '',
  content: Buffer.alloc(0),
};

export async function logExport(
  { write }: Pick<MemberContext<Download>, 'write'>,
  entry: Partial<NewActivity>,
): Promise<void> {
  await write(async tx => {
    await logActivity(tx, {
      kind: 'records_exported',
      recordType: null,
      recordId: null,
      ...entry,
    });
    return nothingToKeep;
  });
}
