import { screen, waitFor } from '@testing-library/react-native';
import {
  addCandidate,
  addCard,
  addOpenJob,
  addRecruiter,
  fill,
  foundAgency,
  press,
  renderApp,
  setFaults,
  stageId,
  standIn,
} from '../../testing';

const expectGone = text =>
  waitFor(() => expect(screen.queryByText(text)).not.toBeOnTheScreen());

test("the list filters by status and owner, and follows a teammate's changes", async () => {
  const maya = await foundAgency(standIn);
  const tom = await addRecruiter(standIn, maya);
  await addOpenJob(maya, { title: 'Welder', publishToWebsite: true });
  const chef = await addOpenJob(tom, { title: 'Chef', postToBoards: true });
  await renderApp(maya, 'jobs');
  await screen.findByText('In 3 board feeds');

  await tom.call('changeJobStatus', {
    params: chef,
    body: { status: 'on_hold' },
  });
  await screen.findByText('Not public while on hold');
  await press('On hold 1');
  await expectGone('Welder');

  await press('Mine', 'radio');
  await press('Clear filters');
  expect(await screen.findByText('On website')).toBeOnTheScreen();
  expect(await screen.findByText('2 jobs · 1 open')).toBeOnTheScreen();
});

test('a list that fails to load says so and can be tried again', async () => {
  const maya = await foundAgency(standIn);
  await setFaults(maya, { route: 'listJobs', fail: 500 });
  await renderApp(maya, 'jobs');
  await screen.findByText("Couldn't load jobs");

  await setFaults(maya);
  await press('Try again');

  expect(
    await screen.findByText('No jobs yet — add your first job.'),
  ).toBeOnTheScreen();
});

test('the form names each mistake beside its field', async () => {
  await renderApp(await foundAgency(standIn), 'jobs/job-form');
  await fill('Salary from', '50,000');
  await fill('Salary to', '40000');
  await press('Save job');

  for (const error of [
    'Title required',
    'Choose a client',
    "Maximum can't be below minimum",
  ]) {
    expect(await screen.findByText(error)).toBeOnTheScreen();
  }
});

test("lowering the openings to the number placed offers the fill, and spares a teammate's edit", async () => {
  const maya = await foundAgency(standIn);
  const job = await addOpenJob(maya, { openings: 2 });
  await maya.call('moveApplication', {
    params: await addCard(maya, job.id),
    body: { stageId: await stageId(maya, 'Placed') },
  });
  await renderApp(maya, `jobs/job-form?id=${job.id}`);
  await fill('Openings', '1');
  await maya.call('updateJob', { params: job, body: { location: 'York' } });

  await press('Save job');
  await press('Fill job');

  await waitFor(async () =>
    expect(await maya.call('getJob', { params: job })).toMatchObject({
      openings: 1,
      status: 'filled',
      location: 'York',
    }),
  );
});

test('adding someone who is not to be contacted asks first', async () => {
  const maya = await foundAgency(standIn);
  const job = await addOpenJob(maya);
  await addCandidate(maya, { doNotContact: true });
  const cards = async () =>
    (await maya.call('getPipeline', { params: job })).items;
  await setFaults(maya, { route: 'getBackgrounds', delayMs: 500 });
  await renderApp(maya, `jobs/add-candidates/${job.id}`);

  await press('Add Amara Osei');
  await screen.findByText('Add Amara Osei anyway?');
  expect(await cards()).toEqual([]);

  await press('Add anyway');
  await waitFor(async () => expect(await cards()).toHaveLength(1));
});
