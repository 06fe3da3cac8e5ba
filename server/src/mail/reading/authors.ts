import EmailForwardParser from 'email-forward-parser';
import type { Email } from 'postal-mime';
import { detectAutomaticKind } from './automatic';
import { listMailboxes, sanitizeLine, getSender } from './headers';
import type { Author } from './types';

const forwardParser = new EmailForwardParser();

/** The parser's patterns backtrack, and a forward's header is near the top. */
const searchedLength = 3_000;

/** Who a message's files may have come from: the author it forwards, its Reply-To, then its sender. */
export function listAuthors(
  mail: Email,
  bodyText: string,
  isAttached: boolean,
): Author[] {
  const sender = getSender(mail);
  const { from: forwarded } = forwardParser.read(
    bodyText.slice(0, searchedLength),
    sanitizeLine(mail.subject ?? '') || null,
  ).email;
  const relayed = [
    {
      name: sanitizeLine(forwarded.name ?? ''),
      email: sanitizeLine(forwarded.address ?? '').toLowerCase(),
    },
    ...listMailboxes(mail.replyTo).slice(0, 1),
  ].filter(({ email }) => email !== sender.email);
  return [
    ...relayed.map(author => ({ ...author, relayed: true })),
    ...(detectAutomaticKind(mail) ? [] : [{ ...sender, relayed: isAttached }]),
  ].filter(({ email }) => email.includes('@'));
}
