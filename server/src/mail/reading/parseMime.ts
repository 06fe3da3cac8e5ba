import { isUtf8 } from 'node:buffer';
import { TextDecoder } from '@exodus/bytes/encoding-lite.js';
import { simpleParser, type ParsedMail } from 'mailparser';

const fallbackCharset = 'windows-1252';

/** mailparser decodes 8-bit headers only as UTF-8. */
function transcodeHeaders(raw: Buffer): Buffer {
  const headers = raw.subarray(0, raw.toString('latin1').search(/\n\r?\n|$/));
  if (isUtf8(headers)) {
    return raw;
  }
  return Buffer.concat([
    Buffer.from(new TextDecoder(fallbackCharset).decode(headers)),
    raw.subarray(headers.length),
  ]);
}

/** True if `text` has non-ASCII characters and all of them are U+FFFD. */
function hasFailedDecoding(text: string): boolean {
  return text.includes('\ufffd') && !/[^\p{ASCII}\ufffd]/u.test(text);
}

function parseWithCharset(
  raw: Buffer,
  defaultTextCharset: string,
): Promise<ParsedMail> {
  return simpleParser(raw, {
    defaultTextCharset,
    keepCidLinks: true,
    keepDeliveryStatus: true,
    // An attached message then stays whole, with its own sender, even when it is marked inline.
    ignoreEmbedded: true,
    skipTextToHtml: true,
    checksumAlgo: 'sha256',
  });
}

/** Text without a declared charset is decoded as UTF-8 if valid, else as `fallbackCharset`. */
export async function parseMime(raw: Buffer): Promise<ParsedMail> {
  if (!isUtf8(raw)) {
    return parseWithCharset(transcodeHeaders(raw), fallbackCharset);
  }
  // Quoted-printable and base64 bodies can be checked only after decoding.
  const mail = await parseWithCharset(raw, 'utf-8');
  return [mail.text, mail.html].some(text => text && hasFailedDecoding(text))
    ? parseWithCharset(raw, fallbackCharset)
    : mail;
}
