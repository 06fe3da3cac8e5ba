import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, test } from 'vitest';
import { dayMs, hourMs } from '../../clock';
import {
  addCandidate,
  addCard,
  addOpenJob,
  addRecruiter,
  addTrigger,
  foundAgency,
  serverForFile,
  stageId,
} from '../../testing';

const server = await serverForFile();
const { mailbox } = server;
let maya;
let job;

/** What has arrived once this much time has passed. */
async function mailAfter(ms = 20_000) {
  server.clock.advance(ms);
  await server.tasks.settle();
  return mailbox.messages.splice(0).filter(mail => /update/.test(mail.subject));
}
const mailedAfter = async ms =>
  (await mailAfter(ms)).flatMap(mail => mail.recipients).sort();

beforeEach(async () => {
  await mailAfter();
  maya = await foundAgency(server);
  job = await addOpenJob(maya);
});

const onStage = async (name, wording) =>
  addTrigger(maya, 'stage_entered', await stageId(maya, name), wording);
const move = async ({ id }, name, more = {}, user = maya) =>
  user.call('moveApplication', {
    params: { id },
    body: { stageId: await stageId(maya, name), ...more },
  });
const undo = ({ id }) => maya.call('undoMove', { params: { id }, body: {} });
const setStatus = status =>
  maya.call('changeJobStatus', { params: job, body: { status } });
const log = async () => (await maya.call('listTriggerLog')).items;
const statuses = async () => (await log()).map(entry => entry.status);
const cardFor = name => addCard(maya, job.id, { email: `${name}@example.com` });
async function skipsOf({ candidateId }) {
  const { items } = await maya.call('getTimeline', {
    query: { recordType: 'candidate', recordId: candidateId },
  });
  return items
    .filter(({ kind }) => kind === 'email_skipped')
    .map(({ detail }) => detail.reason);
}

describe('entering a stage', () => {
  test('sends one automatic email after 20 s, and another after moving out and back in', async () => {
    await onStage('Offer', {
      subject: 'An update on {{job.title}} at {{client.name}}',
    });
    const card = await cardFor('ada');
    await move(card, 'Offer');
    expect(await mailAfter(10_000)).toEqual([]);
    expect(await statuses()).toEqual(['held']);

    const [mail, ...more] = await mailAfter(10_000);
    expect(more).toEqual([]);
    expect(mail.subject).toBe(
      'An update on Senior Java Developer at Larkfield Pay',
    );
    expect(mail.text).toContain('Hi Amara,');
    expect(mail.headers.get('auto-submitted')).toBe('auto-generated');

    await move(card, 'Interview');
    await move(card, 'Offer');
    await move(card, 'Interview');
    expect(await mailedAfter()).toEqual(['ada@example.com']);
    expect(await statuses()).toEqual(['sent', 'sent']);
    expect((await maya.call('listActivity')).counts[0].emailsSent).toBe(0);
  });

  test('a repeated request and a double tap send once', async () => {
    const { targetValue } = await onStage('Offer');
    const card = await cardFor('ada');
    const request = { params: card, body: { stageId: targetValue } };
    const headers = { 'idempotency-key': randomUUID() };
    await maya.attempt('moveApplication', request, headers);
    await move(card, 'Offer');
    await move(card, 'Interview');
    await maya.attempt('moveApplication', request, headers);
    expect(await mailedAfter()).toEqual(['ada@example.com']);
  });

  test('Undo stops held mail and fires nothing; a late one says it has gone', async () => {
    await onStage('Interview');
    await onStage('Offer');
    const card = await cardFor('ada');
    await move(card, 'Interview');
    expect(await mailAfter()).toHaveLength(1);
    await move(card, 'Offer');
    expect(await undo(card)).toMatchObject({
      mailStopped: true,
      mailSent: false,
    });
    expect(await undo(card)).toMatchObject({
      mailStopped: false,
      mailSent: true,
    });
    expect(await mailAfter()).toEqual([]);
    expect(await statuses()).toEqual(['cancelled', 'sent']);
  });

  test('adding to a job counts, unless the card is removed or the candidate deleted in time', async () => {
    await onStage('Applied');
    await cardFor('ada');
    await maya.call('removeApplication', { params: await cardFor('bo') });
    await maya.call('deleteCandidate', {
      params: (await cardFor('cy')).candidate,
    });
    expect(await mailedAfter()).toEqual(['ada@example.com']);
  });

  test('a trigger that is off sends nothing, and switching it on never reaches back', async () => {
    const params = await onStage('Applied');
    await maya.call('updateTrigger', { params, body: { enabled: false } });
    await cardFor('ada');
    await maya.call('updateTrigger', { params, body: { enabled: true } });
    expect(await mailAfter()).toEqual([]);
  });

  test.each([
    [{ email: null, phone: '07700 900123' }, 'No email address'],
    [{ doNotContact: true }, 'Marked Do not contact'],
    [{ email: 'No-Reply@example.com' }, 'Their address is a no-reply address'],
  ])('skips %j and says why on the timeline', async (fields, reason) => {
    await onStage('Applied');
    const card = await addCard(maya, job.id, fields);
    expect(await mailAfter()).toEqual([]);
    expect(await skipsOf(card)).toEqual([reason]);
    expect(await log()).toMatchObject([{ status: 'skipped', reason }]);
  });

  test('skips an address that has bounced', async () => {
    mailbox.faults.set('gone@example.com', '550 5.1.1 No such user');
    await onStage('Applied');
    await onStage('Offer');
    const card = await cardFor('gone');
    await mailAfter();
    await move(card, 'Offer');
    expect(await statuses()).toEqual(['skipped', 'failed']);
  });

  test('an empty first name vanishes, and any other empty placeholder skips', async () => {
    await onStage('Applied');
    await onStage('Offer', { body: 'It is in {{job.location}}.' });
    const { id } = await addOpenJob(maya, {
      location: '',
      clientId: job.clientId,
    });
    const card = await addCard(maya, id, { firstName: '' });
    await move(card, 'Offer');
    expect((await mailAfter()).map(mail => mail.text.split('\n')[0])).toEqual([
      'Hi,',
    ]);
    expect(await skipsOf(card)).toEqual([
      'Nothing to fill in for {{job.location}}',
    ]);
  });
});

