import type { ScreenTable } from '../../navigation/screenTable';
import ForwardingScreen from './ForwardingScreen';
import MailboxFormScreen from './MailboxFormScreen';
import MailboxScreen from './MailboxScreen';

export type MailboxParams = {
  Mailbox: undefined;
  /** Without `provider`, the form edits the connected mailbox. */
  MailboxForm: { provider?: string } | undefined;
  Forwarding: undefined;
};

export const mailboxScreens: ScreenTable<MailboxParams> = {
  Mailbox: { component: MailboxScreen, path: 'mailbox', managersOnly: true },
  MailboxForm: {
    component: MailboxFormScreen,
    path: 'mailbox-form',
    form: true,
    managersOnly: true,
  },
  Forwarding: {
    component: ForwardingScreen,
    path: 'forwarding',
    managersOnly: true,
  },
};
