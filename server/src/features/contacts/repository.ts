import { checkPerson } from '@deskhand/core';
import { linkMailOf } from '../inbox/linking';
import { cancelMailTo } from '../outgoing/outbox';
import { saveAddresses } from '../records/addresses';
import { deriveClientName } from '../records/clientName';
import { RecordRepository } from '../records/recordRepository';

export const contacts = new RecordRepository('contact', {
  check: checkPerson,
  derive: deriveClientName,
  async afterSave(tx, contact, before) {
    if (contact.deletedAt) {
      await cancelMailTo(tx, contact.id);
    }
    await saveAddresses(tx, 'contact', contact);
    await linkMailOf(tx, 'contact', contact, before);
  },
});
