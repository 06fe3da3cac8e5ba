import { hash } from 'node:crypto';
import { workerPath } from '../../builtFiles';
import { createProcessPool } from '../../processes/processPool';
import { limits } from './limits';
import type { ReadMail } from './types';

export type MailReader = {
  /** Rejects only for a fault that is not the message's, such as a shutdown. */
  read(raw: Buffer): Promise<ReadMail>;
  close(): Promise<void>;
};

function createEmptyMail(raw: Buffer): ReadMail {
  return {
    fingerprint: hash('sha256', raw, 'base64url'),
    message: {
      from: '',
      fromName: '',
      replyTo: null,
      to: [],
      cc: [],
      subject: '',
      bodyText: '',
      providerId: null,
      references: [],
      automaticKind: null,
      decoded: 'not',
    },
    attachments: [],
  };
}

/** Reads strangers' mail in child processes, under caps on time and memory. */
export function createMailReader(): MailReader {
  const pool = createProcessPool<Buffer, ReadMail>(
    workerPath('mail'),
    limits.reader,
  );

  /** The headers of a message that failed to parse may still name its sender. */
  async function readHeadersOnly(raw: Buffer): Promise<ReadMail> {
    const blank = createEmptyMail(raw);
    const headers = await pool.run(
      raw.subarray(0, raw.indexOf('\r\n\r\n') + 4),
    );
    return headers
      ? { ...blank, message: { ...headers.message, decoded: 'not' } }
      : blank;
  }

  return {
    async read(raw) {
      const mail = (await pool.run(raw)) ?? (await readHeadersOnly(raw));
      if (mail.message.decoded !== 'fully') {
        mail.attachments.push({
          name: 'original.eml',
          bytes: raw,
          authors: [],
        });
      }
      return mail;
    },
    close: pool.close,
  };
}
