import { expect, test } from 'vitest';
import {
  addCandidate,
  addRecruiter,
  foundAgency,
  freshEmail,
  serverForFile,
} from '../../testing';
import { move, setUpBoard } from '../../testing/pipeline';

const server = await serverForFile();

const setTime = time =>
  server.clock.advance(Date.parse(time) - server.clock.now().getTime());

test("counts go to whoever acted, on the agency's day when the work was done", async () => {
  setTime('2030-03-10T01:00:00Z');
  const maya = await foundAgency(server, { timeZone: 'America/New_York' });
  const tom = await addRecruiter(server, maya);
  setTime('2030-03-11T15:00:00Z');
  await addCandidate(maya);
  const offlineFor = {
    'edit-age-ms': String(
      Date.parse('2030-03-11T15:00Z') - Date.parse('2030-03-10T02:00Z'),
    ),
  };
  await tom.call(
    'createCandidate',
    {
      body: { firstName: 'Noor', email: freshEmail(), ownerId: maya.member.id },
    },
    offlineFor,
  );

  const week = await maya.call('listActivity', {
    query: { from: '2030-03-09', to: '2030-03-11' },
  });
  expect(week.days.map(day => day.candidatesAdded)).toEqual([1, 0, 1]);
  expect(week.counts.map(row => row.candidatesAdded)).toEqual([1, 1]);

  const toms = await maya.call('listActivity', {
    query: { recruiter: tom.member.id, to: '2030-03-09' },
  });
  expect(toms.items).toMatchObject([
    { kind: 'record_created', recordName: 'Noor' },
  ]);
  expect(toms.counts).toMatchObject([
    { memberId: tom.member.id, candidatesAdded: 1 },
  ]);
});

test('the feed pages newest first, without gaps or repeats', async () => {
  const maya = await foundAgency(server);
  for (const firstName of 'ABCDE') {
    await addCandidate(maya, { firstName, lastName: '' });
  }
  const names = [];
  for (let cursor; cursor !== null;) {
    const page = await maya.call('listActivity', {
      query: { limit: 2, cursor },
    });
    names.push(page.items.map(item => item.recordName).join(''));
    cursor = page.nextCursor;
  }
  expect(names).toEqual(['ED', 'CB', 'A']);
});

test("a recruiter sees a record's timeline, with old and new values", async () => {
  const maya = await foundAgency(server);
  const tom = await addRecruiter(server, maya);
  const { id } = await addCandidate(maya, { title: 'Nurse' });
  await maya.call('updateCandidate', {
    params: { id },
    body: { title: 'Ward Sister', firstName: 'Amara' },
  });

  const { items } = await tom.call('getTimeline', {
    query: { recordType: 'candidate', recordId: id },
  });
  expect(items).toMatchObject([
    {
      memberId: maya.member.id,
      detail: {
        changes: [{ field: 'title', from: 'Nurse', to: 'Ward Sister' }],
      },
    },
    { kind: 'record_created' },
  ]);
});

test('a range that ends before it starts is refused', async () => {
  const maya = await foundAgency(server);
  expect(
    (
      await maya.attempt('listActivity', {
        query: { from: '2030-03-11', to: '2030-03-09' },
      })
    ).status,
  ).toBe(422);
});

test('a placement is also a move, a call is not a note, and each count lists exactly its entries', async () => {
  const { maya, tom, card } = await setUpBoard(server, 2);
  const about = { recordType: 'candidate', recordId: card.candidateId };
  await move(tom, card, 'Placed');
  await tom.call('undoMove', { params: card, body: {} });
  await move(tom, card, 'Offer');
  await move(tom, card, 'Placed');
  await tom.call('logCall', { body: { ...about, outcome: 'spoke' } });
  await maya.call('createNote', { body: { ...about, body: 'Starts in May' } });

  const expected = { stageMoves: 2, placements: 1, calls: 1, notes: 0 };
  for (const [tally, count] of Object.entries(expected)) {
    const { items, counts } = await maya.call('listActivity', {
      query: { recruiter: tom.member.id, tally },
    });
    expect(counts).toMatchObject([expected]);
    expect(items).toHaveLength(count);
  }
});

test('the previous period is as many days, ending the day before', async () => {
  setTime('2030-06-01T12:00:00Z');
  const maya = await foundAgency(server);
  for (const day of [1, 2, 3, 3, 5]) {
    setTime(`2030-06-0${day}T13:00:00Z`);
    await addCandidate(maya);
  }
  const { counts, previous } = await maya.call('listActivity', {
    query: { from: '2030-06-04', to: '2030-06-05' },
  });
  expect(counts).toMatchObject([{ candidatesAdded: 1 }]);
  expect(previous).toMatchObject({
    counts: [{ candidatesAdded: 3 }],
    days: [{ day: '2030-06-02' }, { day: '2030-06-03' }],
  });
});

test("the export gives the agency's local times, runs no formula and is logged", async () => {
  setTime('2030-07-01T23:30:00Z');
  const maya = await foundAgency(server);
  await addCandidate(maya, { firstName: '=1+1', lastName: '' });

  const { body } = await maya.attempt('exportActivity', {
    query: { from: '2030-07-02' },
  });
  expect(String(body).trim().split('\r\n')).toEqual([
    'Time,Recruiter,Activity,Record type,Record,Job,Stage',
    '2030-07-02 00:30,Maya Okafor,records exported,,,,',
    `2030-07-02 00:30,Maya Okafor,record created,candidate,"'=1+1",,`,
  ]);
});
