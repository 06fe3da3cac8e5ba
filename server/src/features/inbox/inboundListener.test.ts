import { once } from 'node:events';
import { readdirSync, rmSync, writeFileSync } from 'node:fs';
import { connect } from 'node:net';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { deliverMail, foundAgency, serverForFile } from '../../testing';

const server = await serverForFile();
const { dataDir } = server.backend.settings;

const subjectsFor = async user =>
  (await user.call('listThreads', { query: {} })).items.map(
    ({ subject, messageCount }) => [subject, messageCount],
  );
const attachments = [{ filename: 'note.txt', content: 'Hello' }];

test('goes by the envelope, in any letter case and with any tag', async () => {
  const [maya, rival] = [await foundAgency(server), await foundAgency(server)];
  const address = maya.agency.inboundAddress
    .toUpperCase()
    .replace('@', '+ads@');
  await deliverMail(server, address, { to: rival.agency.inboundAddress });
  expect(await subjectsFor(maya)).toEqual([['Hello', 1]]);
  expect(await subjectsFor(rival)).toEqual([]);
});

test('refuses unknown recipients and never relays', async () => {
  const { inboundAddress } = (await foundAgency(server)).agency;
  for (const address of [
    `x${inboundAddress}`,
    inboundAddress.replace(/@.*/, '@example.com'),
    'postmaster@example.com',
  ]) {
    await expect(deliverMail(server, address, {})).rejects.toMatchObject({
      responseCode: 550,
    });
  }
});

test("keeps the postmaster's mail for the operator", async () => {
  await deliverMail(server, 'Postmaster@deskhand.localhost', {});
  expect(readdirSync(join(dataDir, 'postmaster'))).toHaveLength(1);
});

test.each(['Message-ID: <1@example.com>', 'Date: 4 Jan 2027 09:00 +0000'])(
  'stores once a message with "%s" that comes again by other relays',
  async header => {
    const maya = await foundAgency(server);
    const deliverBy = relay =>
      deliverMail(server, maya.agency.inboundAddress, {
        raw: `Received: by ${relay}\r\n${header}\r\nFrom: ida@example.com\r\nSubject: Again\r\nContent-Type: image/png; name=a.png\r\n\r\nHello`,
      });
    await Promise.all(['a', 'b', 'c'].map(deliverBy));
    await server.restart();
    await deliverBy('d');
    expect(await subjectsFor(maya)).toEqual([['Again', 1]]);
    expect(readdirSync(join(dataDir, 'files', maya.agency.id))).toHaveLength(1);
  },
);

test('names the limit when it refuses a large message', async () => {
  const maya = await foundAgency(server);
  const raw = `Subject: Big\r\n\r\n${`${'x'.repeat(998)}\r\n`.repeat(38_000)}`;
  await expect(
    deliverMail(server, maya.agency.inboundAddress, { raw }),
  ).rejects.toThrow(/552.*36 MB/);
  expect(await subjectsFor(maya)).toEqual([]);
});

test('asks the sender to try again while it cannot store', async () => {
  const maya = await foundAgency(server);
  const deliver = () =>
    deliverMail(server, maya.agency.inboundAddress, { attachments });
  const inTheWay = join(dataDir, 'files', maya.agency.id);
  writeFileSync(inTheWay, '');
  await expect(deliver()).rejects.toMatchObject({ responseCode: 451 });
  rmSync(inTheWay);
  await deliver();
  expect(await subjectsFor(maya)).toEqual([['Hello', 1]]);
});

test('stores nothing of a message that is cut off, and carries on', async () => {
  const maya = await foundAgency(server);
  const address = maya.agency.inboundAddress;
  const socket = connect(server.inboundPort, '127.0.0.1');
  for (const line of [
    'HELO example.com',
    'MAIL FROM:<ida@example.com>',
    `RCPT TO:<${address}>`,
    'DATA',
    'Subject: Half',
  ]) {
    await once(socket, 'data');
    socket.write(`${line}\r\n`);
  }
  socket.resetAndDestroy();
  await deliverMail(server, address, {});
  await server.restart();
  expect(await subjectsFor(maya)).toEqual([['Hello', 1]]);
});
