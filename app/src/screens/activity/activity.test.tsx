import { screen } from '@testing-library/react-native';
import {
  addCandidate,
  foundAgency,
  renderApp,
  setFaults,
  standIn,
} from '../../testing';

test('shows the last load and its time when the app starts offline', async () => {
  const maya = await foundAgency(standIn);
  await addCandidate(maya);
  await renderApp(maya, 'activity');
  await screen.findByText('Amara Osei added');
  await setFaults(maya, { fail: 'request' });
  screen.unmount();

  await renderApp(maya, 'activity');
  await screen.findByText(/^Last loaded .+ at /);
  expect(screen.getByText('Amara Osei added')).toBeOnTheScreen();
  expect(
    screen.getByRole('button', { name: /Candidates added\W*1/ }),
  ).toBeOnTheScreen();
});
