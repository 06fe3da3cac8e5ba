import { screen, waitFor } from '@testing-library/react-native';
import {
  addRecruiter,
  fill,
  foundAgency,
  press,
  renderApp,
  standIn,
} from '../../testing';

type Manager = Awaited<ReturnType<typeof foundAgency>>;

async function listInvitedEmails(manager: Manager): Promise<string[]> {
  const { items } = await manager.call('listMembers');
  return items
    .filter(({ status }) => status === 'invited')
    .map(({ email }) => email);
}

async function submitInvitation(
  manager: Manager,
  email: string,
): Promise<void> {
  await renderApp(manager, 'more/team');
  await press('Invite a teammate');
  await fill('Their work email', email);
  await press('Get a code to pass on');
}

test('rejects an invitation with an invalid email', async () => {
  const maya = await foundAgency(standIn);
  await submitInvitation(maya, 'sam');
  await screen.findByText('Enter a valid email');
  expect(await listInvitedEmails(maya)).toEqual([]);
});

test('shows the code of a new invitation', async () => {
  const maya = await foundAgency(standIn);
  await submitInvitation(maya, 'sam@example.com');
  await screen.findByText(/^Works once, for this email/);
  expect(await listInvitedEmails(maya)).toEqual(['sam@example.com']);
});

test('revokes an invitation after confirmation', async () => {
  const maya = await foundAgency(standIn);
  await submitInvitation(maya, 'sam@example.com');
  await press('Revoke invite');
  await screen.findByText('Revoke the invite for sam@example.com?');
  await press('Revoke invite');
  await waitFor(async () => expect(await listInvitedEmails(maya)).toEqual([]));
});

test('does not offer to demote the last manager', async () => {
  await renderApp(await foundAgency(standIn), 'more/team');
  await press(/^Maya Okafor/);
  await screen.findByText(/^An agency always needs a manager/);
  expect(screen.queryByText('Make recruiter')).toBeNull();
});

test('promotes a recruiter after confirmation', async () => {
  const maya = await foundAgency(standIn);
  const tom = await addRecruiter(standIn, maya);
  await renderApp(maya, 'more/team');
  await press(/^Tom Lindqvist/);
  await press('Make manager');
  await screen.findByText('Make Tom Lindqvist a manager?');
  await press('Make manager');
  await waitFor(async () =>
    expect((await tom.call('getMe')).member.role).toBe('manager'),
  );
});
