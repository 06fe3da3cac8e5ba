import { useTranslation } from 'react-i18next';
import { useToast } from '../context/ToastContext';
import { copyText, shareText } from '../services/sharing';

type Sharing = Record<'copy' | 'share', (text: string) => Promise<void>>;

/** Says "Copied" whenever the text went to the clipboard, as it does where there is no share sheet. */
export function useSharing(): Sharing {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const sayCopied = (): void => showToast({ message: t('common.copied') });
  return {
    copy: text => copyText(text).then(sayCopied),
    async share(text) {
      if ((await shareText(text)) === 'copied') {
        sayCopied();
      }
    },
  };
}
