import type { NextStatus } from '@deskhand/core';
import { useTranslation } from 'react-i18next';
import { useToast } from '../../context/ToastContext';
import { useQueue } from '../../hooks';

/** Queues a status move and says so. Resolves with whether it is on the device. */
export function useChangeStatus(): (
  jobId: string,
  status: NextStatus,
) => Promise<boolean> {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const queue = useQueue();
  return async (id, status) => {
    const key = await queue('changeJobStatus', {
      params: { id },
      body: { status },
    });
    if (key) {
      showToast({ message: t(`jobs.status.done.${status}`) });
    }
    return key !== undefined;
  };
}
