import { screen } from '@testing-library/react-native';
import {
  addCandidate,
  addRecruiter,
  foundAgency,
  press,
  renderApp,
  setFaults,
  standIn,
} from '../../testing';

test('filters the feed by recruiter', async () => {
  const maya = await foundAgency(standIn);
  await addRecruiter(standIn, maya);
  await addCandidate(maya);
  await renderApp(maya, 'activity');
  await screen.findByText('Amara Osei added');

  await press('All recruiters');
  await press(/Tom Lindqvist/, 'radio');
  await screen.findByText('No activity in this period');
  expect(screen.queryByText('Amara Osei added')).toBeNull();
});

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
    screen.getByRole('button', { name: 'Candidates added' }),
  ).toHaveTextContent(/added\s*1/);
});
