import PostalMime, { type Attachment, type Email } from 'postal-mime';
import { limits } from './limits';

export function parseMime(raw: Uint8Array): Promise<Email> {
  return PostalMime.parse(raw, {
    // An attached message then stays whole, with its own sender, even when it is marked inline.
    forceRfc822Attachments: true,
    maxPartCount: limits.parts,
  });
}

/** `content` is a string only if the `attachmentEncoding` option is set. */
export function getAttachmentBytes({ content }: Attachment): Buffer {
  return Buffer.from(content as ArrayBuffer);
}
