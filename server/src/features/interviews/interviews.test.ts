import { randomUUID } from 'node:crypto';
import { beforeEach, expect, test } from 'vitest';
import { addContact } from '../../../../dev/support/contacts';
import {
  addCard,
  addOpenJob,
  addRecruiter,
  parseCalendarEvent,
  foundAgency,
  serverForFile,
} from '../../testing';

const server = await serverForFile();
let maya, job, grace, card, amara;

/** Drains the mailbox, asserting at most one email per recipient. */
async function takeEmailsByRecipient() {
  await server.tasks.settle();
  const mails = server.mailbox.messages.splice(0);
  const byRecipient = new Map(mails.map(mail => [`${mail.recipients}`, mail]));
  expect(byRecipient.size).toBe(mails.length);
  return Object.fromEntries(byRecipient);
}

beforeEach(async () => {
  await server.tasks.settle();
  server.mailbox.messages.length = 0;
  maya = await foundAgency(server);
  await maya.call('updateAgency', { body: { timeZone: 'Europe/London' } });
  job = await addOpenJob(maya);
  grace = await addContact(maya, { clientId: job.clientId });
  card = await addCard(maya, job.id);
  amara = card.candidate;
});

const bookInterview = (overrides, headers, user = maya) =>
  user.call(
    'bookInterview',
    {
      body: {
        applicationId: card.id,
        startsAt: '2099-07-09T10:00:00+01:00',
        invitesCandidate: true,
        contactIds: [grace.id],
        ...overrides,
      },
    },
    headers,
  );
const updateInterview = (params, body) =>
  maya.call('updateInterview', { params, body });
const listInterviews = async () => (await maya.call('listInterviews')).items;
async function listActivities(pattern) {
  const { items } = await maya.call('getTimeline', {
    query: { recordType: 'candidate', recordId: amara.id },
  });
  return items.filter(({ kind }) => pattern.test(kind));
}

test("each guest gets one invitation, without the other's address", async () => {
  const details = {
    durationMinutes: 45,
    location: '1 Park Row',
    invitesOwner: true,
  };
  const headers = { 'idempotency-key': randomUUID() };
  await bookInterview(details, headers);
  const { id } = await bookInterview(details, headers);

  const mails = await takeEmailsByRecipient();
  expect(Object.keys(mails).sort()).toEqual(
    [amara.email, grace.email, maya.member.email].sort(),
  );
  expect(mails[amara.email].text).toMatch(
    /9 July 2099.*10:00\s?–\s?10:45 (British Summer Time|BST)\nWhere: 1 Park Row/,
  );
  expect(parseCalendarEvent(mails[amara.email])).toMatchObject({
    METHOD: 'REQUEST',
    UID: id,
    DTSTART: '20990709T090000Z',
    DTEND: '20990709T094500Z',
    SUMMARY: 'Interview with Larkfield Pay for Senior Java Developer',
    ATTENDEE: expect.stringContaining(amara.email),
  });
  const serializeEmail = mail =>
    JSON.stringify([mail, parseCalendarEvent(mail)]);
  expect(mails[grace.email].subject).toContain('Amara Osei');
  expect(serializeEmail(mails[grace.email])).not.toContain(amara.email);
  expect(serializeEmail(mails[amara.email])).not.toContain(grace.email);
  expect(await listInterviews()).toMatchObject([
    { id, ownerId: maya.member.id },
  ]);
});

test('rescheduling and cancelling update the same event, in the same thread', async () => {
  const params = await bookInterview();
  const first = (await takeEmailsByRecipient())[grace.email];
  await updateInterview(params, { startsAt: '2099-07-10T14:00:00Z' });
  const second = (await takeEmailsByRecipient())[grace.email];
  await maya.call('cancelInterview', { params });
  await maya.call('cancelInterview', { params });
  const third = (await takeEmailsByRecipient())[grace.email];

  const UID = params.id;
  expect([first, second, third].map(parseCalendarEvent)).toMatchObject([
    { UID, SEQUENCE: '0', METHOD: 'REQUEST' },
    { UID, SEQUENCE: '1', METHOD: 'REQUEST', DTSTART: '20990710T140000Z' },
    { UID, SEQUENCE: '2', METHOD: 'CANCEL', STATUS: 'CANCELLED' },
  ]);
  expect(third.references).toEqual([first.messageId, second.messageId]);
  expect(await listInterviews()).toEqual([]);
  expect((await listActivities(/^interview/)).map(({ kind }) => kind)).toEqual([
    'interview_cancelled',
    'interview_moved',
    'interview_booked',
  ]);
});

