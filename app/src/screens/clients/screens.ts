import type { ScreenTable } from '../../navigation/screenTable';
import ClientContactsScreen from './ClientContactsScreen';
import ClientJobsScreen from './ClientJobsScreen';
import ClientScreen from './ClientScreen';
import ClientFormScreen from './ClientFormScreen';
import ContactScreen from './ContactScreen';
import ContactFormScreen from './ContactFormScreen';

export type ClientParams = {
  Client: { id: string; section?: string };
  ClientContacts: { id: string };
  ClientJobs: { id: string };
  ClientForm: { id?: string; fix?: string } | undefined;
  Contact: { id: string; section?: string };
  ContactForm:
    | {
        id?: string;
        clientId?: string;
        fix?: string;
        firstName?: string;
        lastName?: string;
        email?: string;
        sourceEmailId?: string;
      }
    | undefined;
};

export const clientScreens: ScreenTable<ClientParams> = {
  Client: { component: ClientScreen, path: 'client/:id' },
  ClientContacts: {
    component: ClientContactsScreen,
    path: 'client/:id/contacts',
  },
  ClientJobs: { component: ClientJobsScreen, path: 'client/:id/jobs' },
  ClientForm: { component: ClientFormScreen, path: 'client-form', form: true },
  Contact: { component: ContactScreen, path: 'contact/:id' },
  ContactForm: {
    component: ContactFormScreen,
    path: 'contact-form',
    form: true,
  },
};
