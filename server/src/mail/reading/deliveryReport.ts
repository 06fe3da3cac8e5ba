import type { Email } from 'postal-mime';
import { findHeader, parseMessageIds, sanitizeLine } from './headers';
import { getAttachmentBytes } from './parseMime';

export type DeliveryReport = {
  kind: 'bounce' | 'delay' | 'notice';
  /** The Message-ID of the message that it is about. */
  originalId: string | undefined;
  reason: string;
  /** Those for whom it failed, where the report says. */
  recipients: string[];
};

const searchedLength = 50_000;
const statusType = /^message\/(global-)?delivery-status$/;
const returnedType = /^(message|text)\/(rfc822|global)(-headers)?$/;
const failureWords = /undeliver|not delivered|fail|returned|rejected/i;
const delayWords = /delay|warning|still being retried/i;

/** The unfolded values of one field in a block of headers. */
function listFieldValues(block: string, name: string): string[] {
  const field = new RegExp(`^${name}:(.*(?:\\r?\\n[ \\t].*)*)`, 'gim');
  return Array.from(block.matchAll(field), match =>
    sanitizeLine(match[1] ?? ''),
  );
}

function findPartText(mail: Email, type: RegExp): string | undefined {
  const part = mail.attachments.find(({ mimeType }) => type.test(mimeType));
  return part && getAttachmentBytes(part).toString('utf8', 0, searchedLength);
}

function isReport(mail: Email): boolean {
  const from = findHeader(mail, 'from') ?? '';
  const type = findHeader(mail, 'content-type') ?? '';
  return (
    (/^multipart\/report/i.test(type) && /delivery-status/i.test(type)) ||
    findHeader(mail, 'x-failed-recipients') !== undefined ||
    /\bmailer-daemon\b/i.test(from) ||
    (/\bpostmaster@/i.test(from) &&
      (failureWords.test(mail.subject ?? '') ||
        findPartText(mail, statusType) !== undefined))
  );
}

function classifyReport(
  status: string,
  subject: string,
): DeliveryReport['kind'] {
  const actions = listFieldValues(status, 'action').join().toLowerCase();
  if (!actions) {
    // What follows the colon may be our own subject.
    return delayWords.test(subject.split(':')[0] ?? '') ? 'delay' : 'bounce';
  }
  if (actions.includes('failed')) {
    return 'bounce';
  }
  return actions.includes('delayed') ? 'delay' : 'notice';
}

function listFailedRecipients(mail: Email, status: string): string[] {
  const reported = status
    .split(/\r?\n\r?\n/)
    .filter(block => /^action: *failed/im.test(block))
    .flatMap(block => listFieldValues(block, '(?:final|original)-recipient'));
  // Exim names them in a header, and qmail on lines of their own.
  return [
    ...reported,
    findHeader(mail, 'x-failed-recipients'),
    ...(status.match(/^<\S{3,254}>:/gm) ?? []),
  ]
    .join()
    .toLowerCase()
    .split(/[\s,;:<>]+/)
    .filter(word => word.includes('@'));
}

/** Reads an RFC 3464 report, or the plain text that Exim and qmail send instead. */
export function readDeliveryReport(
  mail: Email,
  bodyText: string,
): DeliveryReport | undefined {
  if (!isReport(mail)) {
    return undefined;
  }
  const text = bodyText.slice(0, searchedLength);
  const status = findPartText(mail, statusType) ?? text;
  const returned = findPartText(mail, returnedType) ?? text;
  const [diagnosis] = listFieldValues(status, 'diagnostic-code');
  const [returnedId] = listFieldValues(returned, 'message-id');
  return {
    kind: classifyReport(status, mail.subject ?? ''),
    originalId: parseMessageIds(returnedId ?? mail.inReplyTo)[0],
    recipients: listFailedRecipients(mail, status),
    reason: sanitizeLine(
      diagnosis?.replace(/^[\w-]+;/, '') ??
        /\b5[0-7]\d[ -].*/.exec(text)?.[0] ??
        "The recipient's mail server returned it.",
    ),
  };
}
