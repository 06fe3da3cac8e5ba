import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { chmodSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir, userInfo } from 'node:os';
import { join } from 'node:path';
import { ImapFlow } from 'imapflow';
import { createTransport, type SendMailOptions } from 'nodemailer';
import { afterAll, vi } from 'vitest';
import { findFreePorts } from '../../dev/support/freePorts';

type Mail = SendMailOptions & { folder?: string; arrivedAt?: Date };

type Dovecot = {
  /** Plaintext IMAP. Offers STARTTLS when started with `tls: true`. */
  port: number;
  tlsPort: number;
  /** Self-signed, for 127.0.0.1. */
  certificateFile: string;
  /** Valid for every username; each username gets its own mailbox. */
  password: string;
  /** Runs `callback` in a read-write IMAP session for `address`. */
  runSession<Result>(
    address: string,
    callback: (imap: ImapFlow) => Promise<Result>,
  ): Promise<Result>;
  appendMessage(address: string, mail: Mail): Promise<void>;
};

const password = 'only-for-tests';

function buildConfig(directory: string, port: number, tlsPort: number): string {
  // Dovecot refuses to read mail as root.
  const user = userInfo().uid === 0 ? 'dovecot' : userInfo().username;
  const group = String(execFileSync('id', ['-gn', user])).trim();
  return `
    base_dir = ${directory}/run
    state_dir = ${directory}/state
    log_path = ${directory}/log
    protocols = imap
    listen = 127.0.0.1
    ssl = ${tlsPort ? 'yes' : 'no'}
    ssl_cert = <${directory}/certificate.pem
    ssl_key = <${directory}/key.pem
    default_internal_user = ${user}
    default_internal_group = ${group}
    default_login_user = ${user}
    first_valid_uid = 1
    mail_location = maildir:${directory}/mail/%u
    mail_uid = ${user}
    mail_gid = ${group}
    auth_failure_delay = 0
    passdb {
      driver = static
      args = password=${password}
    }
    service anvil {
      chroot =
      unix_listener anvil-auth-penalty {
        mode = 0
      }
    }
    service imap-login {
      chroot =
      inet_listener imap {
        port = ${port}
      }
      inet_listener imaps {
        port = ${tlsPort}
      }
    }
  `;
}

/** Starts Dovecot on loopback with a temporary directory and free ports, and stops it after the test file. */
export async function startDovecot({ tls = false } = {}): Promise<Dovecot> {
  const directory = mkdtempSync(join(tmpdir(), 'deskhand-imap-'));
  chmodSync(directory, 0o1777);
  const opensslArguments =
    'req -x509 -newkey ec -pkeyopt ec_paramgen_curve:P-256 -nodes -subj /CN=Test -addext subjectAltName=IP:127.0.0.1 -keyout key.pem -out certificate.pem';
  execFileSync('openssl', opensslArguments.split(' '), {
    cwd: directory,
    stdio: 'pipe',
  });
  const [port, secondPort] = await findFreePorts(2);
  // Port 0 disables a Dovecot listener.
  const tlsPort = tls ? secondPort : 0;
  const configFile = join(directory, 'dovecot.conf');
  writeFileSync(configFile, buildConfig(directory, port, tlsPort));
  const child = spawn('/usr/sbin/dovecot', ['-F', '-c', configFile], {
    stdio: 'inherit',
  });
  await once(child, 'spawn');
  const exited = once(child, 'exit');
  afterAll(async () => {
    child.kill();
    await exited;
    rmSync(directory, { recursive: true, maxRetries: 5 });
  });

  const runSession: Dovecot['runSession'] = async (user, callback) => {
    const imap = new ImapFlow({
      host: '127.0.0.1',
      port,
      secure: false,
      doSTARTTLS: false,
      auth: { user, pass: password },
      logger: false,
    });
    await imap.connect();
    return callback(imap).finally(() => imap.logout());
  };
  await vi.waitFor(() => runSession('probe', imap => imap.noop()), 30_000);

  return {
    port,
    tlsPort,
    certificateFile: join(directory, 'certificate.pem'),
    password,
    runSession,
    async appendMessage(to, { folder = 'INBOX', arrivedAt, ...mail }) {
      const { message } = await createTransport({
        streamTransport: true,
        buffer: true,
      }).sendMail({ from: 'ida@example.com', to, text: 'Hello', ...mail });
      await runSession(to, imap =>
        imap.append(folder, message as Buffer, [], arrivedAt),
      );
    },
  };
}
