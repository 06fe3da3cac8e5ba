import type { contactRoutes } from '@deskhand/core';
import type { Handlers } from '../../http/handlers';
import { withClientRestored } from '../clients/service';
import { getRecord } from '../records/lookup';
import { contacts } from './keeper';
import { createContact, listClientContacts, updateContact } from './service';

export const contactHandlers: Handlers<typeof contactRoutes> = {
  listClientContacts: ({ db, params, query }) =>
    listClientContacts(db, params.id, query),
  createContact: ({ write, body }) => write(tx => createContact(tx, body)),
  getContact: ({ db, params }) => getRecord(db, 'contact', params.id),
  updateContact: ({ write, params, body }) =>
    write(tx => updateContact(tx, params.id, body)),
  deleteContact: ({ write, params }) =>
    write(tx => contacts.delete(tx, params.id)),
  restoreContact: ({ write, params }) =>
    write(async tx =>
      withClientRestored(tx, await contacts.restore(tx, params.id)),
    ),
};
