import { checkPerson } from '@deskhand/core';
import { linkMailOf } from '../inbox/linking';
import { cancelMailTo } from '../outgoing/outbox';
import { refreshCards } from '../pipeline/cards';
import { saveAddresses } from '../records/addresses';
import { RecordRepository } from '../records/recordRepository';
import { saveNameKey } from './nameKey';
import { recountTerms } from './terms';

export const candidates = new RecordRepository('candidate', {
  check: checkPerson,
  async afterSave(tx, candidate, before) {
    if (candidate.deletedAt) {
      await cancelMailTo(tx, candidate.id);
    }
    await saveAddresses(tx, 'candidate', candidate);
    await linkMailOf(tx, 'candidate', candidate, before);
    await saveNameKey(tx, candidate, before);
    await recountTerms(tx, candidate, before);
    if (before) {
      await refreshCards(tx, candidate);
    }
  },
});
