import type { Attachment, Email } from 'postal-mime';
import { detectResumeFormat } from '../../resumes/formats/detectResumeFormat';
import { listAuthors } from './authors';
import { getBodyText } from './bodyText';
import { sanitizeLine, sanitizeFileName, getSender } from './headers';
import { limits } from './limits';
import { convertMsgToMime } from './outlookMessage';
import { getAttachmentBytes, parseMime } from './parseMime';
import { extractTnefFiles, isTnef } from './tnef';
import type { MailedFile } from './types';

export type Contents = {
  text: string;
  files: MailedFile[];
  /** False if an attached message or a part of a winmail.dat was not extracted. */
  complete: boolean;
};

function isOutlookMessage({ mimeType, filename }: Attachment): boolean {
  return (
    mimeType === 'application/vnd.ms-outlook' || /\.msg$/i.test(filename ?? '')
  );
}

function isMessage(part: Attachment): boolean {
  return (
    /^message\/(rfc822|global)$/.test(part.mimeType) ||
    /\.eml$/i.test(part.filename ?? '') ||
    isOutlookMessage(part)
  );
}

function isImage({ mimeType, filename }: Attachment): boolean {
  return (
    mimeType.startsWith('image/') || /\.(gif|jpe?g|png)$/i.test(filename ?? '')
  );
}

async function parseAttachedMessage(part: Attachment): Promise<Email> {
  const bytes = getAttachmentBytes(part);
  return parseMime(
    isOutlookMessage(part) ? await convertMsgToMime(bytes) : bytes,
  );
}

/** Neither `inline` nor a Content-ID marks a logo: Apple Mail sends resumes inline, and Gmail gives every file an id. */
function omitLogos({ html = '', attachments }: Email): Attachment[] {
  const referencedIds = new Set(
    html.replaceAll('%40', '@').match(/(?<=\bcid:)[^\s"'>)]+/gi),
  );
  return attachments.filter(part => {
    const contentId = part.contentId?.replace(/^<|>$/g, '') ?? '';
    return !(isImage(part) && referencedIds.has(contentId));
  });
}

/** An unnamed part is a mail program's metadata, such as a signature, unless it could be a resume. */
function getDefaultFileName(bytes: Buffer): string | undefined {
  const format = detectResumeFormat(bytes);
  return format ? `attachment.${format}` : undefined;
}

function formatAttachedMessage(mail: Email, text: string): string {
  const { name, email } = getSender(mail);
  return [
    '----- Attached message -----',
    sanitizeLine(`From: ${name} <${email}>`),
    sanitizeLine(`Subject: ${mail.subject ?? ''}`),
    '',
    text,
  ].join('\n');
}

/** The text and the files that a reader should see, with those of attached messages following each in place. */
export async function readContents(
  mail: Email,
  bodyText: string,
  depth = 0,
): Promise<Contents> {
  const parts = omitLogos(mail);
  const authors =
    parts.length > 0 ? listAuthors(mail, bodyText, depth > 0) : [];
  const texts = [bodyText];
  const files: MailedFile[] = [];
  let complete = true;

  function addFile(path: string, bytes: Buffer): void {
    const name = sanitizeFileName(path) || getDefaultFileName(bytes);
    if (name) {
      files.push({ name, bytes, authors });
    }
  }

  for (const part of parts) {
    const bytes = getAttachmentBytes(part);
    if (part.filename || !isMessage(part)) {
      addFile(part.filename ?? '', bytes);
    }
    if (isTnef(bytes)) {
      const extracted = extractTnefFiles(bytes);
      extracted.files.forEach(file => addFile(file.name, file.bytes));
      complete &&= extracted.complete;
    }
    if (!isMessage(part)) {
      continue;
    }
    const attached =
      depth < limits.nesting &&
      (await parseAttachedMessage(part).catch(() => undefined));
    if (!attached) {
      complete = false;
      continue;
    }
    const inner = await readContents(
      attached,
      getBodyText(attached),
      depth + 1,
    );
    texts.push(inner.text && formatAttachedMessage(attached, inner.text));
    files.push(...inner.files);
    complete &&= inner.complete;
  }
  return { text: texts.filter(Boolean).join('\n\n'), files, complete };
}
