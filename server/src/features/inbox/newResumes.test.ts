import { reviewThreshold } from '@deskhand/core';
import { expect, test } from 'vitest';
import {
  addCandidate,
  addMail,
  addOpenJob,
  foundAgency,
  resumeAttachment,
  serverForFile,
} from '../../testing';

const server = await serverForFile();
const ida = await resumeAttachment('Ida Berg', ['ida@example.com']);
const per = await resumeAttachment('Per Lund', ['07700 900418']);

const waiting = async user =>
  (await user.call('listNewResumes', { query: {} })).items
    .map(({ name }) => name)
    .sort();
const reviewOf = (user, email) =>
  user.call('getResumeReview', {
    params: email.attachments[0],
    query: { emailId: email.id },
  });

test('each resume in a mail waits until it is saved or dismissed', async () => {
  const maya = await foundAgency(server);
  const email = await addMail(server, maya, { attachments: [ida, per] });
  expect(await waiting(maya)).toEqual(['Ida Berg', 'Per Lund']);

  const { id } = await addCandidate(maya, {
    resumeFileId: email.attachmentIds[0],
  });
  const params = email.attachments[1];
  await maya.call('dismissNewResume', { params });
  expect(await waiting(maya)).toEqual([]);
  expect((await maya.call('getEmail', { params: email })).linkedRecordId).toBe(
    id,
  );
  expect(
    (await maya.call('search', { query: { q: 'phlebotomy' } })).items,
  ).toMatchObject([{ id }]);

  await maya.call('restoreNewResume', { params, body: { emailId: email.id } });
  expect(await waiting(maya)).toEqual(['Per Lund']);
});

test("a job board's notice is unread for its resume, and its Reply-To is only a guess", async () => {
  const maya = await foundAgency(server);
  const email = await addMail(server, maya, {
    from: 'no-reply@board.example.com',
    replyTo: 'Per Lund <per@example.com>',
    attachments: [per],
  });
  const { resume } = await reviewOf(maya, email);
  expect(resume.email).toBe('per@example.com');
  expect(resume.fields.email.confidence).toBeLessThan(reviewThreshold);
  expect(
    (await maya.call('listThreads', { query: { filter: 'resumes' } })).items,
  ).toMatchObject([{ unread: true, automatic: true }]);
});

test("the sender's address fills a gap, unless it is a colleague's", async () => {
  const maya = await foundAgency(server);
  const emailFrom = async address => {
    const from = { name: 'Per Lund', address };
    const email = await addMail(server, maya, { from, attachments: [per] });
    return (await reviewOf(maya, email)).resume.email;
  };
  expect(await emailFrom('per@example.com')).toBe('per@example.com');
  expect(await emailFrom(maya.member.email)).toBeNull();
});

test('the review names the job in the mail and the candidate we already have', async () => {
  const maya = await foundAgency(server);
  const job = await addOpenJob(maya, { title: 'Theatre Nurse' });
  const known = await addCandidate(maya, { phone: '+44 7700 900418' });
  const email = await addMail(server, maya, {
    subject: 'Theatre nurse',
    attachments: [per],
  });
  expect(await reviewOf(maya, email)).toMatchObject({
    suggestedJob: { id: job.id },
    knownCandidate: { id: known.id },
  });
});

test.each([
  ['empty', Buffer.alloc(0), /Couldn't read this resume/],
  ['cut off', ida.content.subarray(0, 2_000), /Couldn't read this resume/],
  ['too large', Buffer.alloc(11 * 2 ** 20, '%PDF-1.4 '), /10 MB/],
])(
  'a resume that is %s stays attached and waits',
  async (_how, content, message) => {
    const maya = await foundAgency(server);
    const { attachments } = await addMail(server, maya, {
      attachments: [
        { filename: 'My_CV.docx', content },
        { filename: 'Payslip.pdf', content: '%PDF-1.4' },
      ],
    });
    expect(attachments[0].size).toBe(content.length);
    expect(await waiting(maya)).toEqual(['My_CV.docx']);
    await expect(
      maya.call('parseResume', { params: attachments[0] }),
    ).rejects.toThrow(message);
  },
);
