import { expect, test } from 'vitest';
import { dayMs } from '../../clock';
import {
  addRecruiter,
  foundAgency,
  freshEmail,
  serverForFile,
  signIn,
} from '../../testing';

const server = await serverForFile();

const join = (user, inviteCode) =>
  user.attempt('joinAgency', { body: { inviteCode, memberName: 'Tom' } });

async function invitation() {
  const maya = await foundAgency(server);
  const email = freshEmail();
  return {
    maya,
    email,
    invite: await maya.call('inviteMember', {
      body: { email: email.toUpperCase() },
    }),
  };
}

test('a new agency has its founder as manager and six stages', async () => {
  const maya = await foundAgency(server, { name: 'Nörth Staffing' });
  expect(maya.member).toMatchObject({ role: 'manager', status: 'active' });
  expect(maya.agency.currency).toBe('GBP');
  expect(maya.agency.inboundAddress).toMatch(
    /^north-staffing-\w{10}@deskhand\.localhost$/,
  );
  expect(
    (await maya.call('listStages')).items.map(({ name, isTerminal }) => [
      name,
      isTerminal,
    ]),
  ).toEqual([
    ['Applied', false],
    ['Screening', false],
    ['Interview', false],
    ['Offer', false],
    ['Placed', true],
    ['Rejected', true],
  ]);
});

test('creating an agency twice gives the first one under the same key, and is refused otherwise', async () => {
  const user = await signIn(server);
  const create = key =>
    user.attempt(
      'createAgency',
      { body: { name: 'North', memberName: 'Maya' } },
      { 'idempotency-key': key },
    );
  const first = await create('a');
  expect((await create('a')).body).toEqual(first.body);
  expect((await create('b')).status).toBe(409);
});

test('an invite works only for its own address, however the code is typed', async () => {
  const { maya, email, invite } = await invitation();
  expect((await join(await signIn(server), invite.inviteCode)).status).toBe(
    422,
  );
  const joined = await join(
    await signIn(server, email),
    ` ${invite.inviteCode.toLowerCase().replace('-', ' ')}`,
  );
  expect(joined.body).toMatchObject({
    member: { role: 'recruiter', inviteCode: null },
    agency: { id: maya.agency.id },
  });
});

test.each([
  ['expired', () => server.clock.advance(8 * dayMs)],
  [
    'revoked',
    ({ maya, invite }) => maya.call('removeMember', { params: invite }),
  ],
  [
    'replaced',
    ({ maya, email }) => maya.call('inviteMember', { body: { email } }),
  ],
])('an invite that was %s opens nothing', async (_how, spoil) => {
  const made = await invitation();
  await spoil(made);
  const reply = await join(
    await signIn(server, made.email),
    made.invite.inviteCode,
  );
  expect(reply.body.error.fields).toEqual({
    inviteCode: "That invite code isn't valid.",
  });
});

test('a member of one agency is told why they cannot join another', async () => {
  const [maya, rival] = [await foundAgency(server), await foundAgency(server)];
  const { inviteCode } = await rival.call('inviteMember', {
    body: { email: maya.member.email },
  });
  expect((await join(maya, inviteCode)).body.error.code).toBe(
    'already_in_agency',
  );
});

test('recruiters see no invite codes, in the list or in the change feed', async () => {
  const maya = await foundAgency(server);
  const tom = await addRecruiter(server, maya);
  const { cursor } = await tom.call('getChanges');
  const invite = await maya.call('inviteMember', {
    body: { email: freshEmail() },
  });
  for (const answer of [
    await tom.call('listMembers'),
    await tom.call('getChanges', { query: { since: cursor } }),
  ]) {
    expect(JSON.stringify(answer)).toContain(invite.id);
    expect(JSON.stringify(answer)).not.toContain(invite.inviteCode);
  }
});

test("a removed member's waiting poll gets 401, and the token stays dead when they are invited back", async () => {
  const maya = await foundAgency(server);
  const tom = await addRecruiter(server, maya);
  const poll = tom.attempt('getChanges', {
    query: { since: (await tom.call('getChanges')).cursor },
  });
  await maya.call('removeMember', { params: tom.member });
  expect((await poll).status).toBe(401);

  await addRecruiter(server, maya, 'Tom', tom.member.email);
  expect((await tom.attempt('listStages')).status).toBe(401);
});

test('the last manager can leave only after naming another', async () => {
  const maya = await foundAgency(server);
  const tom = await addRecruiter(server, maya);
  expect(
    (await maya.attempt('removeMember', { params: maya.member })).status,
  ).toBe(409);
  expect(
    (
      await maya.attempt('changeRole', {
        params: maya.member,
        body: { role: 'recruiter' },
      })
    ).status,
  ).toBe(409);
  await maya.call('changeRole', {
    params: tom.member,
    body: { role: 'manager' },
  });
  expect(
    (await maya.call('removeMember', { params: maya.member })).status,
  ).toBe('removed');
});

test('an invitation is mailed only when asked for, and its code replaces the earlier one', async () => {
  const maya = await foundAgency(server);
  const email = freshEmail();
  const first = await maya.call('inviteMember', { body: { email } });
  await server.tasks.settle();
  const { inviteCode } = await maya.call('inviteMember', {
    body: { email, sendEmail: true },
  });

  const mail = await server.mailbox.take(email);
  expect(mail.subject).toBe(
    'Maya Okafor invited you to join North Staffing on Deskhand',
  );
  expect(mail.text).toContain(inviteCode);
  const invitee = await signIn(server, email);
  expect((await join(invitee, first.inviteCode)).status).toBe(422);
  expect((await join(invitee, inviteCode)).status).toBe(200);
});
