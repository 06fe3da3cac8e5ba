import type { Contact, RequestOf } from '@deskhand/core';
import { freshEmail } from './accounts';
import type { ApiClient } from './apiClient';
import { addClient } from './records';

export async function addContact(
  user: ApiClient,
  fields: Partial<RequestOf<'createContact'>['body']> = {},
): Promise<Contact> {
  const clientId = fields.clientId ?? (await addClient(user)).id;
  return user.call('createContact', {
    body: {
      firstName: 'Grace',
      lastName: 'Whitlock',
      email: freshEmail(),
      ...fields,
      clientId,
    },
  });
}
