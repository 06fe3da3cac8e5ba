import { createLazyScreen } from '../../navigation/createLazyScreen';
import type { ScreenTable } from '../../navigation/screenTable';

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
  Client: {
    component: createLazyScreen(() => import('./ClientScreen')),
    path: 'client/:id',
  },
  ClientContacts: {
    component: createLazyScreen(() => import('./ClientContactsScreen')),
    path: 'client/:id/contacts',
  },
  ClientJobs: {
    component: createLazyScreen(() => import('./ClientJobsScreen')),
    path: 'client/:id/jobs',
  },
  ClientForm: {
    component: createLazyScreen(() => import('./ClientFormScreen')),
    path: 'client-form',
    form: true,
  },
  Contact: {
    component: createLazyScreen(() => import('./ContactScreen')),
    path: 'contact/:id',
  },
  ContactForm: {
    component: createLazyScreen(() => import('./ContactFormScreen')),
    path: 'contact-form',
    form: true,
  },
};
