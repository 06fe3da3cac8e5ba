import { screen } from '@testing-library/react-native';
import {
  addOpenJob,
  addRecruiter,
  fill,
  foundAgency,
  press,
  renderApp,
  standIn,
} from '../../testing';

test('says what an advert lacks and gives away, until a recruiter has put it right', async () => {
  const maya = await foundAgency(standIn, { country: 'GB' });
  await maya.call('updateFeedSettings', {
    body: { linkedin: false, adzuna: false },
  });
  const job = await addOpenJob(maya, {
    postToBoards: true,
    description: "Join LARKFIELD PAY's ledger team.",
  });
  await renderApp(
    await addRecruiter(standIn, maya),
    `jobs/job/${job.id}?section=details`,
  );

  await screen.findByText('Lacks details for Indeed');
  expect(screen.getByText('The advert names the client')).toBeOnTheScreen();
  expect(screen.getAllByText('In 1 board feed')[0]).toBeOnTheScreen();

  await press('Check');
  await fill('Region or state', 'West Yorkshire');
  await press(/^Name the client/, 'switch');
  await screen.findByText('Has what it needs');
  await press('Save advert');

  await screen.findByText('Share link');
  expect(screen.queryByText(/Lacks details|names the client/)).toBeNull();
  expect(await maya.call('getJob', { params: job })).toMatchObject({
    region: 'West Yorkshire',
    namesClient: true,
  });
});

test('flags only the boards whose account details are missing', async () => {
  const maya = await foundAgency(standIn);
  await maya.call('updateFeedSettings', {
    body: { boardEmail: 'jobs@example.com' },
  });
  await renderApp(maya, 'more/feeds');

  const flaggedRow = await screen.findByRole('button', {
    name: 'Needs your account details',
  });
  expect(flaggedRow).toHaveTextContent(/LinkedIn/);
});

test("switches a board's feed off, and shows the new address after the links are replaced", async () => {
  const maya = await foundAgency(standIn);
  await renderApp(maya, 'more/feeds');

  await press(/^Adzuna/);
  await press(/^Adzuna feed/, 'switch');
  await screen.findByText('The feed is empty while it is off');
  await press('Back');
  await screen.findByText('Off');

  await press('Replace links');
  await press('Replace every link');
  await screen.findByText('Links replaced');
  const { agency } = await maya.call('getMe');
  expect(agency.feedToken).not.toBe(maya.agency.feedToken);
  await screen.findByText(`${standIn.url}/feed/${agency.feedToken}`);
});
