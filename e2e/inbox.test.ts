import { expect, test } from 'vitest';
import {
  addCandidate,
  addMail,
  addOpenJob,
  deliverMail,
  expectText,
  fill,
  foundAgency,
  productForFile,
  resumeAttachment,
  tap,
} from './support';

const { server, openPhone } = await productForFile();

const applicationOf = async (name, email, subject = 'My resume') => ({
  from: `${name} <home.${email}>`,
  subject,
  text: 'Hello,\n\nMy resume is attached.',
  attachments: [await resumeAttachment(name, [email])],
});

const valueOf = (phone, label) =>
  phone.getByLabel(label, { exact: true }).inputValue();

const namesOnBoard = async (user, job) =>
  (await user.call('getPipeline', { params: job })).items.map(
    card => card.candidate.lastName,
  );

test('acceptance check 8: resume parsing', async () => {
  const maya = await foundAgency(server);
  const job = await addOpenJob(maya, { title: 'Theatre Nurse' });
  const phone = await openPhone(maya, 'inbox');
  await expectText(phone, maya.agency.inboundAddress);

  await deliverMail(
    server,
    maya.agency.inboundAddress,
    await applicationOf(
      'Noor Haddad',
      'noor@example.com',
      'Theatre nurse post',
    ),
  );
  await phone.getByRole('tab', { name: 'Inbox, 1 new' }).waitFor();
  await tap(phone, /^Unread, Noor Haddad/);
  await tap(phone, 'Parse resume');
  expect(await valueOf(phone, 'First name')).toBe('Noor');
  expect(await valueOf(phone, 'Last name')).toBe('Haddad');
  expect(await valueOf(phone, 'Email')).toBe('noor@example.com');
  await tap(phone, 'Save candidate');

  await expectText(phone, 'Saved and linked');
  await expectText(phone, 'Parsed');
  await expect.poll(() => namesOnBoard(maya, job)).toEqual(['Haddad']);
  await tap(phone, /Noor Haddad Candidate/);
  await tap(phone, 'Emails', 'tab');
  await phone.getByRole('button', { name: /Theatre nurse post/ }).waitFor();
});

test('a resume from a known person changes only what is accepted', async () => {
  const maya = await foundAgency(server);
  const job = await addOpenJob(maya, { title: 'Ward Sister' });
  const known = await addCandidate(maya, {
    firstName: 'Noor',
    lastName: 'Haddad',
    email: 'noor@example.com',
    title: 'Charge Nurse',
  });
  const { threadId } = await addMail(
    server,
    maya,
    await applicationOf('Noor Haddad', 'noor@example.com'),
  );
  const phone = await openPhone(maya, `inbox/thread/${threadId}`);

  await tap(phone, 'Parse resume');
  await expectText(phone, 'Same email or phone as Noor Haddad');
  await tap(phone, 'Save candidate');
  const sheet = phone.getByRole('dialog', { name: 'Possible duplicate' });
  await tap(sheet, /^Current title/, 'checkbox');
  await tap(sheet, 'Update existing');
  await tap(phone, 'Add to job');
  await tap(phone, /Ward Sister/);

  await expect.poll(() => namesOnBoard(maya, job)).toEqual(['Haddad']);
  expect(await maya.call('getCandidate', { params: known })).toMatchObject({
    title: 'Charge Nurse',
    skills: expect.arrayContaining(['Phlebotomy']),
    resumeFileId: expect.any(String),
  });
});

test('New resumes steps through all that wait', async () => {
  const maya = await foundAgency(server);
  const job = await addOpenJob(maya, { title: 'Theatre Nurse' });
  for (const mail of [
    await applicationOf('Noor Haddad', 'noor@example.com', 'Theatre Nurse'),
    await applicationOf('Peter Lund', 'peter@example.com', 'Theatre Nurse'),
    await applicationOf('Rosa Quill', 'rosa@example.com'),
    { attachments: [{ filename: 'CV.pdf', content: '%PDF-1.7 cut off' }] },
  ]) {
    await addMail(server, maya, mail);
  }
  const phone = await openPhone(maya, 'inbox');
  await tap(phone, 'Resumes 4');
  await tap(phone, /^Review 4 new resumes/);

  await tap(phone, 'Save and add to job');
  await expectText(phone, 'Peter Lund.docx');
  await tap(phone, 'Save');
  await expectText(phone, 'Rosa Quill.docx');
  await tap(phone, 'Dismiss');
  await expectText(
    phone,
    "Couldn't read this resume — enter details manually.",
  );
  await fill(phone, 'Last name', 'Byrne');
  await fill(phone, 'Email', 'byrne@example.com');
  await tap(phone, 'Save');
  await expectText(phone, 'No new resumes');

  const { items } = await maya.call('search', {
    query: { type: 'candidates' },
  });
  expect(items.map(({ name }) => name).sort()).toEqual([
    'Byrne',
    'Noor Haddad',
    'Peter Lund',
  ]);
  expect(await namesOnBoard(maya, job)).toEqual(['Haddad']);
});

test('an attachment opens, and a thread once opened can be read and archived offline', async () => {
  const maya = await foundAgency(server);
  const { threadId: id } = await addMail(server, maya, {
    subject: 'Rota',
    text: 'Nights from Monday.',
    attachments: [{ filename: 'rota.csv', content: 'day,shift' }],
  });
  const phone = await openPhone(maya, `inbox/thread/${id}`);
  const download = phone.waitForEvent('download');
  await tap(phone, /rota\.csv/);
  expect((await download).suggestedFilename()).toBe('rota.csv');
  await tap(phone, 'Back');

  await phone.context().setOffline(true);
  await tap(phone, /Rota/);
  await expectText(phone, 'Nights from Monday.');
  await tap(phone, 'More actions');
  await tap(phone, 'Archive');
  await phone.context().setOffline(false);

  await expect
    .poll(
      async () => (await maya.call('getThread', { params: { id } })).thread,
      { timeout: 10_000 },
    )
    .toMatchObject({ archived: true, unread: false });
});
