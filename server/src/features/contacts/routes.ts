import { blankContact, type contactRoutes } from '@deskhand/core';
import type { Handlers } from '../../http/handlers';
import { withStoredPhones } from '../records/addresses';
import { getRecord } from '../records/lookup';
import { contacts } from './keeper';

export const contactHandlers: Handlers<typeof contactRoutes> = {
  createContact: ({ write, body: { sourceEmailId, ...fields } }) =>
    write(tx =>
      contacts.create(tx, { ...blankContact, ...withStoredPhones(tx, fields) }),
    ),
  getContact: ({ db, params }) => getRecord(db, 'contact', params.id),
  updateContact: ({ write, params, body }) =>
    write(async tx =>
      contacts.edit(
        tx,
        await getRecord(tx, 'contact', params.id),
        withStoredPhones(tx, body),
      ),
    ),
  deleteContact: ({ write, params }) =>
    write(tx => contacts.delete(tx, params.id)),
  restoreContact: ({ write, params }) =>
    write(tx => contacts.restore(tx, params.id)),
};
