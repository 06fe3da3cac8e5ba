import type { ImportedRecord } from '../../db/tables/imports';
import { candidates } from '../candidates/repository';
import { clients } from '../clients/repository';
import { contacts } from '../contacts/repository';
import type { RecordRepository } from '../records/recordRepository';

const repositories: {
  [Type in ImportedRecord['type']]: RecordRepository<Type>;
} = {
  candidate: candidates,
  contact: contacts,
  client: clients,
};

export function getRepository<Type extends ImportedRecord['type']>(
  type: Type,
): RecordRepository<Type> {
  return repositories[type];
}
