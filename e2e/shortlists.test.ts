import { expect, test } from 'vitest';
import { addContact } from '../dev/support/contacts';
import { sampleResume } from '../dev/support/wordFile';
import {
  addCard,
  addOpenJob,
  parseCalendarEvent,
  expectText,
  fill,
  foundAgency,
  productForFile,
  tap,
} from './support';

const { server, openPhone } = await productForFile();

async function setUp() {
  const maya = await foundAgency(server);
  const job = await addOpenJob(maya);
  const grace = await addContact(maya, { clientId: job.clientId });
  const { id: resumeFileId } = await maya.upload(
    'uploadFile',
    'Amara.docx',
    await sampleResume('amara@example.com'),
  );
  const { candidate: amara } = await addCard(maya, job.id, { resumeFileId });
  await addCard(maya, job.id, { firstName: 'Ravi', doNotContact: true });
  return { maya, grace, amara, boardPath: `jobs/job/${job.id}` };
}

async function longPress(page, name: string) {
  await page.getByText(name).hover();
  await page.mouse.down();
  await expectText(page, '1 selected');
  await page.mouse.up();
}

test('a shortlist goes to the client, and the card records it', async () => {
  const { maya, grace, boardPath } = await setUp();
  const page = await openPhone(maya, boardPath);
  await longPress(page, 'Amara Osei');
  await tap(page, 'Select all');
  await tap(page, 'Send to client');
  await tap(page, /^Grace Whitlock/, 'checkbox');
  await fill(page, 'Your words on Amara (optional)', 'Sharp. On 07700 900456');
  await tap(page, /^Attach Amara/, 'checkbox');
  await tap(page, 'Send 2 candidates');

  const mail = await server.mailbox.take(grace.email);
  expect(mail.text).toContain('Amara Osei\nSharp. On [withheld]');
  expect(mail.attachments).toMatchObject([{ filename: 'Amara.docx' }]);

  await tap(page, 'Close');
  await tap(page, /^Amara Osei.*sent to client/);
  await expectText(page, 'Sent to Grace Whitlock');
  await tap(page, 'More for Amara Osei');
  await tap(page, 'History');
  await expectText(page, /sent Amara Osei to the client/);
});

test('search results are emailed one by one, also from offline', async () => {
  const { maya, amara } = await setUp();
  const page = await openPhone(maya);
  await longPress(page, 'Amara Osei');
  await page.getByText('Ravi Osei').click();
  await tap(page, 'Email');
  await expectText(page, '1 skipped: Do not contact');
  await tap(page, 'Template');
  await tap(page, /^Book a call/, 'radio');
  await page.context().setOffline(true);
  await tap(page, 'Send 1 email');
  await expectText(page, "Sends when you're online");

  await page.context().setOffline(false);
  expect((await server.mailbox.take(amara.email)).text).toMatch(/^Hi Amara,/);
});

test('an interview booked offline with a move is invited, moved and cancelled as one event', async () => {
  const { maya, grace, amara, boardPath } = await setUp();
  // Use a time zone where it is about 09:00, so that 14:00 today is in the future.
  const offset = ((33 - new Date().getUTCHours() + 11) % 24) - 11;
  const timezoneId = `Etc/GMT${offset > 0 ? '-' : '+'}${Math.abs(offset)}`;
  const matchUtcTime = (hour: number) =>
    expect.stringContaining(
      `T${String((hour - offset + 24) % 24).padStart(2, '0')}0000Z`,
    );
  const page = await openPhone(maya, boardPath, { timezoneId });
  await tap(page, /^Amara Osei/);
  await tap(page, 'Set a time and move to Interview');
  await tap(page, /^Grace Whitlock/, 'checkbox');
  await tap(page, 'Date');
  const today = new Date().toLocaleDateString('en-GB', {
    dateStyle: 'long',
    timeZone: timezoneId,
  });
  await tap(page, new RegExp(` ${today}$`));
  await page.context().setOffline(true);
  await tap(page, 'Time');
  await tap(page, '14:00', 'radio');
  await tap(page, 'Book and invite');
  await tap(page, /^Interview, 1 candidate/);
  await expectText(page, 'Today 14:00');

  await page.context().setOffline(false);
  const takeCalendarEvent = async ({ email }) =>
    parseCalendarEvent(await server.mailbox.take(email));
  const { UID } = await takeCalendarEvent(grace);
  expect(await takeCalendarEvent(amara)).toMatchObject({
    UID,
    DTSTART: matchUtcTime(14),
  });

  await tap(page, 'Back');
  await tap(page, 'Search', 'tab');
  await tap(page, /1 interview today/);
  await tap(page, /Amara Osei.*14:00/);
  await tap(page, /^Time/);
  await tap(page, '15:00', 'radio');
  await tap(page, 'Save interview');
  expect(await takeCalendarEvent(amara)).toMatchObject({
    UID,
    DTSTART: matchUtcTime(15),
  });

  await tap(page, /Amara Osei.*15:00/);
  await tap(page, 'Cancel interview');
  await expectText(page, 'Everyone who was invited gets a cancellation.');
  await tap(page, 'Cancel interview');
  await expectText(page, 'No interviews booked');
  expect(await takeCalendarEvent(amara)).toMatchObject({
    UID,
    METHOD: 'CANCEL',
  });
});
