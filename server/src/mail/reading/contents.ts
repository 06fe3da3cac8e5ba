import type { Attachment, ParsedMail } from 'mailparser';
import { detectResumeFormat } from '../../resumes/formats/detectResumeFormat';
import { authorsOf } from './authors';
import { bodyTextOf } from './bodyText';
import { oneLine, sanitizeFileName, senderOf } from './headers';
import { limits } from './limits';
import { convertMsgToMime } from './outlookMessage';
import { parseMime } from './parseMime';
import type { MailedFile } from './types';

export type Contents = {
  text: string;
  files: MailedFile[];
  /** False if an attached message was left unopened. */
  complete: boolean;
};

function isOutlookMessage({ contentType, filename = '' }: Attachment): boolean {
  return (
    contentType === 'application/vnd.ms-outlook' || /\.msg$/i.test(filename)
  );
}

function isMessage(part: Attachment): boolean {
  return (
    /^message\/(rfc822|global)$/.test(part.contentType) ||
    /\.eml$/i.test(part.filename ?? '') ||
    isOutlookMessage(part)
  );
}

async function parseAttachedMessage(part: Attachment): Promise<ParsedMail> {
  return parseMime(
    isOutlookMessage(part)
      ? await convertMsgToMime(part.content)
      : part.content,
  );
}

/** Neither `inline` nor a Content-ID marks a logo: Apple Mail sends resumes inline, and Gmail gives every file an id. */
function withoutLogos({ html, attachments }: ParsedMail): Attachment[] {
  const shown = new Set(
    (html || '').replaceAll('%40', '@').match(/(?<=\bcid:)[^\s"'>)]+/gi),
  );
  return attachments.filter(
    ({ cid = '', contentType }) =>
      !(contentType.startsWith('image/') && shown.has(cid)),
  );
}

/** Parts without a name are mail programs' own business, unless they could be a resume. */
async function getFileName(part: Attachment): Promise<string | undefined> {
  const name = sanitizeFileName(part.filename ?? '');
  if (name) {
    return name;
  }
  const format = !isMessage(part) && detectResumeFormat(part.content);
  return format ? `attachment.${format}` : undefined;
}

function asForwarded(mail: ParsedMail, text: string): string {
  const { name, email } = senderOf(mail);
  return [
    '----- Attached message -----',
    oneLine(`From: ${name} <${email}>`),
    oneLine(`Subject: ${mail.subject ?? ''}`),
    '',
    text,
  ].join('\n');
}

/** The text and the files that a reader should see, with those of attached messages following each in place. */
export async function readContents(
  mail: ParsedMail,
  bodyText: string,
  depth = 0,
): Promise<Contents> {
  const parts = withoutLogos(mail);
  const authors = parts.length > 0 ? authorsOf(mail, bodyText, depth > 0) : [];
  const texts = [bodyText];
  const files: MailedFile[] = [];
  let complete = true;

  for (const part of parts) {
    const name = await getFileName(part);
    if (name) {
      files.push({ name, bytes: part.content, authors });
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
    const inner = await readContents(attached, bodyTextOf(attached), depth + 1);
    texts.push(inner.text && asForwarded(attached, inner.text));
    files.push(...inner.files);
    complete &&= inner.complete;
  }
  return { text: texts.filter(Boolean).join('\n\n'), files, complete };
}
