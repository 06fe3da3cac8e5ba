import { Readable } from 'node:stream';
import { fullName, type PersonType } from '@deskhand/core';
import { asFileName, zipStream } from '../../files/zipStream';
import type { Download, MemberContext } from '../../http/handlers';
import { logExport } from '../exports/logExport';
import { getHeldRecord } from '../records/lookup';
import { getExportPath, readPersonalData } from './personalData';

export async function exportPerson(
  { db, write, services }: MemberContext<Download>,
  type: PersonType,
  id: string,
): Promise<Download> {
  const person = await getHeldRecord(db, type, id);
  const { documents, files } = await readPersonalData(db, type, person);
  await logExport(
    { write },
    { kind: 'record_exported', recordType: type, recordId: person.id },
  );
  return {
    name: `${asFileName(fullName(person))}.zip`,
    mime: 'application/zip',
    content: zipStream([
      ...Object.entries(documents).map(([name, document]) => ({
        path: `${name}.json`,
        open: () =>
          Readable.from(Buffer.from(JSON.stringify(document, null, 2))),
      })),
      ...files.map(file => ({
        path: getExportPath(file),
        open: () => services.files.stream(file.storageKey),
      })),
    ]),
  };
}