test('a new candidate is mailed once, and not again when restored', async () => {
  await addTrigger(maya, 'candidate_created');
  const params = await addCandidate(maya);
  expect(await mailedAfter()).toEqual([params.email]);
  await maya.call('deleteCandidate', { params });
  await maya.call('restoreCandidate', { params });
  expect(await mailAfter()).toEqual([]);
});

describe('a change of status', () => {
  test('mails those still in the running, each by themselves', async () => {
    await addTrigger(maya, 'job_status_changed', 'filled');
    await cardFor('ada');
    await move(await cardFor('bo'), 'Offer');
    await move(await cardFor('cy'), 'Rejected');
    await move(await cardFor('di'), 'Placed', { fillJob: true });
    await setStatus('filled');
    expect((await mailAfter()).map(mail => mail.recipients).sort()).toEqual([
      ['ada@example.com'],
      ['bo@example.com'],
    ]);
  });

  test('undoing the placement that filled the job stops that mail too', async () => {
    await addTrigger(maya, 'job_status_changed', 'filled');
    await cardFor('ada');
    const hire = await cardFor('bo');
    await move(hire, 'Placed', { fillJob: true });
    expect((await undo(hire)).mailStopped).toBe(true);
    expect(await mailAfter()).toEqual([]);
  });
});

test("past a member's 200 a day, mail waits for 08:00 in the agency's zone and is checked again", async () => {
  await maya.call('updateAgency', { body: { timeZone: 'Asia/Tokyo' } });
  // 03:00 UTC is noon in Tokyo.
  server.clock.advance(
    dayMs - (server.clock.now().getTime() % dayMs) + 3 * hourMs,
  );
  const tom = await addRecruiter(server, maya);
  for (let count = 0; count < 20; count += 1) {
    await onStage('Screening');
  }
  await onStage('Offer');
  const undone = await cardFor('undone');
  await move(undone, 'Offer');
  await undo(undone);
  for (let count = 0; count < 10; count += 1) {
    await move(await addCard(maya, job.id), 'Screening');
  }
  expect(await mailAfter()).toHaveLength(200);
  expect((await maya.call('listTriggers')).leftToday).toBe(0);

  const rejected = await cardFor('rejected');
  await move(await cardFor('waits'), 'Offer');
  await move(rejected, 'Offer');
  await move(rejected, 'Rejected');
  await move(await cardFor('cancelled'), 'Offer');
  await maya.call('discardEmail', { params: (await log())[0] });
  await move(await cardFor('toms'), 'Offer', {}, tom);
  await maya.call('sendEmail', {
    body: { to: 'typed@example.com', subject: 'An update', bodyText: 'Hi' },
  });
  expect(await mailedAfter()).toEqual([
    'toms@example.com',
    'typed@example.com',
  ]);
  const { items } = await maya.call('listOutbox');
  expect(items.map(email => email.failure.slice(0, 6))).toEqual([
    'Paused',
    'Paused',
  ]);

  expect(await mailedAfter(19.5 * hourMs)).toEqual([]);
  expect(await mailedAfter(0.5 * hourMs)).toEqual(['waits@example.com']);
  expect((await statuses()).slice(0, 4)).toEqual([
    'sent',
    'cancelled',
    'skipped',
    'sent',
  ]);
  expect(await skipsOf(rejected)).toEqual([
    expect.stringContaining('moved on'),
  ]);
  expect((await maya.call('listTriggers')).leftToday).toBe(199);
}, 120_000);

describe('saving', () => {
  const refusal = async (name, request) => {
    const { status, body } = await maya.attempt(name, request);
    return [status, body.error.fields ?? body.error.code];
  };

  test('refuses a missing target, a twin, and a placeholder that the event cannot fill', async () => {
    const { templateId, targetValue } = await onStage('Offer', {
      body: '{{job.title}}',
    });
    const create = body =>
      refusal('createTrigger', { body: { templateId, ...body } });
    expect(await create({ event: 'stage_entered' })).toEqual([
      422,
      { targetValue: 'Choose a stage' },
    ]);
    expect(await create({ event: 'job_status_changed', targetValue })).toEqual([
      422,
      { targetValue: 'Choose a status' },
    ]);
    expect(await create({ event: 'stage_entered', targetValue })).toEqual([
      409,
      'duplicate_trigger',
    ]);
    expect(await create({ event: 'candidate_created' })).toEqual([
      422,
      { templateId: expect.stringContaining('{{job.title}}') },
    ]);
  });

  test('keeps the stage and the template of a trigger usable', async () => {
    const { targetValue } = await onStage('Offer');
    const params = {
      id: (await addTrigger(maya, 'candidate_created')).templateId,
    };
    expect(
      await refusal('deleteStage', { params: { id: targetValue } }),
    ).toContain(409);
    expect(await refusal('deleteTemplate', { params })).toEqual([
      409,
      'template_in_use',
    ]);
    expect(
      await refusal('updateTemplate', {
        params,
        body: { subject: '{{client.name}}' },
      }),
    ).toEqual([422, { subject: expect.any(String) }]);
  });
});
