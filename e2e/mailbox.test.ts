import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { dayMs } from '../server/src/clock';
import {
  addRecruiter,
  expectNoText,
  expectText,
  fill,
  foundAgency,
  freshEmail,
  productForFile,
  tap,
} from './support';
import { startDovecot } from './support/dovecot';

const dovecot = await startDovecot();
const { server, openPhone } = await productForFile({
  ALLOW_PRIVATE_HOSTS: 'true',
  INBOUND_DOMAIN: 'in.example.com',
});

async function createAgencyWithMailbox() {
  const maya = await foundAgency(server);
  const address = freshEmail();
  const { port, password } = dovecot;
  await maya.call('connectMailbox', {
    body: { address, host: '127.0.0.1', port, security: 'starttls', password },
  });
  return { maya, address };
}

async function invalidateSavedPassword(manager) {
  server.backend.settings.secretKey = randomUUID();
  await manager.call('checkMailbox');
}

test('a manager connects a mailbox from the empty inbox', async () => {
  const address = freshEmail();
  await dovecot.appendMessage(address, {
    subject: 'Night shifts',
    arrivedAt: new Date(Date.now() - 3 * dayMs),
  });
  const phone = await openPhone(await foundAgency(server), 'inbox');
  await tap(phone, /^Connect your mailbox/);
  await tap(phone, /^Another provider/);
  await expectText(phone, 'Your whole team will see this mail');
  await fill(phone, 'Email address', address);
  await fill(phone, 'Password', 'wrong');
  await tap(phone, /^Start from/);
  await tap(phone, 'The last 7 days', 'radio');
  await fill(phone, 'IMAP server', '127.0.0.1');
  await tap(phone, /^Encryption/);
  await tap(phone, 'STARTTLS', 'radio');
  await fill(phone, 'Port', String(dovecot.port));
  await tap(phone, 'Connect mailbox');
  await expectText(phone, 'refused this address or password');
  await fill(phone, 'Password', dovecot.password);
  await tap(phone, 'Connect mailbox');
  await expectText(phone, 'Last checked');

  await tap(phone, 'Back');
  await expectText(phone, 'Night shifts');
});

test('Reply all omits the address of the connected mailbox', async () => {
  const { maya, address } = await createAgencyWithMailbox();
  await dovecot.appendMessage(address, {
    subject: 'Night shifts',
    cc: 'omar@example.com',
  });
  const phone = await openPhone(maya, 'inbox');
  await tap(phone, /Night shifts/);
  await tap(phone, 'Reply all');
  await fill(phone, 'Message', 'We have two.');
  await tap(phone, 'Send');
  expect(await server.mailbox.take('ida@example.com')).toMatchObject({
    recipients: ['ida@example.com', 'omar@example.com'],
  });
});

test('a manager disconnects the mailbox', async () => {
  const { maya } = await createAgencyWithMailbox();
  const phone = await openPhone(maya, 'more');
  await tap(phone, /^Mailbox/);
  await tap(phone, 'Disconnect');
  await expectText(phone, 'Disconnect this mailbox?');
  await tap(phone, 'Disconnect');
  await expectText(phone, 'Where is your email?');
});

test('a recruiter sees that the connection has failed', async () => {
  const { maya, address } = await createAgencyWithMailbox();
  await invalidateSavedPassword(maya);
  const recruiterPhone = await openPhone(
    await addRecruiter(server, maya),
    'inbox',
  );
  await expectText(recruiterPhone, `Ask a manager to check ${address}.`);
});

test('a manager restores the connection by entering the password', async () => {
  const { maya, address } = await createAgencyWithMailbox();
  await invalidateSavedPassword(maya);
  await dovecot.appendMessage(address, { subject: 'Sent meanwhile' });
  const phone = await openPhone(maya, 'inbox');
  await tap(phone, 'Fix');
  await tap(phone, 'Enter password');
  await fill(phone, 'Password', dovecot.password);
  await tap(phone, 'Save settings');
  await expectText(phone, 'Mailbox connected');
  await expectNoText(phone, 'Needs password');
  await tap(phone, 'Back');
  await expectText(phone, 'Sent meanwhile');
});

test('the Microsoft 365 screen shows the forwarding address', async () => {
  const maya = await foundAgency(server);
  const phone = await openPhone(maya, 'more/mailbox');
  await tap(phone, /^Microsoft 365/);
  await expectText(phone, maya.agency.inboundAddress);
});
