import { daysToRestore, maxCardsPerAdd, type BulkChange } from '@deskhand/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog } from '../../components';
import { useToast } from '../../context/ToastContext';
import { useAppSelector } from '../../hooks';
import { selectOnline } from '../../redux/selectors';
import { AddToJobSheet } from '../addToJob/AddToJobSheet';
import type { ActionTile } from '../records/components/ActionTiles';
import { OwnerSheet } from '../records/components/OwnerSheet';
import { countCandidates } from './countCandidates';
import { useBulkEmailSelection } from '../bulkEmail/useBulkEmailSelection';
import { TagSheet } from './TagSheet';
import { useBulkChange } from './useBulkChange';

type BulkActions = { actions: ActionTile[]; overlays: ReactNode };

/** What can be done to several candidates at once. Only Add to job and Email work offline. */
export function useBulkActions(
  candidateIds: string[],
  onDone: () => void,
): BulkActions {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const online = useAppSelector(selectOnline);
  const bulk = useBulkChange();
  const { openBulkEmail } = useBulkEmailSelection();
  const [asking, setAsking] = useState<'job' | 'tag' | 'owner' | 'delete'>();
  const candidates = countCandidates(candidateIds.length);
  const unavailable = candidateIds.length === 0 || bulk.busy;
  const disabled = unavailable || !online;
  const close = (): void => setAsking(undefined);

  async function applyChange(change: BulkChange): Promise<boolean> {
    close();
    const succeeded = await bulk.apply(candidateIds, change);
    if (succeeded) {
      onDone();
    }
    return succeeded;
  }

  function chooseJob(): void {
    if (candidateIds.length > maxCardsPerAdd) {
      showToast({
        tone: 'info',
        message: t('bulk.tooManyForJob', { most: maxCardsPerAdd }),
      });
    } else {
      setAsking('job');
    }
  }

  return {
    actions: [
      {
        label: t('search.selection.addToJob'),
        icon: 'briefcase-plus-outline',
        disabled: unavailable,
        onPress: chooseJob,
      },
      {
        label: t('bulk.email.action'),
        icon: 'email-outline',
        disabled: unavailable,
        onPress: () => openBulkEmail({ candidateIds, jobId: null }),
      },
      {
        label: t('bulk.tag'),
        icon: 'tag-outline',
        disabled,
        onPress: () => setAsking('tag'),
      },
      {
        label: t('bulk.owner'),
        icon: 'account-switch-outline',
        disabled,
        onPress: () => setAsking('owner'),
      },
      {
        label: t('common.delete'),
        icon: 'trash-can-outline',
        disabled,
        onPress: () => setAsking('delete'),
      },
    ],
    overlays: (
      <>
        <AddToJobSheet
          visible={asking === 'job'}
          onClose={close}
          candidateIds={candidateIds}
          onAdded={onDone}
        />
        <TagSheet
          visible={asking === 'tag'}
          onClose={close}
          subtitle={candidates}
          onAdd={tags => applyChange({ action: 'tag', tags })}
        />
        <OwnerSheet
          visible={asking === 'owner'}
          onClose={close}
          subtitle={candidates}
          onChange={ownerId => applyChange({ action: 'assign', ownerId })}
        />
        <Dialog
          visible={asking === 'delete'}
          onClose={close}
          icon="trash-can-outline"
          hue="bad"
          title={t('bulk.deleteQuestion', { candidates })}
          message={t('bulk.deleteConsequence', { days: daysToRestore })}
          actions={[
            {
              label: t('common.delete'),
              variant: 'danger',
              onPress: () => applyChange({ action: 'delete' }),
            },
          ]}
        />
        {bulk.dialog}
      </>
    ),
  };
}
