import type { ReactElement } from 'react';
import type { ScreenProps } from '../../navigation/types';
import { useScreens } from '../../navigation/useScreens';
import { ClientListPage } from './components/ClientListPage';
import { ContactRow } from './components/ContactRow';
import { useClientContacts } from './useClientContacts';

const ClientContactsScreen = ({
  route,
}: ScreenProps<'ClientContacts'>): ReactElement => {
  const { open } = useScreens();
  const clientId = route.params.id;
  const { contacts, read } = useClientContacts(clientId);
  return (
    <ClientListPage
      list="contacts"
      clientId={clientId}
      items={contacts}
      read={read}
      renderRow={contact => <ContactRow contact={contact} />}
      onAdd={() => open('ContactForm', { clientId })}
    />
  );
};

export default ClientContactsScreen;
