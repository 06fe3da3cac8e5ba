import type { AnswerOf } from '@deskhand/core';
import { useScreenFocused } from '../../components/hooks/useScreenFocused';
import { useRead, type Read } from '../../hooks';
import { usePolling } from '../../hooks/usePolling';

/** Mailbox health is not in the change feed, so it is polled while the screen is focused. */
export function useMailbox(
  pollIntervalMs = 60_000,
): Read<AnswerOf<'getMailbox'>> {
  const read = useRead('getMailbox', {});
  const focused = useScreenFocused();
  usePolling(read, pollIntervalMs, focused && Boolean(read.data?.mailbox));
  return read;
}
