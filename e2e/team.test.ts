import { expect, test } from 'vitest';
import {
  addCard,
  addOpenJob,
  addRecruiter,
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
  await manager
    .getByRole('button', {
      name: 'Tom Lindqvist, Emails sent: 0, Candidates added: 1, Stage moves: 1, Notes: 0',
    })
    .waitFor();
  await expectText(manager, 'Amara Osei moved to Offer');
});

test('a manager invites a teammate, who joins and is later removed', async () => {
  const email = freshEmail();
  const manager = await openPhone(await foundAgency(server), 'more/team');
  await tap(manager, 'Invite a teammate');
  await fill(manager, 'Their work email', email);
  await tap(manager, 'Make invite code');
  const code = await manager.getByText(/^\w{4}-\w{4}$/).innerText();

  const invitee = await openPhone();
  await signInOnScreen(invitee, server, email);
  await fill(invitee, 'Your name', 'Sam Ashby');
  await tap(invitee, 'Join with a code', 'tab');
  await fill(invitee, 'Invite code', code);
  await tap(invitee, 'Join agency');
  await tap(invitee, 'More', 'tab');
  await expectText(invitee, 'Recruiter · North Staffing');

  await tap(manager, 'Remove from team');
  await tap(
    manager.getByRole('dialog', { name: 'Remove Sam Ashby?' }),
    'Remove from team',
  );
  await expectText(invitee, "You've been signed out.");
});
