import { expect, onTestFinished, test } from 'vitest';
import {
  addCandidate,
  addCard,
  addFromSearch,
  addMail,
  addOpenJob,
  addRecruiter,
  expectNoText,
  expectText,
  fill,
  foundAgency,
  productForFile,
  signInOnScreen,
  startTestServer,
  tap,
} from './support';
import { sampleResume } from '../dev/support/wordFile';

const { server, openPhone } = await productForFile();

const locateCard = (page, stage, name) =>
  page.getByRole('group', { name: stage }).getByRole('button', { name });
const expectCardIn = (page, stage, name) =>
  locateCard(page, stage, name).waitFor({ state: 'attached' });
const waitForServiceWorker = page =>
  page.evaluate(() => navigator.serviceWorker.ready.then(() => true));
const readStorage = async page =>
  JSON.stringify(await page.context().storageState({ indexedDB: true }));
const reconnect = page => page.context().setOffline(false);

async function disconnect(page) {
  await waitForServiceWorker(page);
  await page.context().setOffline(true);
  await expectText(page, /You're offline|Showing offline results/);
}

async function editTitle(page, title) {
  await tap(page, 'Edit');
  await fill(page, 'Current title', title);
  await tap(page, /^Save/);
  await expectText(page, 'Waiting to sync');
}

async function writeNote(page, text) {
  await fill(page, 'Note', text);
  await tap(page, 'Save note');
  await expectText(page, 'Waiting to sync');
  await expect
    .poll(() => page.getByRole('textbox', { name: 'Note' }).inputValue())
    .toBe('');
}

async function listNoteBodies(user, recordId) {
  const { items } = await user.call('listNotes', {
    query: { recordType: 'candidate', recordId },
  });
  return items.map(({ body }) => body).sort();
}

test('acceptance check 9: offline edit', async () => {
  const maya = await foundAgency(server);
  const { id } = await addCandidate(maya, { title: 'Engineer' });
  const phone = await openPhone(maya, `search/candidate/${id}`);
  const second = await openPhone(
    await addRecruiter(server, maya),
    `search/candidate/${id}`,
  );
  await expectText(phone, 'Engineer');
  await expectText(second, 'Engineer');

  await disconnect(phone);
  await editTitle(phone, 'Architect');
  expect(await second.getByText('Architect').count()).toBe(0);
  await reconnect(phone);

  await second
    .getByText('Architect')
    .filter({ visible: true })
    .first()
    .waitFor({ timeout: 10_000 });
  await expectNoText(phone, 'Waiting to sync');
});

test('a move made offline survives a reload with no connection', async () => {
  const maya = await foundAgency(server);
  const { jobId } = await addCard(maya, (await addOpenJob(maya)).id);
  const phone = await openPhone(maya, `jobs/job/${jobId}`);
  await expectCardIn(phone, 'Applied', 'Amara');
  await disconnect(phone);
  await locateCard(phone, 'Applied', 'Amara').click();
  await tap(phone, /^Move to Interview/);
  await expectText(phone, 'Moved to Interview');

  await phone.reload();
  await expectCardIn(phone, 'Interview', 'Amara');
  await reconnect(phone);
  await expectCardIn(
    await openPhone(maya, `jobs/job/${jobId}`),
    'Interview',
    'Amara',
  );
});

test('a record opened once is there with its notes, mail and resume after a cold start with no connection', async () => {
  const maya = await foundAgency(server);
  const email = 'rosa@example.com';
  const resume = await maya.upload(
    'uploadFile',
    'Rosa.docx',
    await sampleResume(email),
  );
  const { id } = await addCandidate(maya, { email, resumeFileId: resume.id });
  await maya.call('createNote', {
    body: { recordType: 'candidate', recordId: id, body: 'Wants nights' },
  });
  await addMail(server, maya, {
    from: email,
    subject: 'Shifts',
    text: 'Free from March',
  });
  const first = await openPhone(maya, `search/candidate/${id}`);
  await expect.poll(() => readStorage(first)).toContain('Oakmere Clinic');
  await disconnect(first);
  await first.goto('about:blank');

  const phone = await first.context().newPage();
  await phone.goto(`${server.url}/app/`);
  await expectText(phone, 'Showing offline results');
  await phone.getByRole('searchbox').fill('"oakmere clinic" NOT python');
  await expectText(phone, 'Staff Nurse, Oakmere Clinic');
  await tap(phone, /Amara Osei/);
  await expectText(phone, 'Not in any job yet');
  await tap(phone, /^Notes/, 'tab');
  await expectText(phone, 'Wants nights');
  await tap(phone, /^Emails/, 'tab');
  await tap(phone, /Shifts/);
  await expectText(phone, 'Free from March');
});

test('a new client, job, candidate and move, all made offline, reach the team', async () => {
  const maya = await foundAgency(server);
  const phone = await openPhone(maya, 'search');
  await expectText(phone, 'No records yet');
  await disconnect(phone);
  await addFromSearch(phone, 'Client', { Name: 'Larkfield Pay' });
  await tap(phone, 'Back');
  await tap(phone, 'Jobs', 'tab');
  await tap(phone, 'New job');
  await fill(phone, 'Title', 'Java Developer');
  await tap(phone, 'Client');
  await tap(phone, /Larkfield Pay/, 'radio');
  await tap(phone, 'Save job');
  await tap(phone, 'Open job');
  await tap(phone, 'Back');
  await tap(phone, 'Search', 'tab');
  await addFromSearch(phone, 'Candidate', {
    'First name': 'Amara',
    Email: 'amara@example.com',
  });
  await tap(phone, 'Add to job');
  await tap(phone.getByRole('dialog'), /Java Developer/);
  await expectText(phone, 'Applied');
  await tap(phone, 'Back');
  await tap(phone, 'Jobs', 'tab');
  await tap(phone, /^Java Developer/);
  await locateCard(phone, 'Applied', 'Amara').click();
  await tap(phone, /^Move to Interview/);

  await reconnect(phone);
  const second = await openPhone(await addRecruiter(server, maya), 'jobs');
  await tap(second, /^Java Developer/);
  await expectText(second, 'Larkfield Pay');
  await expectCardIn(second, 'Interview', 'Amara');
});

test('two tabs work offline, and the one left open sends the work of both', async () => {
  const maya = await foundAgency(server);
  const { id } = await addCandidate(maya);
  const first = await openPhone(maya, `search/candidate/${id}?section=notes`);
  await expectText(first, 'No notes yet');
  await disconnect(first);
  await writeNote(first, 'From the first tab');
  const second = await first.context().newPage();
  await second.goto(first.url());
  await writeNote(second, 'From the second tab');

  await first.close();
  await second.reload();
  await expectText(second, 'Amara Osei');
  await reconnect(second);
  await expect
    .poll(() => listNoteBodies(maya, id))
    .toEqual(['From the first tab', 'From the second tab']);
});

test('an overwritten edit is shown beside the one that won, and can be put back', async () => {
  const maya = await foundAgency(server);
  const params = { id: (await addCandidate(maya)).id };
  const phone = await openPhone(maya, `search/candidate/${params.id}`);
  await expectText(phone, 'Amara Osei');
  await disconnect(phone);
  await editTitle(phone, 'Architect');
  // Makes the gap between the two edits exceed any request latency.
  await phone.clock.setSystemTime(Date.now() + 60_000);
  await maya.call('updateCandidate', { params, body: { title: 'Team Lead' } });
  await reconnect(phone);

  await expectText(phone, 'Your edit was replaced');
  await tap(phone, 'Review');
  await expectText(phone, 'Team Lead');
  await expectText(phone, 'Architect');
  await tap(phone, 'Use mine');
  await expectText(phone, 'Everything is synced');
  expect((await maya.call('getCandidate', { params })).title).toBe('Architect');
});

test("a duplicate's waiting note moves to the existing candidate, even one deleted since", async () => {
  const maya = await foundAgency(server);
  const email = 'amara@example.com';
  const phone = await openPhone(maya, 'search');
  await expectText(phone, 'No records yet');
  await disconnect(phone);
  const { id } = await addCandidate(maya, { email });
  await addFromSearch(phone, 'Candidate', {
    'First name': 'Mara',
    Email: email,
  });
  await tap(phone, /^Notes/, 'tab');
  await writeNote(phone, 'Free from March');
  await reconnect(phone);

  await tap(phone, 'Review');
  await expectText(phone, 'Possible duplicate');
  await maya.call('deleteCandidate', { params: { id } });
  await tap(phone, 'Open existing');
  await expectText(phone, 'Your 1 waiting change moves to them');
  await tap(phone, 'Use existing');
  await tap(phone, 'Back');
  await tap(phone, 'Restore and resend');
  await expectText(phone, 'Everything is synced');
  expect(await listNoteBodies(maya, id)).toEqual(['Free from March']);
});

/** Caches the app, then reloads it while the server responds to every request with `status` and `text`. */
async function reloadWithResponse(status, text) {
  let isIntercepting = false;
  const host = await startTestServer(
    {},
    {
      async extend(app) {
        app.addHook(
          'onRequest',
          async (_request, reply) =>
            isIntercepting && reply.status(status).type('text/html').send(text),
        );
      },
    },
  );
  onTestFinished(() => host.stop());
  const { member } = await foundAgency(host);
  const phone = await openPhone();
  await signInOnScreen(phone, host, member.email, 'more');
  await waitForServiceWorker(phone);
  isIntercepting = true;
  await phone.reload();
  return phone;
}

test("the cached app replaces a proxy's error page", async () => {
  const phone = await reloadWithResponse(502, 'Bad gateway');
  await expectText(phone, "You're offline");
});

test('an upgraded app replaces the cached app', async () => {
  const phone = await reloadWithResponse(200, 'The next version');
  await expectText(phone, 'The next version');
});
