import { screen } from '@testing-library/react-native';
import {
  addCandidate,
  fill,
  foundAgency,
  press,
  renderApp,
  setFaults,
  standIn,
} from '../../testing';

test('the typed tags are kept when tagging fails', async () => {
  const maya = await foundAgency(standIn);
  await addCandidate(maya);
  await setFaults(maya, { route: 'changeCandidates', fail: 500 });
  await renderApp(maya);
  await press('Select');
  await press('Select all');
  await press('Tag');
  await fill('Tags', 'nights');
  await press('Add tags');
  await screen.findByText(/Tagged 0 candidates/);

  await press('Tag');

  expect(
    await screen.findByRole('button', { name: 'Remove nights' }),
  ).toBeOnTheScreen();
});
