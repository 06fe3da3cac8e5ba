import {
  daysToRestore,
  recordName,
  type Entities,
  type RecordType,
} from '@deskhand/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog, type Action, type MenuItem } from '../../components';
import { useSyncEngine } from '../../context/SyncEngineContext';
import { useToast } from '../../context/ToastContext';
import { useQueue, useSubmit } from '../../hooks';
import { useScreens } from '../../navigation/useScreens';
import { getRecordRoute } from '../../api/getRecordRoute';

export type DeleteOptions = {
  /** What else goes with the record. */
  alsoGoes?: string;
  /** The server's refusal, when the device can already tell. Then nothing is asked or sent. */
  blockedBy?: string;
  /** Offered beside a refusal, such as "View jobs". */
  remedy?: Action;
};

type Deletion<Shown> = {
  /** Draw this one: it stays on show while the delete is on its way. */
  record: Shown | undefined;
  menuItem: MenuItem;
  dialogs: ReactNode;
};

/** Asks, deletes through the outbox, leaves the screen and offers Undo. */
export function useDeleteRecord<Shown extends Entities[RecordType]>(
  current: Shown | undefined,
  { alsoGoes, blockedBy, remedy }: DeleteOptions = {},
): Deletion<Shown> {
  const { t } = useTranslation();
  const { outbox } = useSyncEngine();
  const { showToast } = useToast();
  const { back } = useScreens();
  const submit = useSubmit();
  const queue = useQueue();
  const [dialog, setDialog] = useState<'question' | 'refusal'>();
  const [reason, setReason] = useState<string>();
  const [leaving, setLeaving] = useState<Shown>();

  const record = current ?? leaving;
  const name = record && recordName(record);
  const close = (): void => setDialog(undefined);

  function refuse(message: string): void {
    setLeaving(undefined);
    setReason(message);
    setDialog('refusal');
  }

  async function remove(doomed: Shown): Promise<void> {
    const request = { params: { id: doomed.id } };
    const type: RecordType = doomed.entity;
    setLeaving(doomed);
    const outcome = await submit(getRecordRoute('delete', type), request);
    if (outcome.status === 'refused') {
      return refuse(outcome.problem.message);
    }
    const undo = (): void => {
      if (outcome.status === 'accepted' || !outbox.withdraw(outcome.key)) {
        queue(getRecordRoute('restore', type), request);
      }
    };
    close();
    back();
    showToast({
      message: t('records.delete.done', { name }),
      action: { label: t('common.undo'), onPress: undo },
    });
  }

  const consequence = t('records.delete.consequence', { days: daysToRestore });
  return {
    record,
    menuItem: {
      label: t('common.delete'),
      icon: 'trash-can-outline',
      danger: true,
      onPress: () => (blockedBy ? refuse(blockedBy) : setDialog('question')),
    },
    dialogs: record && (
      <>
        <Dialog
          visible={dialog === 'question'}
          onClose={() => !leaving && close()}
          icon="trash-can-outline"
          hue="bad"
          title={t('records.delete.question', { name })}
          message={alsoGoes ? `${alsoGoes} ${consequence}` : consequence}
          actions={[
            {
              label: t('common.delete'),
              variant: 'danger',
              busy: Boolean(leaving),
              onPress: () => remove(record),
            },
          ]}
        />
        <Dialog
          visible={dialog === 'refusal'}
          onClose={close}
          icon={
            record.entity === 'client'
              ? 'briefcase-remove-outline'
              : 'delete-off-outline'
          }
          hue="bad"
          title={t('records.delete.refused', { name })}
          message={reason}
          cancelLabel={remedy ? undefined : t('common.close')}
          actions={
            remedy
              ? [
                  {
                    ...remedy,
                    onPress() {
                      close();
                      remedy.onPress();
                    },
                  },
                ]
              : []
          }
        />
      </>
    ),
  };
}
