import { contacts } from '../contacts/repository';
import { jobs } from '../jobs/repository';
import { RecordRepository } from '../records/recordRepository';

export const clients = new RecordRepository('client', {
  async afterSave(tx, { id: clientId, name: clientName }, before) {
    if (!before || before.name === clientName) {
      return;
    }
    for (const contact of await tx.list('contacts', { clientId })) {
      await contacts.change(tx, contact, { clientName });
    }
    for (const job of await tx.list('jobs', { clientId })) {
      await jobs.change(tx, job, { clientName });
    }
  },
});
