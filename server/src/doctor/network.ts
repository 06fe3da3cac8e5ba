import { X509Certificate } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { dayMs } from '../clock';
import {
  createListenErrorHandler,
  listenerSettingNames,
  type Listener,
} from '../network/listenFailure';
import { readCertificate } from '../mail/inboundCertificate';
import { verifyMailServer } from '../mail/mailer';
import type { Settings } from '../settings';
import { SetupError } from '../setupError';
import { createFinding, type Finding } from './finding';

const renewalWarningMs = 14 * dayMs;

async function probePort(
  listener: Listener,
  host: string,
  port: number,
): Promise<Finding> {
  const probe = createServer().listen(port, host);
  try {
    await once(probe, 'listening');
    probe.close();
    return createFinding('ok', `Port ${port} on ${host} is free.`);
  } catch (cause) {
    const error = cause as NodeJS.ErrnoException;
    return error.code === 'EADDRINUSE'
      ? createFinding(
          'note',
          `Port ${port} on ${host} is in use. Unless that is Deskhand, change ${listenerSettingNames[listener]}.`,
        )
      : createListenErrorHandler(listener)(error);
  }
}

export async function* checkPorts(settings: Settings): AsyncGenerator<Finding> {
  yield probePort('http', settings.bindAddress, settings.port);
  yield probePort('mail', settings.inboundBindAddress, settings.inboundPort);
}

export function* checkAccess({
  exposed,
  publicUrl,
  agencyCreators,
}: Settings): Generator<Finding> {
  if (!exposed) {
    yield createFinding(
      'ok',
      'They are valid. Only this machine can reach the server.',
    );
    return;
  }
  yield createFinding(
    'ok',
    'They are valid, and other people can reach the server.',
  );
  if (!publicUrl?.startsWith('https:')) {
    yield createFinding(
      'note',
      'PUBLIC_URL is not an https:// address, which the phone apps need.',
    );
  }
  if (agencyCreators.includes('*')) {
    yield createFinding(
      'note',
      'AGENCY_CREATORS lets anyone create an agency and send mail from it.',
    );
  }
}

export async function* checkOutgoingMail({
  smtpUrl,
  mailFrom,
}: Settings): AsyncGenerator<Finding> {
  if (!smtpUrl) {
    yield createFinding(
      'note',
      'SMTP_URL is not set, so sign-in codes are printed and no mail is sent.',
    );
    return;
  }
  await verifyMailServer(smtpUrl).catch(cause => {
    throw SetupError.because(
      "The mail server at SMTP_URL can't be used",
      cause,
    );
  });
  yield createFinding(
    'ok',
    `${new URL(smtpUrl).host} accepts Deskhand's connection.`,
  );
  if (/\.localhost>?$/.test(mailFrom)) {
    yield createFinding(
      'note',
      'Set MAIL_FROM to an address that the mail server may send for.',
    );
  }
}

export function* checkInboundMail({
  inboundDomainIsSet,
  inboundTls,
}: Settings): Generator<Finding> {
  if (!inboundDomainIsSet) {
    yield createFinding(
      'note',
      'INBOUND_DOMAIN is not set, so outside mail arrives only through connected mailboxes.',
    );
  } else if (!inboundTls) {
    yield createFinding(
      'note',
      'Mail arrives unencrypted. Set INBOUND_TLS_CERT_FILE and INBOUND_TLS_KEY_FILE.',
    );
  }
  if (inboundTls) {
    const { validTo } = new X509Certificate(readCertificate(inboundTls).cert);
    const remainingMs = Date.parse(validTo) - Date.now();
    yield remainingMs < 0
      ? createFinding(
          'problem',
          `The certificate in INBOUND_TLS_CERT_FILE expired on ${validTo}.`,
        )
      : createFinding(
          remainingMs < renewalWarningMs ? 'note' : 'ok',
          `The STARTTLS certificate expires on ${validTo}.`,
        );
  }
}
