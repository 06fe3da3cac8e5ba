import type { RecordType, SearchableRecord } from '@deskhand/core';
import type { AgencyDb } from '../../db/agencyDb';
import type { RecordRow } from './lookup';

export function toSearchable(
  type: RecordType,
  row: RecordRow,
): SearchableRecord {
  return { entity: type, ...row } as SearchableRecord;
}

export function resumeFileIdOf(record: SearchableRecord): string | null {
  return record.entity === 'candidate' ? record.resumeFileId : null;
}

export async function findResumeText(
  db: AgencyDb,
  record: SearchableRecord,
): Promise<string | null> {
  const fileId = resumeFileIdOf(record);
  const read = fileId ? await db.find('fileTexts', fileId) : undefined;
  return read?.text ?? null;
}
