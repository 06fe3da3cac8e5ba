import { screen, userEvent, waitFor } from '@testing-library/react-native';
import {
  addCandidate,
  addCard,
  addOpenJob,
  fill,
  foundAgency,
  press,
  renderApp,
  setFaults,
  signIn,
  standIn,
} from '../../testing';

const disconnect = user => setFaults(user, { fail: 'request' });
const reconnect = user => setFaults(user);

/** Maya has edited a title with no connection. `laptop` is another session of hers. */
async function editOffline() {
  const maya = await foundAgency(standIn);
  const laptop = await signIn(standIn, maya.member.email);
  const params = { id: (await addCandidate(maya, { title: 'Engineer' })).id };
  await renderApp(maya, `more/candidate/${params.id}`);
  const [editButton] = await screen.findAllByRole('button', { name: 'Edit' });
  await userEvent.press(editButton);
  await fill('Current title', 'Architect');
  await disconnect(maya);
  await press(/^Save/);
  await screen.findByText('Waiting to sync');
  const fetchServerTitle = async () =>
    (await laptop.call('getCandidate', { params })).title;
  return { maya, laptop, params, fetchServerTitle };
}

async function editDeletedRecord() {
  const edit = await editOffline();
  await edit.laptop.call('deleteCandidate', { params: edit.params });
  await reconnect(edit.maya);
  await press('Back');
  await press(/^Sync/);
  await screen.findByText('Not synced');
  return edit;
}

test('an edit of a deleted record waits with its text, and can be restored and resent', async () => {
  const { fetchServerTitle } = await editDeletedRecord();
  expect(screen.getByText('Architect')).toBeVisible();
  await press('Restore and resend');
  await screen.findByText('Everything is synced');
  expect(await fetchServerTitle()).toBe('Architect');
});

test('a refused change is discarded only after asking', async () => {
  await editDeletedRecord();
  await press('Discard this change');
  await screen.findByText(
    "It never reached your team, and can't be brought back.",
  );
  await press('Discard');
  await screen.findByText('Everything is synced');
});

test('a replaced edit shows both values until it is answered', async () => {
  const { maya, laptop, params, fetchServerTitle } = await editOffline();
  await laptop.call('updateCandidate', {
    params,
    body: { title: 'Team Lead' },
  });
  // Makes the gap between the two edits exceed any request latency.
  const { now } = Date;
  const clock = jest
    .spyOn(Date, 'now')
    .mockImplementation(() => now() + 60_000);
  await reconnect(maya);
  await press('Review');
  clock.mockRestore();

  await screen.findByText('Architect');
  expect(screen.getByText('Team Lead')).toBeVisible();
  await press('Keep theirs');
  await screen.findByText('Everything is synced');
  expect(await fetchServerTitle()).toBe('Team Lead');
});

test('signing out with unsent work warns first, and offers to sync it', async () => {
  const { maya, fetchServerTitle } = await editOffline();
  await press('Back');
  await press('Sign out');
  await screen.findByText("1 change hasn't synced");
  await press('Sync now');
  await screen.findByText('Edit Amara Osei');
  await reconnect(maya);
  await screen.findByText('Everything is synced');
  expect(await fetchServerTitle()).toBe('Architect');
});

test('queued commands survive a 401 and are sent when its author signs in again', async () => {
  const { maya, laptop, fetchServerTitle } = await editOffline();
  await setFaults(maya, { route: 'updateCandidate', fail: 'request' });
  await maya.call('endSession');
  await screen.findByText("You've been signed out.");
  expect(await fetchServerTitle()).toBe('Engineer');

  screen.unmount();
  await renderApp({ ...maya, token: laptop.token });
  await waitFor(async () => expect(await fetchServerTitle()).toBe('Architect'));
});

test('a refused move says why, and offers no Retry that cannot help', async () => {
  const maya = await foundAgency(standIn);
  const { id, jobId } = await addCard(maya, (await addOpenJob(maya)).id);
  await renderApp(maya, `jobs/job/${jobId}`);
  await press(/^Amara Osei/);
  await setFaults(maya, { route: 'moveApplication', fail: 'request' });
  await press(/^Move to Interview/);
  await screen.findByText('Moved to Interview');
  await maya.call('removeApplication', { params: { id } });
  await reconnect(maya);

  await screen.findByText(/^Couldn't move/);
  expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
});
