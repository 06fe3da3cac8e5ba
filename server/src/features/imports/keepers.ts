import type { ImportedRecord } from '../../db/tables/imports';
import { candidates } from '../candidates/keeper';
import { clients } from '../clients/keeper';
import { contacts } from '../contacts/keeper';
import type { RecordKeeper } from '../records/recordKeeper';

const keepers: { [Type in ImportedRecord['type']]: RecordKeeper<Type> } = {
  candidate: candidates,
  contact: contacts,
  client: clients,
};

export function keeperOf<Type extends ImportedRecord['type']>(
  type: Type,
): RecordKeeper<Type> {
  return keepers[type];
}
