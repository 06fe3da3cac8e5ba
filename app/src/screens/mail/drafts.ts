import { createSelector } from '@reduxjs/toolkit';
import type { RootState } from '../../redux/store';

export type MailDraft = {
  to: string[];
  cc: string[];
  /** A template's placeholders stay in these two until the user edits them, so they follow the recipient and job. */
  subject: string;
  bodyText: string;
  attachmentIds: string[];
  threadId?: string;
  replyToId?: string;
  forwardId?: string;
  /** Who is meant, if two people share the address. */
  personId?: string;
  templateId?: string;
  /** Null once the user has chosen no job. */
  jobId?: string | null;
  /** The failed message that this one corrects. */
  replacesId?: string;
};

export const blankDraft: MailDraft = {
  to: [],
  cc: [],
  subject: '',
  bodyText: '',
  attachmentIds: [],
};

const prefix = 'mail-';

/** A thread's reply box and its full-screen reply share one draft. */
export const draftName = (
  kind: 'new' | 'reply' | 'forward' | 'edit',
  key = '',
): string => `${prefix}${kind}-${key}`;

/** Whether it holds anything beyond what it was started with. */
export function isWorthKeeping(draft: MailDraft): boolean {
  const { to, bodyText, subject, attachmentIds, threadId, forwardId } = draft;
  const hasOwnParts = attachmentIds.length > 0 || (!threadId && subject !== '');
  return bodyText !== '' || (forwardId ? to.length > 0 : hasOwnParts);
}

export type NamedDraft = MailDraft & { id: string };

export const selectDrafts: (state: RootState) => NamedDraft[] = createSelector(
  [(state: RootState) => state.outbox.drafts],
  drafts =>
    Object.entries(drafts)
      .filter(([id]) => id.startsWith(prefix))
      .map(([id, draft]) => ({ ...(draft as MailDraft), id }))
      .filter(isWorthKeeping),
);
