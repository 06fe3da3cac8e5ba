import { execFileSync } from 'node:child_process';
import { copyFileSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { createTransport } from 'nodemailer';
import { beforeEach, describe, expect, test } from 'vitest';
import { foundAgency, startTestServer } from '../dev/support';
import { newDataDir, runCli } from '../server/src/testing/commands';

const servername = 'mx.example.com';

/** Creates a self-signed certificate that expires in two days. */
function createCertificate() {
  const directory = newDataDir();
  const args = `req -x509 -newkey rsa:2048 -nodes -days 2 -subj /CN=${servername} -keyout key.pem -out cert.pem`;
  execFileSync('openssl', args.split(' '), { cwd: directory, stdio: 'ignore' });
  const certPath = join(directory, 'cert.pem');
  const keyPath = join(directory, 'key.pem');
  return {
    certPath,
    keyPath,
    clientOptions: {
      requireTLS: true,
      tls: { ca: readFileSync(certPath), servername },
    },
    settings: {
      DATA_DIR: directory,
      INBOUND_TLS_CERT_FILE: certPath,
      INBOUND_TLS_KEY_FILE: keyPath,
    },
  };
}

describe('inbound mail with a certificate', () => {
  let certificate;
  let server;
  let manager;

  beforeEach(async ({ onTestFinished }) => {
    certificate = createCertificate();
    server = await startTestServer(certificate.settings);
    onTestFinished(server.stop);
    manager = await foundAgency(server);
  });

  async function expectDelivery(clientOptions) {
    const transport = createTransport({
      host: '127.0.0.1',
      port: server.inboundPort,
      ...clientOptions,
    });
    await transport.sendMail({
      from: 'ida@example.com',
      to: manager.agency.inboundAddress,
    });
    const threads = await manager.call('listThreads', { query: {} });
    expect(threads.items).toHaveLength(1);
  }

  test('is accepted over STARTTLS', async () => {
    await expectDelivery(certificate.clientOptions);
  });

  test('is accepted from a sender without TLS', async () => {
    await expectDelivery({ ignoreTLS: true });
  });

  test('uses a renewed certificate without a restart', async () => {
    const renewed = createCertificate();
    copyFileSync(renewed.certPath, certificate.certPath);
    copyFileSync(renewed.keyPath, certificate.keyPath);
    await expectDelivery(renewed.clientOptions);
  });

  test('keeps the old certificate while the file is empty', async () => {
    writeFileSync(certificate.certPath, '');
    await expectDelivery(certificate.clientOptions);
  });

  test('keeps the old certificate until the new key is written', async () => {
    copyFileSync(createCertificate().certPath, certificate.certPath);
    await expectDelivery(certificate.clientOptions);
  });
});

test('a mismatched key stops start-up', async () => {
  const settings = {
    ...createCertificate().settings,
    INBOUND_TLS_KEY_FILE: createCertificate().keyPath,
  };
  expect(await runCli(['serve'], settings, 1)).toMatch(
    /INBOUND_TLS_KEY_FILE.*mismatch/,
  );
});

test('doctor notes a certificate that expires soon', async () => {
  expect(await runCli(['doctor'], createCertificate().settings)).toMatch(
    /note +Inbound mail +The STARTTLS certificate expires/,
  );
});
