import { expect, test } from 'vitest';
import {
  addCandidate,
  addCard,
  addClient,
  addOpenJob,
  expectNoText,
  expectText,
  fill,
  foundAgency,
  productForFile,
  stageId,
  tap,
  type User,
} from './support';

const { server, openPhone } = await productForFile();
const eventually = <Value>(read: () => Promise<Value>) =>
  expect.poll(read, { timeout: 15_000 });

async function namesIn(user: User, job: { id: string }) {
  const { items } = await user.call('getPipeline', { params: job });
  return items.map(card => card.candidate.firstName).sort();
}

test('a job is created as a draft, opened from the toast and published', async () => {
  const maya = await foundAgency(server);
  await addClient(maya, 'Oakmere Foods');
  const phone = await openPhone(maya, 'jobs');

  await tap(phone, 'Add job');
  await fill(phone, 'Title', 'Finance Manager');
  await tap(phone, 'Client');
  await tap(phone, /Oakmere Foods/, 'radio');
  await tap(phone, 'Contract');
  await fill(phone, 'Salary from', '55,000');
  await tap(phone, 'Save job');
  await phone
    .getByRole('button', { name: 'Status, Draft', exact: true })
    .waitFor();
  await tap(phone, 'Open job');
  await tap(phone, 'Details', 'tab');
  await expectText(phone, 'From £55,000');
  await tap(phone, /Publish to website/, 'switch');

  await eventually(
    async () => (await maya.call('listJobs')).items,
  ).toMatchObject([
    {
      title: 'Finance Manager',
      clientName: 'Oakmere Foods',
      employmentType: 'contract',
      status: 'open',
      publishToWebsite: true,
    },
  ]);
  await tap(phone, 'Back');
  await expectText(phone, '1 job · 1 open');
});

test('a pipeline is filled from suggestions, past a warning, and by search while offline', async () => {
  const maya = await foundAgency(server);
  const job = await addOpenJob(maya, { skills: ['Java', 'Kafka'] });
  const earlier = await addOpenJob(maya, {
    title: 'Platform Lead',
    clientId: job.clientId,
  });
  await maya.call('moveApplication', {
    params: await addCard(maya, earlier.id, {
      firstName: 'Ravi',
      title: 'Java Architect',
    }),
    body: { stageId: await stageId(maya, 'Rejected'), reason: 'Salary' },
  });
  await addCandidate(maya, {
    title: 'Java Engineer',
    location: 'Leeds',
    skills: ['Kafka'],
  });
  await addCandidate(maya, { firstName: 'Tess', title: 'Tester' });
  const phone = await openPhone(maya, `jobs/job/${job.id}`);

  await tap(phone, 'Add candidate');
  await expectText(phone, 'Title matches · 2 of 2 skills · Same location');
  await tap(phone, 'Add Amara Osei');
  await expectText(phone, 'Rejected at Larkfield Pay: Platform Lead (Salary)');
  await tap(phone, 'Add Ravi Osei');
  await tap(phone, 'Add anyway');

  await phone.context().setOffline(true);
  await fill(phone, 'Search candidates', 'tester');
  await expectText(phone, "You're offline");
  await tap(phone, 'Add Tess Osei');
  await tap(phone, 'Done');
  await phone
    .getByRole('button', { name: /^Tess Osei, Tester, Applied/ })
    .waitFor();
  await phone.context().setOffline(false);

  await eventually(() => namesIn(maya, job)).toEqual(['Amara', 'Ravi', 'Tess']);
});

test('a candidate is added from their profile, and Undo takes them out again', async () => {
  const maya = await foundAgency(server);
  const { candidateId } = await addCard(maya, (await addOpenJob(maya)).id);
  const job = await addOpenJob(maya, { title: 'Platform Lead' });
  const phone = await openPhone(maya, `search/candidate/${candidateId}`);

  await tap(phone, 'Add to job');
  await expectText(phone, 'Already added');
  await tap(phone, /Platform Lead/);
  await eventually(() => namesIn(maya, job)).toEqual(['Amara']);

  await tap(phone, 'Undo');
  await eventually(() => namesIn(maya, job)).toEqual([]);
});

test('a selection of search results is added without the one who comes with a warning', async () => {
  const maya = await foundAgency(server);
  const job = await addOpenJob(maya);
  await addCandidate(maya);
  await addCandidate(maya, { firstName: 'Ravi' });
  await addCandidate(maya, { firstName: 'Tess', doNotContact: true });
  const phone = await openPhone(maya);

  await expectText(phone, 'Tess Osei');
  await tap(phone, 'Select');
  await tap(phone, 'Select all');
  await tap(phone, 'Add to job');
  await tap(phone.getByRole('dialog'), /Senior Java Developer/);
  await expectText(phone, 'Marked Do not contact');
  await tap(phone, 'Add only the other 2');

  await eventually(() => namesIn(maya, job)).toEqual(['Amara', 'Ravi']);
});

test('a candidate created on the spot lands in the job', async () => {
  const maya = await foundAgency(server);
  const job = await addOpenJob(maya);
  const phone = await openPhone(maya, `jobs/add-candidates/${job.id}`);

  await tap(phone, 'New candidate');
  await fill(phone, 'First name', 'Noor');
  await fill(phone, 'Email', 'noor@example.com');
  await tap(phone, /^Save/);

  await eventually(() => namesIn(maya, job)).toEqual(['Noor']);
});

test('filling a job offers to reject the rest, and it reopens as a copy with them', async () => {
  const maya = await foundAgency(server);
  const job = await addOpenJob(maya);
  await addCard(maya, job.id);
  await addCard(maya, job.id, { firstName: 'Ravi' });
  const rejected = await stageId(maya, 'Rejected');
  const phone = await openPhone(maya, `jobs/job/${job.id}`);

  await tap(phone, 'Status, Open');
  await tap(phone.getByRole('dialog'), /Filled/);
  await tap(phone, 'Fill job');
  await tap(phone, 'Reject 2 candidates');
  await expectNoText(phone, '2 still waiting');
  await tap(phone, 'Status, Filled');
  await tap(phone, /Reopen as a copy/);
  await expectText(phone, 'Take 2 unplaced candidates along');
  await tap(phone, 'Save job');

  await expectText(phone, 'Saved as a draft');
  await expectText(phone, 'Ravi Osei');
  const withBoth = [{ title: job.title, stageCounts: { [rejected]: 2 } }];
  for (const status of ['filled', 'draft']) {
    expect(
      (await maya.call('listJobs', { query: { status } })).items,
    ).toMatchObject(withBoth);
  }
});

test('deleting a live job warns, and can be undone', async () => {
  const maya = await foundAgency(server);
  const job = await addOpenJob(maya);
  const phone = await openPhone(maya, `jobs/job/${job.id}`);

  await tap(phone, 'More actions');
  await tap(phone, 'Delete');
  await expectText(phone, 'This job is still live');
  await tap(phone.getByRole('dialog', { name: /^Delete/ }), 'Delete');
  await expectText(phone, 'No jobs yet');
  await tap(phone, 'Undo');

  await expectText(phone, '1 job · 1 open');
  await expectText(phone, 'Larkfield Pay · Leeds');
});
