import { TextDecoder } from '@exodus/bytes/encoding.js';

/**
 * The `TextDecoder` for postal-mime. Node 20's own decodes ’, € and – wrongly in Windows-1252.
 *
 * It rejects the label "us-ascii", which mailers also put on UTF-8 and Windows-1252 text.
 * postal-mime then decodes the part as one without a charset, which handles all three.
 */
export class MailTextDecoder extends TextDecoder {
  constructor(label = 'utf-8', options?: { ignoreBOM?: boolean }) {
    if (label === 'us-ascii' || label === 'ascii') {
      throw new RangeError(`label "${label}" does not identify an encoding`);
    }
    super(label, options);
  }
}
