import { shortenEmail, type AnswerOf, type EmailMessage } from '@deskhand/core';

/** A thread's messages arrive whole. This is what the device keeps of them. */
export function toCachedEmails({
  messages,
}: AnswerOf<'getThread'>): EmailMessage[] {
  return messages.map(({ attachments, ...email }) =>
    shortenEmail({ ...email, entity: 'email' }),
  );
}
