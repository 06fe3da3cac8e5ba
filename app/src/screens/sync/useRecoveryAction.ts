import type { RequestOf, RouteName } from '@deskhand/core';
import { useTranslation } from 'react-i18next';
import { isServerFault } from '../../api/answers';
import type { Action } from '../../components';
import { useSyncEngine } from '../../context/SyncEngineContext';
import { useAppSelector, useQueue, useServerAction } from '../../hooks';
import { useScreens } from '../../navigation/useScreens';
import { selectOnline } from '../../redux/selectors';
import type { Command } from '../../redux/slice/outboxSlice';
import { getRecordRoute } from '../../api/getRecordRoute';
import { formTypeOf, recordsNeededBy } from './refusedRecords';

const forms = {
  candidate: 'CandidateForm',
  contact: 'ContactForm',
  client: 'ClientForm',
  job: 'JobForm',
} as const;

/** The action most likely to resolve a rejected `command`. */
export function useRecoveryAction(
  command: Command,
): Action & { busy?: boolean } {
  const { t } = useTranslation();
  const { open } = useScreens();
  const { outbox, call } = useSyncEngine();
  const { run, busy } = useServerAction();
  const queue = useQueue();
  const online = useAppSelector(selectOnline);
  const { key, route, request, problem } = command;
  const formType = formTypeOf(command);
  const needed = recordsNeededBy(command);

  async function restoreAndResend(): Promise<void> {
    // Restoring one that was never deleted changes nothing.
    for (const { recordType, recordId } of needed) {
      await call(getRecordRoute('restore', recordType), {
        params: { id: recordId },
      });
    }
    outbox.retry(key);
  }

  if (problem?.code === 'record_deleted' && needed.length > 0) {
    return {
      label: t('sync.restoreAndResend'),
      busy,
      disabled: !online,
      onPress: () => run(restoreAndResend),
    };
  }
  if (problem?.code === 'duplicate_candidate') {
    const body = { ...(request.body as object), allowDuplicate: true };
    return {
      label: t('candidates.duplicate.saveAnyway'),
      onPress: () =>
        queue(route, { ...request, body } as RequestOf<RouteName>, key),
    };
  }
  return formType && !isServerFault(problem)
    ? {
        label: t('common.edit'),
        onPress: () =>
          open(forms[formType], { id: request.params?.id, fix: key }),
      }
    : { label: t('common.retry'), onPress: () => outbox.retry(key) };
}
