import { fullName, maxPageSize, type Contact } from '@deskhand/core';
import { shallowEqual } from 'react-redux';
import { useAppSelector, usePagedRead, type PagedRead } from '../../hooks';
import { selectRecords } from '../../redux/selectors';

const byName = (a: Contact, b: Contact): number =>
  fullName(a).localeCompare(fullName(b));

/** Drawn from the device, so the list is live and there offline. */
export function useClientContacts(clientId: string): {
  contacts: Contact[];
  read: PagedRead<'listClientContacts'>;
} {
  const read = usePagedRead('listClientContacts', {
    params: { id: clientId },
    query: { limit: maxPageSize },
  });
  const contacts = useAppSelector(
    state =>
      Object.values(selectRecords(state).contact)
        .filter(contact => contact.clientId === clientId)
        .sort(byName),
    shallowEqual,
  );
  return { contacts, read };
}
