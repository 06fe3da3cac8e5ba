import type { EmailMessage } from '@deskhand/core';
import { useState } from 'react';

type RecentEmails = {
  recentEmails: EmailMessage[];
  hiddenCount: number;
  showAll(): void;
};

const initialEmailCount = 5;

/** Limits a long thread to its latest emails. An email that arrives later hides none of those. */
export function useRecentEmails(emails: EmailMessage[]): RecentEmails {
  const [firstVisibleId, setFirstVisibleId] = useState<string>();
  const [isExpanded, setIsExpanded] = useState(false);
  if (!firstVisibleId && emails.length >= initialEmailCount) {
    setFirstVisibleId(emails.at(-initialEmailCount)?.id);
  }
  const firstIndex = emails.findIndex(({ id }) => id === firstVisibleId);
  const hiddenCount = isExpanded ? 0 : Math.max(firstIndex, 0);
  return {
    recentEmails: emails.slice(hiddenCount),
    hiddenCount,
    showAll: () => setIsExpanded(true),
  };
}
