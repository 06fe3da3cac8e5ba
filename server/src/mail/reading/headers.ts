import type { AddressObject, ParsedMail } from 'mailparser';

type Mailbox = { name: string; email: string };

const maxLineLength = 500;
const maxMailboxes = 100;
const maxReferences = 20;

/** Without control characters, nor the direction overrides that can make "fdp.exe" read as "exe.pdf". */
export function oneLine(text: string): string {
  return text
    .replace(/[\u202a-\u202e\u2066-\u2069]/g, '')
    .replace(/[ \p{Cc}]+/gu, ' ')
    .trim()
    .slice(0, maxLineLength);
}

/** The last segment of `path`, safe to display. */
export function sanitizeFileName(path: string): string {
  return oneLine(path.split(/[\\/]/).at(-1) ?? '').normalize();
}

/** A header's value as it was written, or undefined if the message lacks it. */
export function headerOf(mail: ParsedMail, name: string): string | undefined {
  const header = mail.headerLines.find(({ key }) => key === name);
  return header?.line.slice(header.line.indexOf(':') + 1).trim();
}

export function mailboxesIn(
  header: AddressObject | AddressObject[] = [],
): Mailbox[] {
  return [header]
    .flat()
    .flatMap(({ value }) => value)
    .flatMap(entry => entry.group ?? entry)
    .filter(({ address }) => address?.includes('@'))
    .slice(0, maxMailboxes)
    .map(({ name, address = '' }) => ({
      name: oneLine(name).replace(/^'(.*)'$/, '$1'),
      email: oneLine(address).toLowerCase(),
    }));
}

export function senderOf(mail: ParsedMail): Mailbox {
  const [sender] = mailboxesIn(mail.from);
  return (
    sender ?? { name: oneLine(mail.from?.value[0]?.name ?? ''), email: '' }
  );
}

/** Some mailers leave out the brackets, and some add words around them. */
export function messageIdsIn(header = ''): string[] {
  return (
    header.match(/<[^<>\s\p{Cc}]{1,900}>/gu) ??
    (/^[^<>\s\p{Cc}]{1,900}$/u.test(header) ? [`<${header}>`] : [])
  );
}

/** The Message-IDs that a message answers, oldest first: the start of the conversation and its latest turns. */
export function referencesOf(mail: ParsedMail): string[] {
  const ids = [
    ...new Set([
      ...messageIdsIn(headerOf(mail, 'references')),
      ...messageIdsIn(mail.inReplyTo),
    ]),
  ];
  return [...ids.slice(0, 1), ...ids.slice(1).slice(1 - maxReferences)];
}
