import { screen } from '@testing-library/react-native';
import {
  addCandidate,
  addRecruiter,
  fill,
  foundAgency,
  press,
  renderApp,
  standIn,
} from '../../testing';

test('first steps stand beside the empty state, follow the work done and can be hidden', async () => {
  const maya = await foundAgency(standIn);
  await renderApp(maya);
  await screen.findByText('0 of 4 done');
  await screen.findByText('No records yet — add your first candidate.');

  await addCandidate(maya);
  await press(/1 of 4 done/);
  await press('Hide this list');
  expect(screen.queryByText('First steps')).toBeNull();
});

test("a recruiter sees the agency's new name without asking, and saves a signature", async () => {
  const maya = await foundAgency(standIn);
  const tom = await addRecruiter(standIn, maya);
  await renderApp(tom, 'more/profile');
  await screen.findByText('This device');
  await press(/^Email signature/);
  await fill('Email signature', 'Tom, perm desk');
  await press('Save profile');
  await screen.findByRole('button', { name: /Tom, perm desk/ });
  expect((await tom.call('getMe')).member.signature).toBe('Tom, perm desk');

  await press('Back');
  await maya.call('updateAgency', { body: { name: 'Northern Talent' } });
  await screen.findByText('Recruiter · Northern Talent');
});

test('signing out asks before discarding an email draft', async () => {
  await renderApp(await foundAgency(standIn), 'more/compose');
  await fill('Message', 'Half an email');
  await press('Close');

  await press('Sign out');

  expect(
    await screen.findByText('You have 1 unfinished email or note'),
  ).toBeOnTheScreen();
});

test('signing out asks before discarding a note draft', async () => {
  const maya = await foundAgency(standIn);
  const { id } = await addCandidate(maya);
  await renderApp(maya, `more/candidate/${id}?section=notes`);
  await fill('Note', 'Half a note');
  await press('Back');

  await press('Sign out');

  expect(
    await screen.findByText('You have 1 unfinished email or note'),
  ).toBeOnTheScreen();
});
