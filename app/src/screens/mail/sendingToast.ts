import type { ToastOptions } from '../../components/toast/toastStore';
import { i18n } from '../../i18n';

export function buildSendingToast(online: boolean): ToastOptions {
  return online
    ? { message: i18n.t('mail.sending') }
    : {
        tone: 'info',
        message: i18n.t('mail.queued'),
        detail: i18n.t('mail.whenOnline'),
      };
}
