import type { JobGap, Webhook } from '@deskhand/core';
import { formatRelativeTime } from '../../format';
import { i18n } from '../../i18n';

export function describeGaps(gaps: JobGap[]): string {
  const names = gaps.map(gap => i18n.t(`feeds.boards.gaps.${gap}`));
  return gaps.length > 0
    ? i18n.t('feeds.boards.lacks', { gaps: names.join(', ') })
    : i18n.t('feeds.boards.complete');
}

export function describeLastRead(at: string | null): string {
  return at
    ? i18n.t('feeds.boards.lastRead', { when: formatRelativeTime(at) })
    : i18n.t('feeds.boards.neverRead');
}

export function describeLastTry({ lastTriedAt, failure }: Webhook): string {
  return lastTriedAt
    ? i18n.t(`feeds.webhooks.${failure ? 'failed' : 'delivered'}`, {
        when: formatRelativeTime(lastTriedAt),
      })
    : i18n.t('feeds.webhooks.unused');
}
