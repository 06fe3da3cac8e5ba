import { screen } from '@testing-library/react-native';
import { deviceStorage } from '../../services/device/deviceStorage';
import { tokenStorage } from '../../services/session/tokenStorage';
import {
  addRecruiter,
  enterSignInCode,
  fill,
  foundAgency,
  freshEmail,
  press,
  renderApp,
  standIn,
} from '../../testing';

async function askForCode(email) {
  await renderApp();
  await fill('Work email', email);
  await press('Sign in');
  await screen.findByText('Check your email');
  return standIn.mailbox.takeCode(email);
}

test('a new user signs in, creates an agency and lands on Home, with the token only in the keychain', async () => {
  await enterSignInCode(await askForCode(freshEmail()));
  await fill('Your name', 'Maya Okafor');
  await fill('Agency name', 'North Staffing');
  await press('Create agency');

  expect(
    await screen.findByRole('tab', { name: 'Activity' }),
  ).toBeOnTheScreen();
  const token = await tokenStorage.read();
  expect(token).toHaveLength(43);
  expect(
    JSON.stringify(
      await deviceStorage.getMany(await deviceStorage.getAllKeys()),
    ),
  ).not.toContain(token);
});

test('a mistyped email is named beside the field and stays in it', async () => {
  await renderApp();
  await fill('Work email', 'maya@example');
  await press('Sign in');

  expect(await screen.findByText('Enter a valid email')).toBeOnTheScreen();
  expect(screen.getByLabelText('Work email')).toHaveDisplayValue(
    'maya@example',
  );
});

test('a wrong code says so and offers a new one', async () => {
  const code = await askForCode(freshEmail());
  await enterSignInCode(code === '111111' ? '222222' : '111111');

  expect(
    await screen.findByText('That code is wrong or has expired.'),
  ).toBeOnTheScreen();
  expect(
    screen.getByRole('button', { name: 'Send a new code' }),
  ).toBeOnTheScreen();
});

test('a phone can be pointed at a server by an address copied from the browser', async () => {
  await renderApp();
  await press('Use another server');
  await fill("Your agency's Deskhand address", 'not an address');
  await fill('Work email', freshEmail());
  await press('Sign in');
  expect(
    await screen.findByText(/^Enter an address such as/),
  ).toBeOnTheScreen();

  await fill("Your agency's Deskhand address", `${standIn.url}/app/jobs`);
  await press('Sign in');
  expect(await screen.findByText('Check your email')).toBeOnTheScreen();
});

test('an invitee joins with the code and gets no Activity tab', async () => {
  const email = freshEmail();
  const manager = await foundAgency(standIn);
  const { inviteCode } = await manager.call('inviteMember', {
    body: { email },
  });
  await enterSignInCode(await askForCode(email));
  await fill('Your name', 'Tom Lindqvist');
  await press('Join with a code', 'tab');
  await fill('Invite code', 'AAAA-AAAA');
  await press('Join agency');
  expect(
    await screen.findByText("That invite code isn't valid."),
  ).toBeOnTheScreen();

  await fill('Invite code', inviteCode.toLowerCase());
  await press('Join agency');
  await screen.findByRole('tab', { name: 'Jobs' });
  expect(screen.queryByRole('tab', { name: 'Activity' })).toBeNull();
});

test('a removed member is returned to Sign-in', async () => {
  const manager = await foundAgency(standIn);
  const recruiter = await addRecruiter(standIn, manager);
  await renderApp(recruiter, 'more');
  await screen.findByText('Tom Lindqvist');

  await manager.call('removeMember', { params: { id: recruiter.member.id } });

  expect(await screen.findByText("You've been signed out.")).toBeOnTheScreen();
  expect(await tokenStorage.read()).toBeNull();
});
