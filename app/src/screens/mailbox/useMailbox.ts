import type { AnswerOf } from '@deskhand/core';
import { useEffect } from 'react';
import { useScreenFocused } from '../../components/hooks/useScreenFocused';
import { useRead, type Read } from '../../hooks';

/** Mailbox health is not in the change feed, so it is polled while the screen is focused. */
export function useMailbox(
  pollIntervalMs = 60_000,
): Read<AnswerOf<'getMailbox'>> {
  const read = useRead('getMailbox', {});
  const focused = useScreenFocused();
  const { data, problem, reload } = read;
  useEffect(() => {
    const timer =
      focused && data?.mailbox ? setTimeout(reload, pollIntervalMs) : undefined;
    return () => clearTimeout(timer);
  }, [data, problem, pollIntervalMs, focused, reload]);
  return read;
}
