import { isUtf8 } from 'node:buffer';
import { simpleParser, type ParsedMail } from 'mailparser';

export function parseMime(raw: Buffer): Promise<ParsedMail> {
  return simpleParser(raw, {
    defaultTextCharset: isUtf8(raw) ? 'utf-8' : 'windows-1252',
    keepCidLinks: true,
    keepDeliveryStatus: true,
    // An attached message then stays whole, with its own sender, even when it is marked inline.
    ignoreEmbedded: true,
    skipTextToHtml: true,
    checksumAlgo: 'sha256',
  });
}
