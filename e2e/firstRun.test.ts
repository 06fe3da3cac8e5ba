import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import {
  addFromSearch,
  expectText,
  fill,
  productForFile,
  signInOnScreen,
  startServerProcess,
  tap,
} from './support';

const {
  server: { mailbox },
  openPhone,
} = await productForFile();

const cardIn = (page, stage, name) =>
  page.getByRole('group', { name: stage }).getByRole('button', { name });

test('a new user goes from sign-in to a move that a second device sees and a restart keeps', async () => {
  const settings = {
    DATA_DIR: mkdtempSync(join(tmpdir(), 'deskhand-')),
    SMTP_URL: mailbox.smtpUrl,
  };
  let server = await startServerProcess(settings);
  onTestFinished(async () => {
    await server.stop();
    rmSync(settings.DATA_DIR, { recursive: true });
  });
  const signInTarget = { url: server.url, mailbox };

  const phone = await openPhone();
  await signInOnScreen(phone, signInTarget, 'maya@example.com');
  await fill(phone, 'Your name', 'Maya Okafor');
  await fill(phone, 'Agency name', 'North Staffing');
  await tap(phone, 'Create agency');
  await addFromSearch(phone, 'Client', { Name: 'Larkfield Pay' });
  await tap(phone, 'Back');
  await addFromSearch(phone, 'Candidate', {
    'First name': 'Amara',
    Email: 'amara@example.com',
  });
  await tap(phone, 'Back');
  await addFromSearch(phone, 'Candidate', {
    'First name': 'Jonas',
    Phone: '07700 900123',
  });
  await tap(phone, 'Back');

  await tap(phone, 'Jobs', 'tab');
  await tap(phone, 'Add job');
  await fill(phone, 'Title', 'Java Developer');
  await tap(phone, 'Client');
  await tap(phone, /Larkfield Pay/, 'radio');
  await tap(phone, 'Save job');
  await tap(phone, 'Open job');
  await tap(phone, 'Back');
  await tap(phone, 'Search', 'tab');
  for (const name of [/Amara/, /Jonas/]) {
    await tap(phone, name);
    await tap(phone, 'Add to job');
    await tap(phone.getByRole('dialog'), /Java Developer/);
    await expectText(phone, 'Applied');
    await tap(phone, 'Back');
  }
  await tap(phone, 'Jobs', 'tab');
  await tap(phone, /^Java Developer/);

  const tablet = await openPhone();
  await signInOnScreen(tablet, signInTarget, 'maya@example.com', 'jobs');
  await tap(tablet, /^Java Developer/);
  await cardIn(tablet, 'Applied', 'Amara').waitFor();

  // The request is held back, so the card can only have moved on the phone's own say.
  const held = new Promise(resolve =>
    phone.route('**/move', resolve, { times: 1 }),
  );
  await cardIn(phone, 'Applied', 'Amara').click();
  await tap(phone, /^Move to Interview/);
  await cardIn(phone, 'Interview', 'Amara').waitFor({ state: 'attached' });
  expect(await cardIn(tablet, 'Applied', 'Amara').count()).toBe(1);
  await (await held).continue();
  await cardIn(tablet, 'Interview', 'Amara').waitFor({ state: 'attached' });

  await tap(phone, 'Back');
  await tap(phone, 'Activity', 'tab');
  await expectText(phone, 'Amara moved to Interview');

  expect(await server.stop()).toBe(0);
  server = await startServerProcess({
    ...settings,
    PORT: new URL(server.url).port,
  });
  const laptop = await openPhone();
  await signInOnScreen(laptop, signInTarget, 'maya@example.com', 'jobs');
  await tap(laptop, /^Java Developer/);
  await cardIn(laptop, 'Interview', 'Amara').waitFor({ state: 'attached' });
  await cardIn(laptop, 'Applied', 'Jonas').waitFor();
});
