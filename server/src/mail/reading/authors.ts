import EmailForwardParser from 'email-forward-parser';
import type { ParsedMail } from 'mailparser';
import { automaticKindOf } from './automatic';
import { mailboxesIn, oneLine, senderOf } from './headers';
import type { Author } from './types';

const forwardParser = new EmailForwardParser();

/** The parser's patterns backtrack, and a forward's header is near the top. */
const searchedLength = 3_000;

/** Who a message's files may have come from: the author it forwards, its Reply-To, then its sender. */
export function authorsOf(
  mail: ParsedMail,
  bodyText: string,
  isAttached: boolean,
): Author[] {
  const sender = senderOf(mail);
  const { from: forwarded } = forwardParser.read(
    bodyText.slice(0, searchedLength),
    oneLine(mail.subject ?? '') || null,
  ).email;
  const relayed = [
    {
      name: oneLine(forwarded.name ?? ''),
      email: oneLine(forwarded.address ?? '').toLowerCase(),
    },
    ...mailboxesIn(mail.replyTo).slice(0, 1),
  ].filter(({ email }) => email !== sender.email);
  return [
    ...relayed.map(author => ({ ...author, relayed: true })),
    ...(automaticKindOf(mail) ? [] : [{ ...sender, relayed: isAttached }]),
  ].filter(({ email }) => email.includes('@'));
}
