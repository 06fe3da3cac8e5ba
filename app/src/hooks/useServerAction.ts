import { useState } from 'react';
import { problemOf } from '../api/answers';
import { useToast } from '../context/ToastContext';

type ServerAction = {
  busy: boolean;
  /** Resolves with the result, or with undefined after a toast has said what went wrong. */
  run<Result>(action: () => Promise<Result>): Promise<Result | undefined>;
};

/** For a button whose work only the server can do. */
export function useServerAction(): ServerAction {
  const { showToast } = useToast();
  const [busy, setBusy] = useState(false);
  return {
    busy,
    async run(action) {
      setBusy(true);
      try {
        return await action();
      } catch (error) {
        showToast({ tone: 'error', message: problemOf(error).message });
        return undefined;
      } finally {
        setBusy(false);
      }
    },
  };
}
