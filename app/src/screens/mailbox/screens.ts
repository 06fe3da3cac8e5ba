import { createLazyScreen } from '../../navigation/createLazyScreen';
import type { ScreenTable } from '../../navigation/screenTable';

export type MailboxParams = {
  Mailbox: undefined;
  /** Without `provider`, the form edits the connected mailbox. */
  MailboxForm: { provider?: string } | undefined;
  Forwarding: undefined;
};

export const mailboxScreens: ScreenTable<MailboxParams> = {
  Mailbox: {
    component: createLazyScreen(() => import('./MailboxScreen')),
    path: 'mailbox',
    managersOnly: true,
  },
  MailboxForm: {
    component: createLazyScreen(() => import('./MailboxFormScreen')),
    path: 'mailbox-form',
    form: true,
    managersOnly: true,
  },
  Forwarding: {
    component: createLazyScreen(() => import('./ForwardingScreen')),
    path: 'forwarding',
    managersOnly: true,
  },
};
