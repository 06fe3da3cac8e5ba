import type { contactRoutes } from '@deskhand/core';
import type { Handlers } from '../../http/handlers';
import { getRecord } from '../records/lookup';
import { contacts } from './repository';
import { createContact, listClientContacts, updateContact } from './service';

export const contactHandlers: Handlers<
  Omit<typeof contactRoutes, 'restoreContact'>
> = {
  listClientContacts: ({ db, params, query }) =>
    listClientContacts(db, params.id, query),
  createContact: ({ write, body }) => write(tx => createContact(tx, body)),
  getContact: ({ db, params }) => getRecord(db, 'contact', params.id),
  updateContact: ({ write, params, body }) =>
    write(tx => updateContact(tx, params.id, body)),
  deleteContact: ({ write, params }) =>
    write(tx => contacts.delete(tx, params.id)),
};
