import {
  fireEvent,
  screen,
  userEvent,
  waitFor,
} from '@testing-library/react-native';
import { addContact } from '../../../../dev/support/contacts';
import {
  addCard,
  addOpenJob,
  fill,
  foundAgency,
  press,
  renderApp,
  standIn,
} from '../../testing';

async function setUp(fields) {
  const maya = await foundAgency(standIn);
  const job = await addOpenJob(maya);
  const grace = await addContact(maya, { clientId: job.clientId });
  const card = await addCard(maya, job.id, fields);
  return { maya, job, grace, card, ids: `${job.id}/${card.id}` };
}

test('Send to client warns when the client is the current employer', async () => {
  const { maya, ids } = await setUp({ employer: 'Larkfield Pay Ltd' });
  await renderApp(maya, `jobs/shortlist/${ids}`);

  expect(
    await screen.findByText('Works at Larkfield Pay Ltd now'),
  ).toBeOnTheScreen();
});

test('Send to client warns of a previous submission', async () => {
  const { maya, job, grace, card, ids } = await setUp();
  await maya.call('sendShortlist', {
    params: job,
    body: {
      contactIds: [grace.id],
      subject: 'Amara',
      cards: [{ applicationId: card.id }],
    },
  });
  await renderApp(maya, `jobs/shortlist/${ids}`);

  expect(
    await screen.findByText(/^Already sent to Larkfield Pay on .+, for Senior/),
  ).toBeOnTheScreen();
});

test('Send to client requires a contact', async () => {
  const { maya, ids } = await setUp();
  await renderApp(maya, `jobs/shortlist/${ids}`);
  await press('Send 1 candidate');

  expect(await screen.findByText('Choose a contact')).toBeVisible();
});

test("a board's selection is emailed, with those skipped named before and after", async () => {
  const { maya, job } = await setUp();
  await addCard(maya, job.id, { firstName: 'Cy', email: null, phone: '0123' });
  await renderApp(maya, `jobs/job/${job.id}`);
  await userEvent.longPress(await screen.findByLabelText(/^Amara Osei,/));
  await press('Select all');
  await press('Email');

  await screen.findByText('1 skipped: No email');
  await fill('Subject', 'News');
  await fill('Message', 'Hi {{candidate.firstName}}, about {{job.title}}');
  await screen.findByText(/^Hi Amara, about Senior Java Developer/);
  await press('Send 1 email');
  expect(await screen.findByText(/1 skipped: Cy Osei/)).toBeOnTheScreen();
});

test('an interview requires a time', async () => {
  const { maya, ids } = await setUp();
  await renderApp(maya, `jobs/interview/${ids}`);
  await press('Book and invite');

  expect(await screen.findByText('Choose a time')).toBeOnTheScreen();
});

test('a do-not-contact candidate cannot be invited', async () => {
  const { maya, ids } = await setUp({ doNotContact: true });
  await renderApp(maya, `jobs/interview/${ids}`);

  expect(
    await screen.findByRole('checkbox', { name: /Amara Osei/ }),
  ).toBeDisabled();
});

test('rejecting a card says that its interview is still booked', async () => {
  const { maya, job, card } = await setUp();
  await maya.call('bookInterview', {
    body: { applicationId: card.id, startsAt: '2099-07-09T10:00:00Z' },
  });
  await renderApp(maya, `jobs/job/${job.id}`);
  await fireEvent.press(
    await screen.findByLabelText(/^Amara.*Interview: /),
    {},
  );
  await press('Move to Rejected');

  await waitFor(() =>
    expect(screen.getByText(/The interview is still booked/)).toBeOnTheScreen(),
  );
});
