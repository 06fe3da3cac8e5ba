import { checkPerson } from '@deskhand/core';
import { refreshCards } from '../pipeline/cards';
import { saveAddresses } from '../records/addresses';
import { RecordKeeper } from '../records/recordKeeper';

export const candidates = new RecordKeeper('candidate', {
  check: checkPerson,
  async afterSave(tx, candidate, before) {
    await saveAddresses(tx, 'candidate', candidate);
    if (before) {
      await refreshCards(tx, candidate);
    }
  },
});
