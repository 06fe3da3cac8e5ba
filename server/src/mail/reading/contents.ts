import type { Attachment, ParsedMail } from 'mailparser';
import { detectResumeFormat } from '../../resumes/formats/detectResumeFormat';
import { authorsOf } from './authors';
import { bodyTextOf } from './bodyText';
import { oneLine, senderOf } from './headers';
import { limits } from './limits';
import { parseMime } from './parseMime';
import type { MailedFile } from './types';

export type Contents = {
  text: string;
  files: MailedFile[];
  /** False if an attached message was left unopened. */
  complete: boolean;
};

function isMessage({ contentType, filename = '' }: Attachment): boolean {
  return (
    /^message\/(rfc822|global)$/.test(contentType) || /\.eml$/i.test(filename)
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
async function nameOf(part: Attachment): Promise<string | undefined> {
  const name = oneLine(part.filename?.split(/[\\/]/).at(-1) ?? '');
  if (name) {
    return name.normalize();
  }
  const format = !isMessage(part) && (await detectResumeFormat(part.content));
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
export async function contentsOf(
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
    const name = await nameOf(part);
    if (name) {
      files.push({ name, bytes: part.content, authors });
    }
    if (!isMessage(part)) {
      continue;
    }
    const attached =
      depth < limits.nesting &&
      (await parseMime(part.content).catch(() => undefined));
    if (!attached) {
      complete = false;
      continue;
    }
    const inner = await contentsOf(attached, bodyTextOf(attached), depth + 1);
    texts.push(inner.text && asForwarded(attached, inner.text));
    files.push(...inner.files);
    complete &&= inner.complete;
  }
  return { text: texts.filter(Boolean).join('\n\n'), files, complete };
}