test('changing guests notifies only the added and removed guests', async () => {
  const owen = await addContact(maya, { clientId: job.clientId });
  const params = await bookInterview();
  await takeEmailsByRecipient();
  await updateInterview(params, { contactIds: [owen.id] });

  const mails = await takeEmailsByRecipient();
  expect(mails[amara.email]).toBeUndefined();
  expect(parseCalendarEvent(mails[grace.email]).METHOD).toBe('CANCEL');
  expect(parseCalendarEvent(mails[owen.email]).METHOD).toBe('REQUEST');
});

test('an update replaces an unsent invitation', async () => {
  server.mailbox.faults.set(grace.email, '550 5.7.1 Refused');
  const params = await bookInterview({ invitesCandidate: false });
  await takeEmailsByRecipient();
  server.mailbox.faults.clear();
  await updateInterview(params, { startsAt: '2099-07-10T14:00:00Z' });

  expect((await takeEmailsByRecipient())[grace.email].subject).toMatch(
    /^Interview with/,
  );
  expect((await maya.call('listOutbox')).items).toEqual([]);
});

test("an older offline change loses to a teammate's, and mails nobody", async () => {
  const tom = await addRecruiter(server, maya);
  const params = await bookInterview();
  await takeEmailsByRecipient();
  await updateInterview(params, { startsAt: '2099-07-10T14:00:00Z' });
  await takeEmailsByRecipient();
  const late = await tom.call(
    'updateInterview',
    { params, body: { startsAt: '2099-07-11T14:00:00Z' } },
    { 'edit-age-ms': '600000' },
  );
  expect(late).toMatchObject({
    startsAt: '2099-07-10T14:00:00.000Z',
    overwritten: ['startsAt'],
  });
  expect(await takeEmailsByRecipient()).toEqual({});
});

test('logs a skip instead of inviting guests to a past interview', async () => {
  await bookInterview({ startsAt: '2020-07-09T10:00:00Z' });
  expect(await takeEmailsByRecipient()).toEqual({});
  expect(await listActivities(/skipped/)).toMatchObject([
    { detail: { reason: 'The time had passed' } },
  ]);
});

test('logs a skip instead of inviting a do-not-contact candidate', async () => {
  await maya.call('updateCandidate', {
    params: amara,
    body: { doNotContact: true },
  });
  await bookInterview();
  expect(Object.keys(await takeEmailsByRecipient())).toEqual([grace.email]);
  expect(await listActivities(/skipped/)).toMatchObject([
    { detail: { reason: 'Marked Do not contact' } },
  ]);
});

test('omits past interviews from the list', async () => {
  await bookInterview({ startsAt: '2020-07-09T10:00:00Z' });
  expect(await listInterviews()).toEqual([]);
});

test('escapes user text in iCalendar properties', async () => {
  await maya.call('updateCandidate', {
    params: amara,
    body: { lastName: '"Mo";ROLE=CHAIR:' },
  });
  await bookInterview({
    message: 'Bring ID\nSTATUS:CANCELLED',
    location: 'A;B, C',
  });
  const event = parseCalendarEvent(
    (await takeEmailsByRecipient())[amara.email],
  );
  expect(event).toMatchObject({
    STATUS: 'CONFIRMED',
    DESCRIPTION: 'Bring ID\\nSTATUS:CANCELLED',
    LOCATION: 'A\\;B\\, C',
  });
  expect(event.ATTENDEE).toMatch(/CN="[^"]*":MAILTO:[^"]*$/);
});

test('deleting a candidate hides their interview until they are restored', async () => {
  await bookInterview();
  await takeEmailsByRecipient();
  await maya.call('deleteCandidate', { params: amara });
  expect([await listInterviews(), await takeEmailsByRecipient()]).toEqual([
    [],
    {},
  ]);
  await maya.call('restoreCandidate', { params: amara });
  expect(await listInterviews()).toHaveLength(1);
});

test('removing an application cancels its interview', async () => {
  await bookInterview();
  await takeEmailsByRecipient();
  await maya.call('removeApplication', { params: card });
  expect(
    parseCalendarEvent((await takeEmailsByRecipient())[amara.email]).METHOD,
  ).toBe('CANCEL');
});

test("erasing the candidate erases the client's invitation, which names them", async () => {
  await bookInterview();
  await takeEmailsByRecipient();
  const threads = () =>
    maya.call('listThreads', { query: { recordId: grace.id } });
  expect((await threads()).items).toHaveLength(1);
  await maya.call('eraseCandidate', { params: amara });
  expect((await threads()).items).toEqual([]);
  expect(JSON.stringify(await maya.call('listActivity'))).not.toContain('Osei');
});

test('removing a member reassigns their interviews', async () => {
  const tom = await addRecruiter(server, maya);
  await bookInterview({}, {}, tom);
  await maya.call('removeMember', { params: tom.member });
  expect(await listInterviews()).toMatchObject([{ ownerId: maya.member.id }]);
});
