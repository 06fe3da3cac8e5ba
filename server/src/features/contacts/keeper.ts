import { checkPerson } from '@deskhand/core';
import { linkMailOf } from '../inbox/linking';
import { saveAddresses } from '../records/addresses';
import { deriveClientName } from '../records/clientName';
import { RecordKeeper } from '../records/recordKeeper';

export const contacts = new RecordKeeper('contact', {
  check: checkPerson,
  derive: deriveClientName,
  async afterSave(tx, contact, before) {
    await saveAddresses(tx, 'contact', contact);
    await linkMailOf(tx, 'contact', contact, before);
  },
});
