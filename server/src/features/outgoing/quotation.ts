import type { Rows } from '../../db/tables';

type EmailRow = Rows['emails'];

/** Each reply repeats the one before, so a long exchange would otherwise grow without end. */
const maxQuotedLength = 20_000;

const authorOf = ({ from, fromName }: EmailRow): string =>
  fromName && from ? `${fromName} <${from}>` : fromName || from;

function timeOf({ createdAt }: EmailRow, timeZone: string): string {
  return new Date(createdAt).toLocaleString('en-GB', {
    dateStyle: 'medium',
    timeStyle: 'short',
    timeZone,
  });
}

export function quoteForReply(email: EmailRow, timeZone: string): string {
  const quoted = email.bodyText.slice(0, maxQuotedLength).replace(/^/gm, '> ');
  return `On ${timeOf(email, timeZone)}, ${authorOf(email)} wrote:\n${quoted}`;
}

export function quoteForForward(email: EmailRow, timeZone: string): string {
  return [
    '---------- Forwarded message ----------',
    `From: ${authorOf(email)}`,
    `Date: ${timeOf(email, timeZone)}`,
    `Subject: ${email.subject}`,
    '',
    email.bodyText,
  ].join('\n');
}
