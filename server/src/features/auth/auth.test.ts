import { describe, expect, test } from 'vitest';
import { dayMs, hourMs, minuteMs } from '../../clock';
import { createLog } from '../../log';
import {
  addRecruiter,
  ApiClient,
  foundAgency,
  freshEmail,
  serverForFile,
  signIn,
  startTestServer,
} from '../../testing';

const server = await serverForFile();
const visitor = new ApiClient(server.url);

async function askForCode(email) {
  await visitor.call('requestCode', { body: { email } });
  return server.mailbox.takeCode(email);
}
const enter = (email, code) =>
  visitor.attempt('createSession', { body: { email, code } });
const another = code => String((Number(code) + 1) % 1e6).padStart(6, '0');

describe('a sign-in code', () => {
  test('works once, whatever the letter case of the address and spaces in the code', async () => {
    const email = freshEmail();
    const code = await askForCode(email);
    const first = await enter(
      ` ${email.toUpperCase()} `,
      `${code.slice(0, 3)} ${code.slice(3)}`,
    );
    expect(first.body).toEqual({
      token: expect.any(String),
      member: null,
      agency: null,
    });
    expect((await enter(email, code)).body.error.message).toBe(
      'That code is wrong or has expired.',
    );
  });

  test('expires after ten minutes', async () => {
    const email = freshEmail();
    const code = await askForCode(email);
    server.clock.advance(10 * minuteMs);
    expect((await enter(email, code)).status).toBe(422);
  });

  test('works for no other address', async () => {
    expect(
      (await enter(freshEmail(), await askForCode(freshEmail()))).status,
    ).toBe(422);
  });

  test('is void after five wrong tries, also when they come at once', async () => {
    const email = freshEmail();
    const code = await askForCode(email);
    const tries = await Promise.all(
      Array.from({ length: 8 }, () => enter(email, another(code))),
    );
    expect(tries.filter(({ status }) => status === 422)).toHaveLength(5);
    expect(await enter(email, code)).toMatchObject({
      status: 429,
      body: { error: { message: 'Too many tries. Send a new code.' } },
    });
  });

  test('is sent to one address at most five times an hour', async () => {
    const email = freshEmail();
    for (let sent = 0; sent < 5; sent += 1) {
      await askForCode(email);
    }
    const sixth = await visitor.attempt('requestCode', { body: { email } });
    expect(sixth.status).toBe(429);
    expect(Number(sixth.headers.get('retry-after'))).toBeGreaterThan(3000);
    server.clock.advance(hourMs);
    expect((await enter(email, await askForCode(email))).status).toBe(200);
  });

  test('stops working for the day after twenty wrong tries', async () => {
    const email = freshEmail();
    for (let codes = 0; codes < 4; codes += 1) {
      const code = await askForCode(email);
      await Promise.all(
        Array.from({ length: 5 }, () => enter(email, another(code))),
      );
    }
    expect((await enter(email, await askForCode(email))).status).toBe(429);
    server.clock.advance(dayMs);
    expect((await enter(email, await askForCode(email))).status).toBe(200);
  });

  test('is stored only as a hash, as is the token', async () => {
    const email = freshEmail();
    const { token } = await signIn(server, email);
    const code = await askForCode(email);
    const { root } = server.backend.database;
    const rows = [
      ...(await root
        .selectFrom('signInCodes')
        .selectAll()
        .where('email', '=', email)
        .execute()),
      ...(await root
        .selectFrom('sessions')
        .selectAll()
        .where('email', '=', email)
        .execute()),
    ];
    expect(rows).toHaveLength(3);
    expect(rows.flatMap(Object.values)).not.toContain(code);
    expect(JSON.stringify(rows)).not.toContain(token);
  });
});

describe('a session', () => {
  test('opens the agency on a second device, and ends on signing out of only that one', async () => {
    const maya = await foundAgency(server);
    const tablet = await signIn(server, maya.member.email);
    expect((await tablet.call('getMe')).agency).toEqual(maya.agency);
    await tablet.call('endSession');
    expect((await tablet.attempt('getMe')).status).toBe(401);
    expect((await maya.attempt('getMe')).status).toBe(200);
  });

  test('lasts while it is used, and ends after thirty idle days', async () => {
    const maya = await foundAgency(server);
    for (const [days, status] of [
      [29, 200],
      [29, 200],
      [31, 401],
    ]) {
      server.clock.advance(days * dayMs);
      expect((await maya.attempt('getMe')).status).toBe(status);
    }
  });
});

test('a public server answers strangers as it does members, and mails only the members', async ({
  onTestFinished,
}) => {
  const exposed = await startTestServer({
    PUBLIC_URL: 'https://desk.example.com',
    AGENCY_CREATORS: '@north.example',
  });
  onTestFinished(exposed.stop);
  const maya = await foundAgency(exposed, { email: 'maya@north.example' });
  await maya.call('inviteMember', { body: { email: 'tom@example.com' } });
  const ask = email =>
    new ApiClient(exposed.url).attempt('requestCode', { body: { email } });

  const { status, body } = await ask('stranger@notnorth.example');
  expect(await ask('maya@north.example')).toMatchObject({ status, body });
  await exposed.mailbox.take('maya@north.example');
  const tom = await signIn(exposed, 'tom@example.com');

  expect(exposed.mailbox.messages).toEqual([]);
  expect(
    (
      await tom.attempt('createAgency', {
        body: { name: 'Rival', memberName: 'Tom' },
      })
    ).status,
  ).toBe(403);
});

test('a dead mail server is reported, and uses up no codes', async ({
  onTestFinished,
}) => {
  const broken = await startTestServer({}, { log: createLog({ write() {} }) });
  onTestFinished(broken.stop);
  await broken.mailbox.stop();
  for (let tries = 0; tries < 6; tries += 1) {
    const reply = await new ApiClient(broken.url).attempt('requestCode', {
      body: { email: 'maya@example.com' },
    });
    expect(reply.body.error.message).toBe("Couldn't send the code. Try again.");
  }
});

test("signing out the other devices ends their waiting polls, and spares a teammate's", async () => {
  const maya = await foundAgency(server);
  const tom = await addRecruiter(server, maya);
  const lostPhone = await signIn(server, maya.member.email);
  const { cursor } = await lostPhone.call('getChanges');
  const waiting = lostPhone.attempt('getChanges', { query: { since: cursor } });
  expect((await maya.call('listSessions')).items).toMatchObject([
    { current: true },
    { current: false },
  ]);

  await maya.call('endOtherSessions');

  expect((await waiting).status).toBe(401);
  expect((await maya.call('listSessions')).items).toHaveLength(1);
  expect((await tom.attempt('getMe')).status).toBe(200);
});
