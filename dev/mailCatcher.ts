import { mkdtempSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { MailDev } from 'maildev';
import type { Mailbox } from './support';

const host = '127.0.0.1';
const smtp = 1025;
const web = 1080;

type Caught = { subject: string; to: { address: string }[] };

/** Keeps everything that the stand-in sends, and shows it on a web page. */
export async function startMailCatcher(): Promise<
  Pick<Mailbox, 'smtpUrl' | 'takeCode' | 'stop'> & { url: string }
> {
  const mailDirectory = mkdtempSync(join(tmpdir(), 'deskhand-mail-'));
  const catcher = new MailDev({
    smtp,
    web,
    ip: host,
    webIp: host,
    mailDirectory,
    silent: true,
  });
  await catcher.start();
  const url = `http://${host}:${web}`;
  return {
    url,
    smtpUrl: `smtp://${host}:${smtp}`,
    async takeCode(address) {
      const caught = (await (
        await fetch(`${url}/api/email`)
      ).json()) as Caught[];
      return (
        caught
          .find(({ to }) => to[0]?.address === address)
          ?.subject.match(/\d{6}/)?.[0] ?? ''
      );
    },
    stop: () => catcher.stop(),
  };
}
