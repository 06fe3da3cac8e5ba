import { Readable } from 'node:stream';
import { fullName, type PersonType } from '@deskhand/core';
import type { AgencyDb } from '../../db/agencyDb';
import type { FileStore } from '../../files/fileStore';
import { asFileName, zipStream } from '../../files/zipStream';
import type { Download } from '../../http/handlers';
import { pathOf, readDossier } from './dossier';
import { getHeldPerson } from './person';

export async function exportPerson(
  db: AgencyDb,
  store: FileStore,
  type: PersonType,
  id: string,
): Promise<Download> {
  const person = await getHeldPerson(db, type, id);
  const { documents, files } = await readDossier(db, type, person);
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
        path: pathOf(file),
        open: () => store.stream(file.storageKey),
      })),
    ]),
  };
}
