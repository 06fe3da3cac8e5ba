import type { EmailMessage } from '@deskhand/core';
import type { ResumeHints } from '../../resumes';

export type Author = NonNullable<ResumeHints['sender']>;

export type MailedFile = {
  name: string;
  bytes: Uint8Array;
  /** Who may have sent it in the first place, likeliest first. */
  authors: Author[];
};

export type ReadMail = {
  /** The same for every delivery of one message. */
  fingerprint: string;
  message: Pick<
    EmailMessage,
    | 'from'
    | 'fromName'
    | 'replyTo'
    | 'to'
    | 'cc'
    | 'subject'
    | 'bodyText'
    | 'providerId'
    | 'automaticKind'
    | 'decoded'
  > & { references: string[] };
  attachments: MailedFile[];
  /** Set when it reports that a message has failed for good. */
  bounce?: { originalId: string; reason: string; recipients: string[] };
};
