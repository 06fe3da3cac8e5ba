import { hash } from 'node:crypto';
import type { Email } from 'postal-mime';
import { detectAutomaticKind } from './automatic';
import { getBodyText } from './bodyText';
import { readContents, type Contents } from './contents';
import { readDeliveryReport } from './deliveryReport';
import {
  findHeader,
  listMailboxes,
  parseMessageIds,
  sanitizeLine,
  listReferences,
  getSender,
} from './headers';
import { limits } from './limits';
import { getAttachmentBytes, parseMime } from './parseMime';
import type { ReadMail } from './types';
import { extractZippedDocuments } from './zipArchives';

const mailHeaders = ['from', 'to', 'subject', 'date', 'content-type'];

/** Where lines end in a bare CR, the whole message is taken for one header. */
function hasHeaders({ headers, headerLines }: Email): boolean {
  return (
    headers.some(({ key }) => mailHeaders.includes(key)) &&
    !headerLines.some(({ line }) => /\r\r[^\n]/.test(line))
  );
}

/** Relays add headers to each delivery, so the bytes cannot tell a repeat. Nor can the id: some mailers reuse theirs. */
function computeFingerprint(mail: Email, bodyText: string): string {
  const identity = [
    mail.messageId ?? findHeader(mail, 'date'),
    getSender(mail).email,
    mail.subject,
    bodyText,
    mail.attachments.map(part => hash('sha256', getAttachmentBytes(part))),
  ];
  return hash('sha256', JSON.stringify(identity), 'base64url');
}

/** Null for bytes in which no message can be made out. */
export async function readMail(raw: Buffer): Promise<ReadMail | null> {
  const mail = await parseMime(raw);
  const sender = getSender(mail);
  const bodyText = getBodyText(mail);
  if (!hasHeaders(mail)) {
    return null;
  }
  const report = readDeliveryReport(mail, bodyText);
  // What a bounce returns is our own mail, and a resume in it is no new applicant.
  const contents: Contents = report
    ? { text: bodyText, files: [], complete: true }
    : await readContents(mail, bodyText);
  const unzipped = await extractZippedDocuments(contents.files);
  const files = [...contents.files, ...unzipped.files];
  const isWithinLimits =
    unzipped.complete &&
    contents.text.length <= limits.characters &&
    files.length <= limits.attachments;
  // A multipart whose boundary never comes parses without complaint, as nothing.
  const hasMissingParts =
    /^multipart\//i.test(findHeader(mail, 'content-type') ?? '') &&
    mail.text === undefined &&
    !mail.html &&
    mail.attachments.length === 0;

  return {
    fingerprint: computeFingerprint(mail, bodyText),
    message: {
      from: sender.email,
      fromName: sender.name,
      replyTo: listMailboxes(mail.replyTo)[0]?.email ?? null,
      to: listMailboxes(mail.to).map(({ email }) => email),
      cc: listMailboxes(mail.cc).map(({ email }) => email),
      subject: sanitizeLine(mail.subject ?? ''),
      bodyText: contents.text.slice(0, limits.characters),
      providerId: parseMessageIds(mail.messageId)[0] ?? null,
      references: listReferences(mail).concat(report?.originalId ?? []),
      automaticKind: report?.kind ?? detectAutomaticKind(mail),
      decoded:
        contents.complete && isWithinLimits && !hasMissingParts
          ? 'fully'
          : 'partly',
    },
    attachments: files.slice(0, limits.attachments),
    bounce:
      report?.kind === 'bounce' && report.originalId
        ? {
            originalId: report.originalId,
            reason: report.reason,
            recipients: report.recipients,
          }
        : undefined,
  };
}
