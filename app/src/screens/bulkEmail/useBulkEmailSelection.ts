import { maxBulkEmailRecipients } from '@deskhand/core';
import { useTranslation } from 'react-i18next';
import { useToast } from '../../context/ToastContext';
import { useDraft } from '../../hooks';
import { useScreens } from '../../navigation/useScreens';

export type BulkEmailSelection = {
  candidateIds: string[];
  jobId: string | null;
};

/** The bulk email's selection, stored as a draft because 200 ids are too long for a route parameter. */
export function useBulkEmailSelection(): {
  selection: BulkEmailSelection | undefined;
  openBulkEmail(selection: BulkEmailSelection): void;
  clearSelection(): void;
} {
  const { t } = useTranslation();
  const { open } = useScreens();
  const { showToast } = useToast();
  const [selection, setSelection] = useDraft<BulkEmailSelection>(
    'bulk-email-selection',
  );
  return {
    selection,
    clearSelection: () => setSelection(undefined),
    openBulkEmail(newSelection) {
      if (newSelection.candidateIds.length > maxBulkEmailRecipients) {
        showToast({
          tone: 'info',
          message: t('bulk.email.tooMany', { most: maxBulkEmailRecipients }),
        });
      } else {
        setSelection(newSelection);
        open('BulkEmail');
      }
    },
  };
}
