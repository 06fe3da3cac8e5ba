import { expect, test } from 'vitest';
import {
  addCandidate,
  addCard,
  addMail,
  addOpenJob,
  expectNoText,
  expectText,
  fill,
  foundAgency,
  productForFile,
  tap,
} from './support';

const { server, openPhone } = await productForFile();
const { mailbox } = server;

test('a quick reply reaches the sender, and their answer joins the thread', async () => {
  const maya = await foundAgency(server);
  const from = 'Ida Berg <ida@example.com>';
  const { threadId, providerId } = await addMail(server, maya, {
    from,
    subject: 'Night shifts',
    text: 'Do you have any?',
  });
  const phone = await openPhone(maya, `inbox/thread/${threadId}`);
  await tap(phone, 'Book a call');
  await expectText(phone, 'To ida@example.com');
  await phone.getByRole('button', { name: 'Send', exact: true }).dblclick();

  const mail = await mailbox.take('ida@example.com');
  expect(mail).toMatchObject({
    subject: 'Re: Night shifts',
    inReplyTo: providerId,
  });
  expect(mail.text).toMatch(/^Hi Ida,.*> Do you have any\?/s);

  await addMail(server, maya, {
    from,
    text: 'Friday at 10',
    inReplyTo: mail.messageId,
  });
  await expectText(phone, 'Friday at 10');
  expect(mailbox.messages).toEqual([]);
});

test('a failed send says why, and Retry delivers it', async () => {
  const maya = await foundAgency(server);
  const email = 'noor@example.com';
  await addCandidate(maya, { firstName: 'Noor', lastName: 'Haddad', email });
  await addOpenJob(maya, { title: 'Theatre Nurse' });
  mailbox.faults.set(email, '552 5.2.2 Over quota');
  const phone = await openPhone(maya, 'inbox');

  await tap(phone, 'Compose');
  await tap(phone, 'Send');
  await expectText(phone, 'Add a recipient');
  await fill(phone, 'To', 'noo');
  await tap(phone, /Noor Haddad/);
  await tap(phone, 'Template');
  await tap(phone, /^Interview invite/, 'radio');
  await expectText(phone, 'Fill in or remove {{job.title}}');
  await tap(phone, /^Job,/);
  await tap(phone, /^Theatre Nurse/, 'radio');
  await tap(phone, 'Send');

  await tap(phone, 'View');
  await tap(phone, /Noor Haddad.*Failed to send/);
  await expectText(phone, 'Their mailbox is full.');
  mailbox.faults.clear();
  await tap(phone, 'Retry');
  expect((await mailbox.take(email)).text).toMatch(
    /^Hi Noor,[^{]*Theatre Nurse[^{]*$/,
  );
  await expectNoText(phone, /Failed to send|Queued/);
});

test('a draft survives a restart, and mail written offline goes on reconnecting', async () => {
  const maya = await foundAgency(server);
  const { id, email } = await addCandidate(maya);
  const phone = await openPhone(maya, `search/candidate/${id}`);
  await tap(phone, 'Email');
  await fill(phone, 'Subject', 'Directions');
  await fill(phone, 'Message', 'Second floor');
  await tap(phone, 'Close');
  await expectText(phone, 'Draft saved');

  await phone.goto(`${server.url}/app/inbox`);
  await tap(phone, 'Outbox 1');
  await tap(phone, /Directions.*Draft/);
  await phone.context().setOffline(true);
  await tap(phone, 'Send');
  await phone
    .getByRole('button', { name: /Directions.*Sends when you're online/ })
    .waitFor();

  await phone.context().setOffline(false);
  expect((await mailbox.take(email)).text).toMatch('Second floor');
  await expectText(phone, 'Everything has been sent');
});

test('a forward includes the original attachment and a newly added one', async () => {
  const maya = await foundAgency(server);
  const { threadId } = await addMail(server, maya, {
    attachments: [{ filename: 'rota.txt', content: 'Nights' }],
  });
  const phone = await openPhone(maya, `inbox/thread/${threadId}`);
  await tap(phone, 'Forward');
  await fill(phone, 'To', 'omar@example.com');
  const [fileChooser] = await Promise.all([
    phone.waitForEvent('filechooser'),
    tap(phone, 'Attach files'),
  ]);
  await fileChooser.setFiles({
    name: 'rates.txt',
    mimeType: 'text/plain',
    buffer: Buffer.from('Hourly'),
  });
  await expectText(phone, /^rates\.txt ·/);
  await tap(phone, 'Send');

  expect((await mailbox.take('omar@example.com')).attachments).toMatchObject([
    { filename: 'rota.txt', content: Buffer.from('Nights') },
    { filename: 'rates.txt', content: Buffer.from('Hourly') },
  ]);
});

test('a failed interview invitation cannot be edited', async () => {
  const maya = await foundAgency(server);
  const card = await addCard(maya, (await addOpenJob(maya)).id);
  mailbox.faults.set(card.candidate.email, '552 5.2.2 Over quota');
  await maya.call('bookInterview', {
    body: {
      applicationId: card.id,
      startsAt: '2099-03-09T10:00:00Z',
      invitesCandidate: true,
    },
  });
  await server.tasks.settle();
  const { items: threads } = await maya.call('listThreads');

  const page = await openPhone(maya, `inbox/thread/${threads[0].id}`);

  await expectText(page, 'Retry');
  expect(await page.getByRole('button', { name: 'Edit' }).count()).toBe(0);
});
