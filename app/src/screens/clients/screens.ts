import type { ScreenTable } from '../../navigation/screenTable';
import ClientScreen from './ClientScreen';
import ClientFormScreen from './ClientFormScreen';
import ContactScreen from './ContactScreen';
import ContactFormScreen from './ContactFormScreen';

export type ClientParams = {
  Client: { id: string; section?: string };
  ClientForm: { id?: string; fix?: string } | undefined;
  Contact: { id: string; section?: string };
  ContactForm: { id?: string; clientId?: string; fix?: string } | undefined;
};

export const clientScreens: ScreenTable<ClientParams> = {
  Client: { component: ClientScreen, path: 'client/:id' },
  ClientForm: { component: ClientFormScreen, path: 'client-form', form: true },
  Contact: { component: ContactScreen, path: 'contact/:id' },
  ContactForm: {
    component: ContactFormScreen,
    path: 'contact-form',
    form: true,
  },
};
