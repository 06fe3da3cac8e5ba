import { useSyncEngine } from '../../context/SyncEngineContext';
import { useQueue } from '../../hooks';
import { findSendCommand } from './selectors';

type UnsentActions = Record<'retry' | 'discard', (emailId: string) => void>;

/** They act on this device's copy where the server does not have the message. */
export function useUnsentActions(): UnsentActions {
  const { store, outbox } = useSyncEngine();
  const queue = useQueue();
  return {
    retry(id) {
      const command = findSendCommand(store.getState().outbox.commands, id);
      if (command?.status === 'refused') {
        outbox.retry(command.key);
      } else {
        queue('retryEmail', { params: { id } });
      }
    },
    discard(id) {
      const command = findSendCommand(store.getState().outbox.commands, id);
      if (!command || !outbox.withdraw(command.key)) {
        queue('discardEmail', { params: { id } });
      }
    },
  };
}
