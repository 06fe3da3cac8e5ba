import { simpleParser, type ParsedMail } from 'mailparser';

export function parseMime(raw: Buffer): Promise<ParsedMail> {
  return simpleParser(raw, {
    keepCidLinks: true,
    keepDeliveryStatus: true,
    // An attached message then stays whole, with its own sender, even when it is marked inline.
    ignoreEmbedded: true,
    skipTextToHtml: true,
    checksumAlgo: 'sha256',
  });
}
