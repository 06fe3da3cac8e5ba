import type { AnswerOf } from '@deskhand/core';
import type { ToastOptions } from '../../components/toast/toastStore';
import { joinDetails } from '../../format';
import { i18n } from '../../i18n';

/** Returns a corrective toast if the server skipped some moves or trigger email was already sent. */
export function buildPartialUndoToast(
  requestedCount: number,
  answer: AnswerOf<'undoMove'> | AnswerOf<'undoMoves'>,
): ToastOptions | undefined {
  const { mailSent, mailStopped } = answer;
  const skippedCount = 'skippedIds' in answer ? answer.skippedIds.length : 0;
  if (!mailSent && skippedCount === 0) {
    return undefined;
  }
  return {
    tone: mailSent ? 'error' : 'info',
    message:
      skippedCount > 0
        ? i18n.t('pipeline.undoneSome', {
            undoneCount: requestedCount - skippedCount,
            requestedCount,
          })
        : i18n.t('pipeline.undone', { count: requestedCount }),
    detail: joinDetails(
      skippedCount > 0 && i18n.t('pipeline.skipped', { count: skippedCount }),
      mailSent &&
        i18n.t(mailStopped ? 'triggers.someSent' : 'triggers.alreadySent'),
    ),
  };
}
