import { screen, waitFor } from '@testing-library/react-native';
import {
  addCandidate,
  foundAgency,
  press,
  renderApp,
  standIn,
} from '../../testing';

async function setUpPair() {
  const maya = await foundAgency(standIn);
  const amara = await addCandidate(maya);
  const ama = await addCandidate(maya, {
    firstName: 'Ama',
    email: amara.email,
    allowDuplicate: true,
  });
  return { maya, amara, ama };
}

test('a pair marked as different people leaves the list, and Undo brings it back', async () => {
  await renderApp((await setUpPair()).maya, 'more/duplicates');
  await press('Different people');
  await screen.findByText('No duplicates found');
  await press('Undo');
  expect(await screen.findByText('Same email')).toBeOnTheScreen();
});

test('an open record that a teammate merges away becomes the survivor, where the merge can be undone', async () => {
  const { maya, amara, ama } = await setUpPair();
  await renderApp(maya, `search/candidate/${ama.id}`);
  await screen.findByRole('heading', { name: 'Ama Osei' });
  await maya.call('mergeCandidates', {
    params: amara,
    body: { otherId: ama.id },
  });
  await screen.findByText('Merged with Ama Osei');
  expect(screen.getByRole('heading', { name: 'Amara Osei' })).toBeOnTheScreen();

  await press('Undo');
  await press('Undo merge');
  await waitFor(() =>
    expect(screen.queryByText('Merged with Ama Osei')).not.toBeOnTheScreen(),
  );
  expect((await maya.call('getCandidate', { params: ama })).id).toBe(ama.id);
});
