import type { Address, Email } from 'postal-mime';
import { truncateReferences } from '../references';

type Mailbox = { name: string; email: string };

const maxLineLength = 500;
const maxMailboxes = 100;

/** Without control characters, nor the direction overrides that can make "fdp.exe" read as "exe.pdf". */
export function sanitizeLine(text: string): string {
  return text
    .replace(/[\u202a-\u202e\u2066-\u2069]/g, '')
    .replace(/[ \p{Cc}]+/gu, ' ')
    .trim()
    .slice(0, maxLineLength);
}

/** The last segment of `path`, safe to display. */
export function sanitizeFileName(path: string): string {
  return sanitizeLine(path.split(/[\\/]/).at(-1) ?? '').normalize();
}

/** The undecoded value of the first header called `name`, which must be in lower case. */
export function findHeader(mail: Email, name: string): string | undefined {
  return mail.headers.find(({ key }) => key === name)?.value;
}

export function listMailboxes(addresses: Address | Address[] = []): Mailbox[] {
  return [addresses]
    .flat()
    .flatMap(entry => entry.group ?? entry)
    .filter(({ address }) => address?.includes('@'))
    .slice(0, maxMailboxes)
    .map(({ name, address }) => ({
      name: sanitizeLine(name).replace(/^'(.*)'$/, '$1'),
      email: sanitizeLine(address).toLowerCase(),
    }));
}

export function getSender(mail: Email): Mailbox {
  const [sender] = listMailboxes(mail.from);
  return sender ?? { name: sanitizeLine(mail.from?.name ?? ''), email: '' };
}

/** Some mailers leave out the brackets, and some add words around them. */
export function parseMessageIds(header = ''): string[] {
  return (
    header.match(/<[^<>\s\p{Cc}]{1,900}>/gu) ??
    (/^[^<>\s\p{Cc}]{1,900}$/u.test(header) ? [`<${header}>`] : [])
  );
}

/** The Message-IDs that a message answers, oldest first. */
export function listReferences(mail: Email): string[] {
  return truncateReferences([
    ...new Set([
      ...parseMessageIds(findHeader(mail, 'references')),
      ...parseMessageIds(mail.inReplyTo),
    ]),
  ]);
}
