import { readFile } from 'node:fs/promises';
import { expect, test } from 'vitest';
import {
  addCandidate,
  addCard,
  addOpenJob,
  addRecruiter,
  expectNoText,
  expectText,
  fill,
  foundAgency,
  freshEmail,
  productForFile,
  signInOnScreen,
  stageId,
  tap,
} from './support';

const { server, openPhone } = await productForFile();

test('acceptance check 10: manager-only activity', async () => {
  const maya = await foundAgency(server);
  const tom = await addRecruiter(server, maya);
  const card = await addCard(tom, (await addOpenJob(maya)).id);
  await tom.call('moveApplication', {
    params: card,
    body: { stageId: await stageId(tom, 'Offer') },
  });

  const recruiter = await openPhone(tom, 'more');
  await expectText(recruiter, 'Sign out');
  expect(await recruiter.getByRole('tab').count()).toBe(4);
  expect(await recruiter.getByRole('tab', { name: 'Activity' }).count()).toBe(
    0,
  );
  expect(await recruiter.getByRole('button', { name: /^Team/ }).count()).toBe(
    0,
  );

  const manager = await openPhone(maya);
  await tap(manager, 'Activity', 'tab');
  await expectText(manager, 'Amara Osei moved to Offer');
  await tap(manager, 'Tom Lindqvist, Candidates added: 1');
  await expectText(manager, 'Amara Osei added');
  await expectNoText(manager, 'Amara Osei moved to Offer');

  await tap(manager, 'Back');
  await tap(manager, 'Export as CSV');
  const [download] = await Promise.all([
    manager.waitForEvent('download'),
    tap(manager, 'Counts per recruiter'),
  ]);
  expect(await readFile(await download.path(), 'utf8')).toContain(
    'Tom Lindqvist,0,1,1,0,0,0,0',
  );

  await tap(manager, /^Hiring funnel/);
  await expectText(manager, '100% moved on');
});

test('a teammate joins from a mailed invitation, and is later removed with a hand-over', async () => {
  const email = freshEmail();
  const maya = await foundAgency(server);
  const tom = await addRecruiter(server, maya);
  const manager = await openPhone(maya, 'more/team');
  await tap(manager, 'Invite a teammate');
  await fill(manager, 'Their work email', email);
  await tap(manager, 'Email the invitation');
  await expectText(manager, 'The invitation is on its way');
  const [code] = (await server.mailbox.take(email)).text.match(
    /\b[A-Z\d]{4}-[A-Z\d]{4}\b/,
  );
  await expectText(manager, code);

  const invitee = await openPhone();
  await signInOnScreen(invitee, server, email);
  await fill(invitee, 'Your name', 'Sam Ashby');
  await tap(invitee, 'Join with a code', 'tab');
  await fill(invitee, 'Invite code', code);
  await tap(invitee, 'Join agency');
  await tap(invitee, 'More', 'tab');
  await expectText(invitee, 'Recruiter · North Staffing');

  const { items: team } = await maya.call('listMembers');
  const ownerId = team.find(member => member.email === email).id;
  const params = await addCandidate(maya, { ownerId });
  await tap(manager, 'Remove from team');
  const question = manager.getByRole('dialog', { name: 'Remove Sam Ashby?' });
  await tap(question, 'Hand records and follow-ups to, Maya Okafor');
  await tap(manager, /Tom Lindqvist/, 'radio');
  await tap(question, 'Remove from team');
  await expectText(invitee, "You've been signed out.");
  expect((await maya.call('getCandidate', { params })).ownerId).toBe(
    tom.member.id,
  );
});

test('a sole member renames their agency, then deletes it with their account', async () => {
  const maya = await foundAgency(server);
  const phone = await openPhone(maya, 'more');
  await tap(phone, 'Agency details');
  await fill(phone, 'Agency name', 'Northern Talent');
  await tap(phone, 'Save details');

  await tap(phone, /Manager · Northern Talent/);
  await tap(phone, 'Delete my account');
  await fill(phone, 'Type "Northern Talent" to confirm', 'Northern Talent');
  await tap(phone, 'Delete account and agency');
  await expectText(phone, 'Work email');
  expect((await maya.attempt('getMe')).status).toBe(401);
});

test("a recruiter who opens a link to a manager's screen keeps the tabs", async () => {
  const recruiter = await addRecruiter(server, await foundAgency(server));
  const page = await openPhone(recruiter, 'more');
  await expectText(page, 'Sign out');

  await page.goto(`${server.url}/app/more/team`);

  await expectText(page, 'Sign out');
  expect(await page.getByRole('tab').count()).toBe(4);
});
