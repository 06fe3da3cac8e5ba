import { checkPerson } from '@deskhand/core';
import { saveAddresses } from '../records/addresses';
import { deriveClientName } from '../records/clientName';
import { RecordKeeper } from '../records/recordKeeper';

export const contacts = new RecordKeeper('contact', {
  check: checkPerson,
  derive: deriveClientName,
  afterSave: (tx, contact) => saveAddresses(tx, 'contact', contact),
});
